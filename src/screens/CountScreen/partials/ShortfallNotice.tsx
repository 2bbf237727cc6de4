import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {ContainerDetail} from '@domain/ledger/container';

import {useOpenRecount} from '../useOpenRecount';

export function ShortfallNotice({container}: {container: ContainerDetail}) {
  const {t} = useTranslation();
  const openRecount = useOpenRecount();
  const shortHolding = container.holdings.find(holding => holding.shortfallCount > 0);
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={t('count.shortfall', {name: container.name})}
      actions={[
        {
          label: t('containers.shortfall.recount'),
          onPress: () => openRecount(container.id, shortHolding?.denomination.currencyCode),
        },
      ]}
    />
  );
}
