import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryContent} from '@components/templates/QueryContent';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ContainerDetail} from '@domain/ledger/container';
import type {ScreenProps} from '@navigation/types';
import {useGetContainerQuery} from '@store/endpoints/containerEndpoints';

import {ContainerActions} from './partials/ContainerActions';
import {ForeignHoldings} from './partials/ForeignHoldings';
import {HoldingsTable} from './partials/HoldingsTable';
import {MoreMenu} from './partials/MoreMenu';
import {ShortfallNotice} from './partials/ShortfallNotice';
import {TotalCard} from './partials/TotalCard';

export function ContainerDetailScreen({navigation, route}: ScreenProps<'ContainerDetail'>) {
  const {t} = useTranslation();
  const {containerId} = route.params;
  const containerQuery = useGetContainerQuery(containerId);

  function renderContent(container: ContainerDetail) {
    if (!container.hasTransactions) {
      return (
        <EmptyState
          icon={container.icon}
          tint={container.color}
          title={t('containers.detail.emptyTitle')}
          message={t('containers.detail.emptyMessage')}>
          <Button
            icon="plus"
            label={t('containers.actions.add')}
            onPress={() => navigation.navigate('Count', {containerId, type: 'add'})}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <ScrollContent>
          <TotalCard container={container} />
          {container.hasShortfall && <ShortfallNotice container={container} />}
          <HoldingsTable
            container={container}
            currencyCode={container.currencyCode}
            title={t('containers.detail.holdings')}
          />
          {container.foreignTotals.map(total => (
            <ForeignHoldings key={total.currencyCode} container={container} total={total} />
          ))}
        </ScrollContent>
        <ContainerActions containerId={containerId} />
      </>
    );
  }

  return (
    <StackScreen
      title={containerQuery.data?.name}
      onBack={navigation.goBack}
      actions={
        containerQuery.data &&
        !containerQuery.isError && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('ContainerForm', {containerId})}
            />
            <MoreMenu container={containerQuery.data} />
          </>
        )
      }>
      <QueryContent query={containerQuery}>{renderContent}</QueryContent>
    </StackScreen>
  );
}
