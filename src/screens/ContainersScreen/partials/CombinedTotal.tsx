import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Divider} from '@components/atoms/Divider';
import {HeroCard} from '@components/molecules/HeroCard';
import {TAB_CONTENT_BOTTOM_PADDING} from '@components/templates/TabScreen';
import type {CombinedTotal} from '@domain/ledger/container';
import {createStylesHook, MAX_FONT_SCALE, RADIUS, SPACING, useIsLargeText} from '@theme';

const MAX_COMPACT_TOTAL_COUNT = 2;

export function CombinedTotalCard({totals}: {totals: CombinedTotal[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard label={t('containers.combinedTotal')}>
      {totals.map(({currencyCode, totalMinor, containerCount}, index) => (
        <Fragment key={currencyCode}>
          {index > 0 && <Divider color="primaryRaised" style={styles.divider} />}
          <View accessible style={styles.line}>
            <Amount
              amountMinor={totalMinor}
              currencyCode={currencyCode}
              size={index === 0 ? 36 : 22}
              color="onPrimary"
            />
            <AppText variant="caption" color="onPrimarySecondary">
              {t('containers.currencySummary', {currencyCode, count: containerCount})}
            </AppText>
          </View>
        </Fragment>
      ))}
    </HeroCard>
  );
}

/** Docks above the bottom bar while the full card is scrolled out of view. */
export function CompactCombinedTotal({totals}: {totals: CombinedTotal[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const visibleTotals = totals.slice(0, useIsLargeText() ? 1 : MAX_COMPACT_TOTAL_COUNT);
  const omittedCodes = totals.slice(visibleTotals.length).map(total => total.currencyCode);
  return (
    <View aria-hidden style={styles.dock}>
      <View style={styles.compactCard}>
        <AppText variant="overline" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t('containers.combinedTotal')}
        </AppText>
        <View style={styles.line}>
          {visibleTotals.map(({currencyCode, totalMinor}) => (
            <Amount
              key={currencyCode}
              amountMinor={totalMinor}
              currencyCode={currencyCode}
              size={20}
              maxWidthFraction={0.75}
              color="onPrimary"
            />
          ))}
          {omittedCodes.length > 0 && (
            <AppText
              variant="caption"
              color="onPrimarySecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              + {omittedCodes.join(', ')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  divider: {marginVertical: 6},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  dock: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: 0,
    left: SPACING.gutter,
    paddingBottom: TAB_CONTENT_BOTTOM_PADDING - 8,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  compactCard: {
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
