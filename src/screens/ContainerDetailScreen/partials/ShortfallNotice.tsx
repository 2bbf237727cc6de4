import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {ContainerDetail} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';

export function ShortfallNotice({container}: {container: ContainerDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCount, formatFaceValue} = useFormatter();
  const containerId = container.id;
  const shortHoldings = container.holdings.filter(holding => holding.shortfallCount > 0);
  const currencyCode = shortHoldings[0]?.denomination.currencyCode;
  const shortfall = shortHoldings
    .map(
      holding =>
        `${formatCount(holding.shortfallCount)} × ${formatFaceValue(holding.denomination)}`,
    )
    .join(', ');

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('containers.shortfall.title')}
      message={t('containers.shortfall.message', {shortfall})}
      actions={[
        {
          label: t('containers.shortfall.recount'),
          onPress: () => navigation.navigate('Count', {containerId, type: 'recount', currencyCode}),
        },
        {
          label: t('containers.shortfall.openHistory'),
          onPress: () => navigation.navigate('ContainerHistory', {containerId}),
        },
      ]}
    />
  );
}
