import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/atoms/IconButton';
import {CountSheetPreview} from '@components/organisms/CountSheetPreview';
import {QueryContent} from '@components/templates/QueryContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {TransactionDetail} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';
import type {ScreenProps} from '@navigation/types';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {useGetTransactionQuery} from '@store/endpoints/historyEndpoints';

import {toCountSheet} from './mappers';
import {TransactionContent} from './partials/TransactionContent';

export function TransactionDetailScreen({navigation, route}: ScreenProps<'TransactionDetail'>) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const transactionQuery = useGetTransactionQuery(route.params.transactionId);
  const containersQuery = useListContainersQuery();
  const [isCountSheetOpen, setIsCountSheetOpen] = useState(false);

  function renderContent(transaction: TransactionDetail, containers: ContainerSummary[]) {
    return (
      <>
        <TransactionContent transaction={transaction} containers={containers} />
        {isCountSheetOpen && (
          <CountSheetPreview
            sheet={toCountSheet(transaction, containers, formatter, t)}
            onClose={() => setIsCountSheetOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={t('history.detail.title')}
      onBack={navigation.goBack}
      actions={
        transactionQuery.isSuccess && (
          <IconButton
            icon="tray-arrow-up"
            label={t('containers.actions.share')}
            onPress={() => setIsCountSheetOpen(true)}
          />
        )
      }>
      <QueryContent query={containersQuery}>
        {containers => (
          <QueryContent query={transactionQuery}>
            {transaction => renderContent(transaction, containers)}
          </QueryContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
