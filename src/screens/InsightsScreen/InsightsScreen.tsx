import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SegmentedControl} from '@components/atoms/SegmentedControl';
import {HideAmountsButton} from '@components/molecules/HideAmountsButton';
import {QueryContent} from '@components/templates/QueryContent';
import {TabScreen} from '@components/templates/TabScreen';
import {INSIGHTS_PERIODS, type InsightsPeriod} from '@domain/insights/timeline';
import {useUpdateSettings} from '@hooks/useSettings';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {SPACING} from '@theme';

import {CurrencyChip} from './partials/CurrencyChip';
import {InsightsCharts} from './partials/InsightsCharts';
import {NoInsights} from './partials/NoInsights';
import {useInsightsScreen} from './useInsightsScreen';

export function InsightsScreen() {
  const {t} = useTranslation();
  const updateSettings = useUpdateSettings();
  const containersQuery = useListContainersQuery();
  const {insightsQuery, currencyCodes, currencyCode, setCurrencyCode, period, setPeriod} =
    useInsightsScreen(containersQuery.data ?? []);

  return (
    <TabScreen
      title={t('common.tabs.Insights')}
      actions={
        currencyCode !== undefined && (
          <>
            {currencyCodes.length > 1 && (
              <CurrencyChip
                currencyCodes={currencyCodes}
                selectedCode={currencyCode}
                onSelect={setCurrencyCode}
              />
            )}
            <HideAmountsButton onChange={areAmountsHidden => updateSettings({areAmountsHidden})} />
          </>
        )
      }>
      <QueryContent query={containersQuery}>
        {() =>
          currencyCode === undefined ? (
            <NoInsights />
          ) : (
            <>
              <View style={styles.periods}>
                <SegmentedControl<InsightsPeriod>
                  label={t('insights.period')}
                  options={INSIGHTS_PERIODS.map(value => ({
                    value,
                    label: t(`insights.periods.${value}`),
                  }))}
                  value={period}
                  onChange={setPeriod}
                />
              </View>
              <QueryContent query={insightsQuery}>
                {insights => <InsightsCharts insights={insights} />}
              </QueryContent>
            </>
          )
        }
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  periods: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap},
});
