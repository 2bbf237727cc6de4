import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {SegmentedControl} from '@components/atoms/SegmentedControl';
import {TextButton} from '@components/atoms/TextButton';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {useAnnouncement} from '@components/useAnnouncement';
import {applyFixedAmount, applyRemainingAmount, clearFixedAmount} from '@domain/count/amountEntry';
import type {Draft} from '@domain/count/draft';
import {getHeldTotalMinor} from '@domain/ledger/container';
import {formatAmountInput, parseAmount} from '@domain/money/parseMoney';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';
import {SPACING} from '@theme';

import {useCountContext, useEditDraft} from '../CountContext';
import {HeroAmountField} from './HeroAmountField';

type AmountMode = 'fixed' | 'remaining';

export function AmountSheet({draft, onClose}: {draft: Draft; onClose(): void}) {
  const {t} = useTranslation();
  const {locale, formatAmount} = useFormatter();
  const {records} = useCountContext();
  const editDraft = useEditDraft();
  const {type, currencyCode, fixedAmountMinor} = draft;
  const [mode, setMode] = useState<AmountMode>('fixed');
  const initialText =
    fixedAmountMinor === null ? '' : formatAmountInput(fixedAmountMinor, currencyCode, locale);
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);
  const heldAmount = formatAmount(getHeldTotalMinor(records.container, currencyCode), currencyCode);

  function commitDraft(nextDraft: Draft) {
    editDraft(() => nextDraft);
    onClose();
  }

  function submitAmount() {
    const applyAmount = mode === 'fixed' ? applyFixedAmount : applyRemainingAmount;
    const amount = parseAmount(text, currencyCode, locale);
    const result = amount.isValid ? applyAmount(draft, amount.amountMinor, records) : amount;
    if (result.isValid) {
      commitDraft(result.draft);
    } else {
      setErrorMessage(translateError(result.error, t));
    }
  }

  return (
    <BottomSheet title={t('count.amount.title')} isTitleHidden={type !== 'add'} onClose={onClose}>
      <View style={styles.form}>
        {type !== 'add' && (
          <SegmentedControl<AmountMode>
            label={t('count.amount.mode')}
            options={[
              {value: 'fixed', label: t(`containers.actions.${type}`)},
              {value: 'remaining', label: t('count.amount.leaveBehind')},
            ]}
            value={mode}
            onChange={nextMode => {
              setMode(nextMode);
              setErrorMessage(undefined);
            }}
          />
        )}
        <View style={styles.field}>
          <HeroAmountField
            // Android also selects on the next layout, which the first typed digit causes.
            selectTextOnFocus={text === initialText}
            aria-label={t('count.amount.label')}
            currencyCode={currencyCode}
            value={text}
            onChangeText={nextText => {
              setText(nextText);
              setErrorMessage(undefined);
            }}
            onSubmitEditing={submitAmount}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('count.holds', {name: records.container.name, amount: heldAmount})}
          </AppText>
          {errorMessage !== undefined && (
            <AppText role="alert" variant="label" weight="medium" color="negative" align="center">
              {errorMessage}
            </AppText>
          )}
        </View>
        <Button label={t('count.amount.submit')} onPress={submitAmount} />
        {fixedAmountMinor !== null && (
          <TextButton
            label={t('count.amount.clear')}
            onPress={() => commitDraft(clearFixedAmount(draft))}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.gap},
  field: {gap: 2, paddingVertical: 6},
});
