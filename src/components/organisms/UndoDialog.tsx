import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Transaction} from '@domain/ledger/transaction';
import type {EndpointNames} from '@i18n/transactionText';

import {Amount} from '../atoms/Amount';
import {AppText} from '../atoms/AppText';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

interface UndoDialogProps extends Pick<
  ConfirmDialogProps,
  'isBusy' | 'error' | 'onConfirm' | 'onClose'
> {
  transaction: Transaction;
  endpointNames: EndpointNames;
}

export function UndoDialog({transaction, endpointNames, ...dialogProps}: UndoDialogProps) {
  const {t} = useTranslation();
  const {type, totalMinor, currencyCode} = transaction;
  return (
    <ConfirmDialog
      icon="undo-variant"
      title={t(`history.undo.title.${type}`)}
      cancelLabel={t('history.undo.keep')}
      confirmLabel={t('history.undo.action')}
      {...dialogProps}>
      <View style={styles.summary}>
        {type !== 'exchange' && (
          <Amount
            amountMinor={totalMinor}
            currencyCode={currencyCode}
            hasPlusSign={type === 'recount'}
            size={32}
            maxWidthFraction={0.7}
          />
        )}
        <AppText variant="callout" color="textSecondary">
          {t(`history.undo.effect.${type}`, endpointNames)} {t('history.undo.entryStays')}
        </AppText>
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 4},
});
