import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {TextButton} from '@components/atoms/TextButton';
import {DenominationRow} from '@components/molecules/DenominationRow';
import {ListCard} from '@components/molecules/ListCard';
import type {ContainerDetail} from '@domain/ledger/container';
import {filterHoldings} from '@domain/ledger/holding';

interface HoldingsTableProps {
  container: ContainerDetail;
  currencyCode: string;
  title: string;
}

export function HoldingsTable({container, currencyCode, title}: HoldingsTableProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const holdings = filterHoldings(container.holdings, currencyCode);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <TextButton
          isInline
          label={t('containers.actions.recount')}
          onPress={() =>
            navigation.navigate('Count', {containerId: container.id, type: 'recount', currencyCode})
          }
        />
      </View>
      <ListCard>
        {holdings.map(({denomination, count}) => (
          <DenominationRow key={denomination.id} denomination={denomination} quantity={count} />
        ))}
        {holdings.length === 0 && (
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            {t('containers.detail.noHoldings')}
          </AppText>
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 2,
    marginHorizontal: 4,
  },
  emptyMessage: {paddingVertical: 32},
});
