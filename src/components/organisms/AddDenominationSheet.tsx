import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DenominationKind, FaceValue} from '@domain/ledger/denomination';
import {parseAmount} from '@domain/money/parseMoney';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';
import {SPACING} from '@theme';

import {Button} from '../atoms/Button';
import {SegmentedControl} from '../atoms/SegmentedControl';
import {AmountField} from '../molecules/AmountField';
import {useOverlayAutoFocus} from '../useOverlayAutoFocus';
import {BottomSheet} from './BottomSheet';

interface AddDenominationSheetProps {
  currencyCode: string;
  /** The sheet closes when this resolves, and shows the error payload when it rejects. */
  onSubmit(faceValue: FaceValue): Promise<unknown>;
  onClose(): void;
}

export function AddDenominationSheet({currencyCode, onSubmit, onClose}: AddDenominationSheetProps) {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  const inputRef = useOverlayAutoFocus();
  const [kind, setKind] = useState<DenominationKind>('bill');
  const [valueText, setValueText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitValue() {
    const value = parseAmount(valueText, currencyCode, locale);
    if (!value.isValid) {
      setErrorMessage(translateError(value.error, t));
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit({currencyCode, kind, valueMinor: value.amountMinor});
      onClose();
    } catch (error) {
      setErrorMessage(translateError(error, t));
      setIsSubmitting(false);
    }
  }

  return (
    <BottomSheet title={t('common.addDenomination.title')} onClose={onClose}>
      <View style={styles.form}>
        <SegmentedControl<DenominationKind>
          label={t('common.addDenomination.kind')}
          options={[
            {value: 'bill', label: t('common.addDenomination.bill')},
            {value: 'coin', label: t('common.addDenomination.coin')},
          ]}
          value={kind}
          onChange={setKind}
        />
        <AmountField
          ref={inputRef}
          variant="muted"
          label={t('common.addDenomination.value')}
          hint={t('common.addDenomination.hint', {currencyCode})}
          currencyCode={currencyCode}
          errorMessage={errorMessage}
          value={valueText}
          onChangeText={text => {
            setValueText(text);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={submitValue}
        />
        <Button
          label={t('common.addDenomination.submit')}
          isBusy={isSubmitting}
          onPress={submitValue}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.gap, paddingTop: 4},
});
