import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createMoneyFormatter} from '@i18n/createMoneyFormatter';
import {type CountSheet, formatCountSheet} from '@i18n/formatCountSheet';
import {useFormatter} from '@i18n/FormatterContext';
import {usePlatform} from '@platform/PlatformContext';
import {createStylesHook, RADIUS, SPACING} from '@theme';

import {AppText} from '../atoms/AppText';
import {Button} from '../atoms/Button';
import {Notice} from '../molecules/Notice';
import {showErrorToast} from '../toast';
import {BottomSheet} from './BottomSheet';
import {waitForOverlayDismissal} from './ModalOverlay';

/** Shows a count sheet and shares it as text. "Hide amounts" masks only the preview. */
export function CountSheetPreview({sheet, onClose}: {sheet: CountSheet; onClose(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {fileAccess} = usePlatform();

  async function shareSheet() {
    const unmaskedFormatter = createMoneyFormatter(t, formatter.locale, false);
    onClose();
    await waitForOverlayDismissal();
    try {
      await fileAccess.shareText(formatCountSheet(sheet, unmaskedFormatter));
    } catch {
      showErrorToast(t('history.countSheet.failed'));
    }
  }

  return (
    <BottomSheet
      title={t('history.countSheet.title')}
      footer={
        <Button icon="tray-arrow-up" label={t('history.countSheet.share')} onPress={shareSheet} />
      }
      onClose={onClose}>
      <View style={styles.content}>
        <Notice
          tone="warning"
          icon="lock-open-variant-outline"
          message={t('history.countSheet.notEncrypted')}
        />
        <View style={styles.preview}>
          <AppText variant="callout" style={styles.previewText}>
            {formatCountSheet(sheet, formatter)}
          </AppText>
        </View>
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {gap: SPACING.gap, paddingTop: 4},
  preview: {
    padding: SPACING.gutter,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  previewText: {fontVariant: ['tabular-nums']},
}));
