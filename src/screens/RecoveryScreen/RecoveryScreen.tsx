import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {MessageScreen} from '@components/templates/MessageScreen';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {EraseRecordsButton} from '@screens/authentication/EraseRecordsButton';
import {ImportBackupFlow} from '@screens/ImportBackupScreen/ImportBackupFlow';

interface RecoveryScreenProps {
  error: {code?: string};
  isRetrying: boolean;
  onRetry(): void;
}

function RecoveryImport({onClose}: {onClose(): void}) {
  const [isImporting, setIsImporting] = useState(false);
  useAndroidBack(() => {
    if (!isImporting) {
      onClose();
    }
  });
  return <ImportBackupFlow onClose={onClose} onImportingChange={setIsImporting} />;
}

/** Explains why the database did not open. Only an unreadable database can be replaced. */
export function RecoveryScreen({error, isRetrying, onRetry}: RecoveryScreenProps) {
  const {t} = useTranslation();
  const [isImportOpen, setIsImportOpen] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);

  function retryOpening() {
    setHasRetried(true);
    onRetry();
  }

  if (isImportOpen) {
    return <RecoveryImport onClose={() => setIsImportOpen(false)} />;
  }

  const retryControls = (
    <>
      {hasRetried && !isRetrying && <ErrorNotice message={t('recovery.retryFailed')} />}
      <Button label={t('common.retry')} isBusy={isRetrying} onPress={retryOpening} />
    </>
  );
  if (error.code === 'newerDatabase' || error.code === 'storageFull') {
    return (
      <MessageScreen
        icon={error.code === 'newerDatabase' ? 'cellphone-arrow-down' : 'cellphone-information'}
        tint="indigo"
        title={t(`recovery.${error.code}.title`)}
        message={t(`recovery.${error.code}.message`)}>
        {retryControls}
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      icon="database-alert-outline"
      tint="amber"
      title={t('recovery.recordsUnreadable.title')}
      message={t('recovery.recordsUnreadable.message')}>
      {retryControls}
      <Button
        variant="surface"
        icon="tray-arrow-down"
        label={t('backup.import.title')}
        disabled={isRetrying}
        onPress={() => setIsImportOpen(true)}
      />
      <EraseRecordsButton reason="startOver" color="negative" />
    </MessageScreen>
  );
}
