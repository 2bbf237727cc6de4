import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {DividedList} from '@components/molecules/DividedList';
import {ListRow} from '@components/molecules/ListRow';
import {BottomSheet} from '@components/organisms/BottomSheet';
import type {Insights} from '@domain/insights/insights';
import {useFormatter} from '@i18n/FormatterContext';

import {useShareFormatter} from '../useShareFormatter';

/** Every container's share, including those that the chart combines into one slice. */
export function SharesSheet({insights, onClose}: {insights: Insights; onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const formatShare = useShareFormatter(insights.totalMinor);
  return (
    <BottomSheet title={t('insights.shares.title')} onClose={onClose}>
      <DividedList>
        {insights.containerShares.map(({id, name, icon, color, totalMinor}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatAmount(totalMinor, insights.currencyCode)}
            value={formatShare(totalMinor)}
            icon={icon}
            tint={color}
            onPress={() => {
              onClose();
              navigation.navigate('ContainerDetail', {containerId: id});
            }}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
