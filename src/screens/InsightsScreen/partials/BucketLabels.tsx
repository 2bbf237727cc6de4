import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import type {Insights} from '@domain/insights/insights';
import {useFormatter} from '@i18n/FormatterContext';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '@theme';

const LABEL_WIDTHS = {day: 46, month: 32, quarter: 50, year: 38};
const MAX_OVERFLOW = 12;

/** Labels every nth bucket, counted from the last one, so that no two labels overlap. */
export function BucketLabels({insights, width}: {insights: Insights; width: number}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);
  const {buckets, bucketUnit} = insights;

  const labelWidth = LABEL_WIDTHS[bucketUnit] * fontScale;
  const columnWidth = width / buckets.length;
  const step = Math.ceil(labelWidth / columnWidth);
  const labels = buckets
    .map(({startAt}, index) => ({startAt, left: (index + 0.5) * columnWidth - labelWidth / 2}))
    .filter(({left}) => left >= -MAX_OVERFLOW && left + labelWidth <= width + MAX_OVERFLOW)
    .reverse()
    .filter((_, index) => index % step === 0);

  return (
    <View style={[styles.axis, {height: TYPOGRAPHY.footnote.lineHeight * fontScale}]}>
      {labels.map(({startAt, left}) => (
        <AppText
          key={startAt}
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={[styles.label, {left, width: labelWidth}]}>
          {formatDate(startAt, t(`insights.datePatterns.${bucketUnit}.axis`))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {marginTop: 6},
  label: {position: 'absolute'},
});
