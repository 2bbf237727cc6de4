import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {clearFixedAmount} from '@domain/count/amountEntry';
import {listTransferTargets} from '@domain/count/countRecords';
import type {Draft} from '@domain/count/draft';
import {getDraftTotals} from '@domain/count/draftTotals';
import type {SaveBlocker} from '@domain/count/saveBlocker';
import {useFormatter} from '@i18n/FormatterContext';
import {MAX_FONT_SCALE} from '@theme';

import {useCountContext, useEditDraft} from '../CountContext';
import type {FooterSummary} from '../footerSummary';
import {useOpenRecount} from '../useOpenRecount';
import {SourceSheet, TargetSheet} from './ContainerSheets';

const ACTION_HIT_SLOP = {top: 8, bottom: 18, left: 12, right: 12};

interface FooterCaptionProps {
  draft: Draft;
  summary: FooterSummary;
  blocker: SaveBlocker | null;
}

/** The line under the running amount. It names a save blocker and the action that resolves it. */
export function FooterCaption({draft, summary, blocker}: FooterCaptionProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {records, containers} = useCountContext();
  const editDraft = useEditDraft();
  const openRecount = useOpenRecount();
  const [openSheet, setOpenSheet] = useState<'source' | 'target' | null>(null);

  function getAction(): {label: string; onPress(): void} | null {
    if (blocker === null) {
      return null;
    }
    const needsOtherContainer =
      blocker.reason === 'containerDeleted' || blocker.reason === 'currencyMismatch';
    if (needsOtherContainer && containers.some(({id}) => id !== draft.containerId)) {
      return {label: t('count.picker.chooseAnother'), onPress: () => setOpenSheet('source')};
    }
    if (blocker.reason === 'insufficientHolding') {
      return {
        label: t('containers.actions.recount'),
        onPress: () => openRecount(blocker.container.id, draft.currencyCode),
      };
    }
    if (blocker.reason === 'targetMissing' && listTransferTargets(draft, containers).length > 0) {
      return {label: t('count.picker.choose'), onPress: () => setOpenSheet('target')};
    }
    const {netMinor} = getDraftTotals(draft, records);
    if ('differenceMinor' in blocker && draft.fixedAmountMinor !== null && netMinor > 0) {
      const amount = formatAmount(netMinor, draft.currencyCode, {isAlwaysVisible: true});
      return {
        label: t('count.amount.useCounted', {amount}),
        onPress: () => editDraft(clearFixedAmount),
      };
    }
    return null;
  }

  const action = getAction();
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={summary.isCaptionWarning ? 'onPrimaryWarning' : 'onPrimarySecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {summary.caption}
      </AppText>
      {action && (
        <Touchable hitSlop={ACTION_HIT_SLOP} onPress={action.onPress}>
          <AppText
            variant="caption"
            weight="semibold"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {openSheet === 'source' && <SourceSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'target' && <TargetSheet onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  action: {textDecorationLine: 'underline'},
});
