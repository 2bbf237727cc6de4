import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {findSupersedingRecount} from '@domain/count/countRecords';
import type {TransactionDetail} from '@domain/history/history';
import {useFormatter} from '@i18n/FormatterContext';
import type {CountParams} from '@navigation/routes/countRoutes';
import {useGetContainerQuery} from '@store/endpoints/containerEndpoints';

interface ReverseButtonProps {
  transaction: TransactionDetail;
  countParams: CountParams;
}

/** After a recount, a reversal is right only if the cash really moves back, so it asks first. */
export function ReverseButton({transaction, countParams}: ReverseButtonProps) {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatter();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const containerQuery = useGetContainerQuery(countParams.containerId);
  const targetQuery = useGetContainerQuery(countParams.prefill?.targetContainerId ?? skipToken);
  const recount =
    findSupersedingRecount(transaction, containerQuery.currentData) ??
    findSupersedingRecount(transaction, targetQuery.currentData);

  function openCount() {
    setIsConfirming(false);
    navigation.navigate('Count', countParams);
  }

  return (
    <>
      <Button
        variant="surface"
        label={t('history.detail.reverse')}
        disabled={containerQuery.isFetching || targetQuery.isFetching}
        onPress={recount ? () => setIsConfirming(true) : openCount}
      />
      {isConfirming && recount && (
        <ConfirmDialog
          isDestructive
          icon="clipboard-check-outline"
          title={t('history.reverseAfterRecount.title')}
          message={t('history.reverseAfterRecount.message', {
            name: recount.containerName,
            date: formatShortDate(recount.occurredAt),
            time: formatTime(recount.occurredAt),
          })}
          confirmLabel={t('history.reverseAfterRecount.confirm')}
          onConfirm={openCount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
