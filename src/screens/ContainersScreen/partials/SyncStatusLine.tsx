import {useNavigation} from '@react-navigation/native';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {useSyncStatus} from '@hooks/useSyncStatus';
import {usePlatform} from '@platform/PlatformContext';
import {MAX_FONT_SCALE, SIZES, TYPOGRAPHY} from '@theme';

const REFRESH_INTERVAL_MS = 20_000;
const MINUTES_PER_HOUR = 60;
const HIT_SLOP = (SIZES.touchTarget - TYPOGRAPHY.caption.lineHeight) / 2;

function useCurrentTimeMs(): number {
  const {clock} = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getWallTimeMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}

function StatusButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const {connection, status, icon, summary, lastSyncText} = useSyncStatus();
  const color = status === 'error' ? 'warning' : 'textSecondary';

  function getLabel(): string {
    if (status !== 'idle') {
      return summary;
    }
    const minutes = differenceInMinutes(nowMs, connection?.lastSyncAt ?? nowMs);
    if (minutes >= MINUTES_PER_HOUR) {
      return t('sync.syncedAt', {time: lastSyncText});
    }
    return minutes < 1 ? t('sync.syncedJustNow') : t('sync.syncedMinutesAgo', {minutes});
  }

  return (
    <Touchable
      accessibilityHint={t('sync.manage')}
      hitSlop={HIT_SLOP}
      style={styles.button}
      onPress={() => navigation.navigate('SyncStatus')}>
      <Icon name={icon} size={15} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.label}>
        {getLabel()}
      </AppText>
    </Touchable>
  );
}

export function SyncStatusLine() {
  return useSyncStatus().status === 'off' ? null : <StatusButton />;
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: {flexShrink: 1},
});
