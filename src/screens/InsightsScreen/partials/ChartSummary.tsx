import {StyleSheet, View, type ViewProps} from 'react-native';

interface ChartSummaryProps extends Pick<ViewProps, 'children' | 'style'> {
  label: string;
  isTooltipVisible: boolean;
}

/** Figures above a chart. The tooltip replaces them on screen, but not for screen readers. */
export function ChartSummary({label, isTooltipVisible, style, children}: ChartSummaryProps) {
  return (
    <View accessible role="group" aria-label={label} style={styles.summary}>
      <View style={[styles.content, style, isTooltipVisible && styles.transparent]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {maxWidth: '100%'},
  content: {flexDirection: 'row', flexWrap: 'wrap'},
  transparent: {opacity: 0},
});
