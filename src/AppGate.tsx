import type {ReactNode} from 'react';

import {PrivacyCoverContext} from '@components/LockContext';
import {ErrorBoundary} from '@components/organisms/ErrorBoundary';
import {ToastHost} from '@components/organisms/ToastHost';
import {QueryContent} from '@components/templates/QueryContent';
import {useRelock} from '@hooks/useRelock';
import {useSettings, useSettingsQuery} from '@hooks/useSettings';
import {CrashScreen} from '@screens/CrashScreen/CrashScreen';
import {RecoveryScreen} from '@screens/RecoveryScreen/RecoveryScreen';
import {useOpenDatabaseQuery} from '@store/endpoints/storageEndpoints';
import {useAppSelector} from '@store/hooks';

import {LockGate} from './LockGate';
import {PrivacyCover} from './PrivacyCover';

function DatabaseGate({children}: {children: ReactNode}) {
  const {error, isFetching, refetch} = useOpenDatabaseQuery();
  const settingsQuery = useSettingsQuery();
  if (error !== undefined) {
    return <RecoveryScreen error={error} isRetrying={isFetching} onRetry={refetch} />;
  }
  // `data` would outlive `resetAppState`, which must unmount the screens and reread the lock mode.
  return (
    <QueryContent query={{...settingsQuery, data: settingsQuery.currentData}}>
      {({lockMode}) => <LockGate lockMode={lockMode}>{children}</LockGate>}
    </QueryContent>
  );
}

/** Mounts `children` once the database is open and its lock mode is known, behind the lock. */
export function AppGate({children}: {children: ReactNode}) {
  // Outside the error boundary, so that the app also relocks while an error screen is shown.
  useRelock();
  const hasLock = useSettings().lockMode !== 'none';
  const {isAuthenticated, backgroundedAt} = useAppSelector(state => state.lock);
  const isCovered = hasLock && backgroundedAt !== null;

  return (
    <PrivacyCoverContext value={isCovered}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <DatabaseGate>{children}</DatabaseGate>
      </ErrorBoundary>
      {(!hasLock || isAuthenticated) && <ToastHost />}
      {isCovered && <PrivacyCover />}
    </PrivacyCoverContext>
  );
}
