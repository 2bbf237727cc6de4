import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {HeroCard} from '@components/molecules/HeroCard';
import {formatSyncCode} from '@domain/sync/syncCode';
import type {SyncConnection} from '@domain/sync/syncState';
import {useErrorToast} from '@hooks/useErrorToast';
import {usePlatform} from '@platform/PlatformContext';

const MAX_FONT_SIZE = 24;
// The screen's gutters and the card's padding.
const HORIZONTAL_INSET = 72;
// Fits nearly every code on one line. A wider one wraps at a hyphen.
const CODE_WIDTH_EM = 13.6;
// Keeps two of the code's four groups on a line.
const MAX_CODE_FONT_SCALE = 1.6;
const LINE_HEIGHT_EM = 1.33;

export function SyncCodeCard({connection}: {connection: SyncConnection}) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const {fileAccess} = usePlatform();
  const {width} = useWindowDimensions();
  const fontSize = Math.min(MAX_FONT_SIZE, (width - HORIZONTAL_INSET) / CODE_WIDTH_EM);
  const syncCode = formatSyncCode(connection.syncCode);

  async function shareCode() {
    try {
      await fileAccess.shareText(
        t('sync.code.sharedText', {syncCode, serverUrl: connection.serverUrl}),
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <HeroCard label={t('sync.code.label')}>
      <AppText
        selectable
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={[styles.code, {fontSize, lineHeight: fontSize * LINE_HEIGHT_EM}]}>
        {syncCode}
      </AppText>
      <Button
        variant="accent"
        icon="tray-arrow-up"
        label={t('sync.code.share')}
        onPress={shareCode}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: {marginBottom: 8},
});
