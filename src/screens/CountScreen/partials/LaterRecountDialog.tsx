import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {Dialog} from '@components/organisms/Dialog';
import {showSuccessToast} from '@components/toast';
import type {LaterRecount} from '@domain/count/countRecords';
import type {TransactionType} from '@domain/ledger/transaction';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';
import {useGetTransactionQuery} from '@store/endpoints/historyEndpoints';
import {useUndoTransactionMutation} from '@store/endpoints/ledgerEndpoints';

interface LaterRecountDialogProps {
  recount: LaterRecount;
  draftType: TransactionType;
  onSave(): void;
  onClose(): void;
}

/** Undoing returns to the count, because it changes the limits and the total shown there. */
export function LaterRecountDialog({recount, draftType, onSave, onClose}: LaterRecountDialogProps) {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatter();
  const [undoTransaction, {error, isLoading}] = useUndoTransactionMutation();
  const {data: transaction} = useGetTransactionQuery(recount.transactionId);
  const isUndoBlocked = Boolean(transaction?.undoBlocker);
  const keepEditingProps = {label: t('common.discard.cancel'), onPress: () => onClose()};

  async function undoRecount() {
    const result = await undoTransaction(recount.transactionId);
    if (!result.error) {
      onClose();
      showSuccessToast(t('count.laterRecount.undone'));
    }
  }

  return (
    <Dialog icon="clipboard-check-outline" title={t('count.laterRecount.title')} onClose={onClose}>
      <AppText variant="callout" color="textSecondary">
        {t(`count.laterRecount.${draftType === 'recount' ? 'replaces' : 'countsTwice'}`, {
          name: recount.containerName,
          date: formatShortDate(recount.occurredAt),
          time: formatTime(recount.occurredAt),
        })}
      </AppText>
      {error && <ErrorNotice message={translateError(error, t)} />}
      {isUndoBlocked && (
        <AppText variant="callout" color="textSecondary">
          {t('count.laterRecount.notUndoable')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {isUndoBlocked ? (
          <Button {...keepEditingProps} />
        ) : (
          <Button label={t('count.laterRecount.undo')} isBusy={isLoading} onPress={undoRecount} />
        )}
        <Button
          variant="muted"
          label={t('count.laterRecount.save')}
          disabled={isLoading}
          onPress={() => {
            onClose();
            onSave();
          }}
        />
        {!isUndoBlocked && <TextButton {...keepEditingProps} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: 10, marginTop: 8},
});
