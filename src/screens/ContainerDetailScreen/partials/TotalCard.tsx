import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {HeroCard} from '@components/molecules/HeroCard';
import type {ContainerDetail} from '@domain/ledger/container';
import type {DenominationKind} from '@domain/ledger/denomination';
import {filterHoldings} from '@domain/ledger/holding';
import {getCatalogCurrency} from '@domain/money/currencyCatalog';
import {useGoalProgress} from '@hooks/useGoalProgress';
import {useFormatter} from '@i18n/FormatterContext';

import {sumHoldingsOfKind} from '../mappers';

function Statistic({label, children}: {label: string; children: ReactNode}) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="caption" color="onPrimarySecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function TotalCard({container}: {container: ContainerDetail}) {
  const {t} = useTranslation();
  const {areAmountsHidden, formatCount, formatShortDate} = useFormatter();
  const goal = useGoalProgress(container);
  const {currencyCode, latestRecount} = container;
  const holdings = filterHoldings(container.holdings, currencyCode);
  const hasCoins =
    getCatalogCurrency(currencyCode).coins.length > 0 ||
    sumHoldingsOfKind(holdings, 'coin').totalQuantity > 0;

  function renderKindTotal(kind: DenominationKind) {
    const {totalQuantity, totalMinor} = sumHoldingsOfKind(holdings, kind);
    const label = areAmountsHidden
      ? t(`common.kinds.${kind}`)
      : t(`containers.detail.${kind}Count`, {
          count: totalQuantity,
          quantity: formatCount(totalQuantity),
        });
    return (
      <Statistic label={label}>
        <Amount amountMinor={totalMinor} currencyCode={currencyCode} size={15} color="onPrimary" />
      </Statistic>
    );
  }

  return (
    <HeroCard label={t('containers.detail.total', {currencyCode})}>
      <Amount
        amountMinor={container.totalMinor}
        currencyCode={currencyCode}
        size={40}
        color="onPrimary"
      />
      <View style={styles.statistics}>
        {renderKindTotal('bill')}
        {hasCoins && renderKindTotal('coin')}
        {latestRecount && (
          <Statistic label={t('containers.detail.lastCounted')}>
            <AppText variant="label" color="onPrimary">
              {formatShortDate(latestRecount.occurredAt)}
            </AppText>
          </Statistic>
        )}
      </View>
      {goal && (
        <View style={styles.goal}>
          <ProgressBar {...goal} color="accent" trackColor="primaryRaised" />
          <AppText aria-hidden variant="caption" color="onPrimarySecondary">
            {goal.label}
          </AppText>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  statistics: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, columnGap: 24, marginTop: 6},
  statistic: {flexGrow: 1, gap: 1},
  goal: {gap: 6, marginTop: 12},
});
