import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {UndoDialog} from '@components/organisms/UndoDialog';
import type {TransactionDetail} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {useUndoConfirmation} from '@hooks/useUndoConfirmation';
import {getContainerName} from '@i18n/transactionText';

import {getRepeatParams, getReverseParams} from '../countParams';
import {ReverseButton} from './ReverseButton';

interface TransactionActionsProps {
  transaction: TransactionDetail;
  containers: ContainerSummary[];
}

export function TransactionActions({transaction, containers}: TransactionActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestUndo, undoPrompt} = useUndoConfirmation(containers);
  const {undoBlocker} = transaction;
  // Beside Undo, Reverse would read as a synonym.
  const reverseParams = undoBlocker && getReverseParams(transaction, containers, t);
  const repeatParams = getRepeatParams(transaction, containers);

  return (
    <>
      {undoBlocker !== null && undoBlocker.reason !== 'alreadyUndone' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t(`history.undo.blocked.${undoBlocker.reason}`, {
            containerName: getContainerName(undoBlocker.containerId, containers, t),
          })}
          {reverseParams && ` ${t('history.detail.reverseHint')}`}
        </AppText>
      )}
      <ButtonRow>
        {undoBlocker === null && (
          <Button
            variant="surface"
            label={t('history.undo.action')}
            aria-label={t('history.undo.detailAction')}
            onPress={() => requestUndo(transaction)}
          />
        )}
        {reverseParams && <ReverseButton transaction={transaction} countParams={reverseParams} />}
        {repeatParams && (
          <Button
            variant="surface"
            label={t('history.detail.repeat')}
            onPress={() => navigation.navigate('Count', repeatParams)}
          />
        )}
      </ButtonRow>
      {undoPrompt && <UndoDialog {...undoPrompt} />}
    </>
  );
}
