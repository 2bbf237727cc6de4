import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {HeroCard} from '@components/molecules/HeroCard';
import {Notice} from '@components/molecules/Notice';
import {useSyncProgress} from '@hooks/useSyncProgress';
import {useSyncStatus} from '@hooks/useSyncStatus';
import {useSyncToggle} from '@hooks/useSyncToggle';
import {translateError} from '@i18n/translateError';
import {useAppDispatch} from '@store/hooks';
import {requestSync} from '@store/thunks/syncThunks';
import {SPACING, useIsLargeText} from '@theme';

function SyncButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status, error} = useSyncStatus();
  const {isEnabling, toggleSync} = useSyncToggle();

  if (status === 'off' || error?.code === 'syncAccountMissing') {
    return (
      <Button
        variant="accent"
        label={t('sync.turnOnAgain')}
        isBusy={isEnabling || status === 'syncing'}
        onPress={() => toggleSync(true)}
      />
    );
  }
  return (
    <Button
      variant={status === 'syncing' ? 'onPrimary' : 'accent'}
      icon="sync"
      label={t('sync.syncNow')}
      isBusy={status === 'syncing'}
      onPress={() => dispatch(requestSync())}
    />
  );
}

export function StatusCard() {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {status, icon, title, error, lastSyncText} = useSyncStatus();
  const progress = useSyncProgress();
  const accentColor = status === 'error' ? 'onPrimaryWarning' : 'accent';
  const lastSyncLabel = lastSyncText
    ? t('sync.lastSync', {time: lastSyncText})
    : t('sync.neverSynced');

  return (
    <>
      <HeroCard
        label={t(status === 'error' ? 'sync.notSynced' : 'sync.statusLabel')}
        labelColor={accentColor}>
        <View style={styles.content}>
          <View style={styles.summary}>
            <View style={styles.text}>
              <AppText accessibilityLiveRegion="polite" variant="title" color="onPrimary">
                {title}
              </AppText>
              <AppText variant="caption" color="onPrimarySecondary">
                {progress?.label ?? lastSyncLabel}
              </AppText>
            </View>
            {!isLargeText && <Icon name={icon} size={44} color={accentColor} />}
          </View>
          {progress !== null && progress.fraction !== null && (
            <ProgressBar
              label={progress.label}
              fraction={progress.fraction}
              color="accent"
              trackColor="primaryRaised"
            />
          )}
          <SyncButton />
        </View>
      </HeroCard>
      {error && (
        <Notice tone="warning" icon="information-outline" message={translateError(error, t)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 14},
  summary: {flexDirection: 'row', gap: SPACING.gap},
  text: {flex: 1, gap: 4},
});
