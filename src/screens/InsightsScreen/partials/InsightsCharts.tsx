import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {TabScrollContent} from '@components/templates/TabScrollContent';
import type {Insights} from '@domain/insights/insights';
import {SPACING} from '@theme';

import {BalanceCard} from './BalanceCard';
import type {ChartProps} from './chartProps';
import {FlowCard} from './FlowCard';
import {SharesCard} from './SharesCard';

interface Selection {
  /** `index` is valid only for this result. */
  insights: Insights;
  chartName: 'balance' | 'flow' | 'shares';
  index: number | null;
}

/** At most one chart has a selection. Pressing outside the charts or leaving the tab clears it. */
function InsightsChartsContent({insights}: {insights: Insights}) {
  const [selection, setSelection] = useState<Selection | null>(null);
  useFocusEffect(useCallback(() => () => setSelection(null), []));

  function getCardProps(chartName: Selection['chartName']): ChartProps {
    const hasSelection = selection?.insights === insights && selection.chartName === chartName;
    return {
      insights,
      selectedIndex: hasSelection ? selection.index : null,
      onSelect: index => setSelection({insights, chartName, index}),
    };
  }

  return (
    <TabScrollContent>
      <View
        style={styles.cards}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => setSelection(null)}>
        <BalanceCard {...getCardProps('balance')} />
        <FlowCard {...getCardProps('flow')} />
        <SharesCard {...getCardProps('shares')} />
      </View>
    </TabScrollContent>
  );
}

export const InsightsCharts = memo(InsightsChartsContent);

const styles = StyleSheet.create({
  cards: {gap: SPACING.gap},
});
