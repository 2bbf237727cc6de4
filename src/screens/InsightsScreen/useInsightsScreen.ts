import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import type {InsightsPeriod} from '@domain/insights/timeline';
import {type ContainerSummary, getCombinedTotals} from '@domain/ledger/container';
import {useGetInsightsQuery} from '@store/endpoints/insightsEndpoints';

export function useInsightsScreen(containers: ContainerSummary[]) {
  const isFocused = useIsFocused();
  const [period, setPeriod] = useState<InsightsPeriod>('sixMonths');
  const [selectedCurrencyCode, setCurrencyCode] = useState<string>();

  const usedContainers = containers.filter(container => container.hasTransactions);
  const currencyCodes = getCombinedTotals(usedContainers).map(total => total.currencyCode);
  const currencyCode =
    currencyCodes.find(code => code === selectedCurrencyCode) ?? currencyCodes[0];

  // The tab stays mounted. Without a subscription, a write elsewhere does not trigger a refetch.
  const insightsQuery = useGetInsightsQuery(
    isFocused && currencyCode !== undefined ? {currencyCode, period} : skipToken,
  );

  return {insightsQuery, currencyCodes, currencyCode, setCurrencyCode, period, setPeriod};
}
