import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {ContainerDetail, CurrencyTotal} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';

import {HoldingsTable} from './HoldingsTable';

/** Cash in a currency other than the container's, which only a sync conflict causes. */
export function ForeignHoldings({
  container,
  total,
}: {
  container: ContainerDetail;
  total: CurrencyTotal;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const {currencyCode, totalMinor} = total;

  return (
    <>
      <HoldingsTable
        container={container}
        currencyCode={currencyCode}
        title={t('containers.foreign.title', {amount: formatAmount(totalMinor, currencyCode)})}
      />
      <Notice
        tone="warning"
        icon="information-outline"
        message={t('containers.foreign.message', {currencyCode})}
        actions={(['transfer', 'remove'] as const).map(type => ({
          label: t(`containers.foreign.${type}`, {currencyCode}),
          onPress: () =>
            navigation.navigate('Count', {containerId: container.id, type, currencyCode}),
        }))}
      />
    </>
  );
}
