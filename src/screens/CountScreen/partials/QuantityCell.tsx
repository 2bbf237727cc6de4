import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {DenominationBadge} from '@components/atoms/DenominationBadge';
import {useAnnouncement} from '@components/useAnnouncement';
import type {DraftSide} from '@domain/count/draft';
import type {Denomination} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';
import {createStylesHook, MAX_FONT_SCALE, RADIUS} from '@theme';

import {getSubtotalFontSize, type SubtotalLayout} from '../subtotalLayout';
import type {FieldRegistry} from '../useFieldFocus';
import {useQuantityCell} from '../useQuantityCell';
import {QuantityField} from './QuantityField';
import {StepperButton} from './StepperButton';

interface QuantityCellProps extends SubtotalLayout {
  denomination: Denomination;
  side: DraftSide;
  fieldRegistry: FieldRegistry;
}

function QuantityCellContent({
  denomination,
  side,
  fieldRegistry,
  isSubtotalBelow,
  subtotalWidth,
}: QuantityCellProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {id, valueMinor, currencyCode} = denomination;
  const {describeDenomination, formatAmount} = useFormatter();
  const labelValues = {denomination: describeDenomination(denomination)};
  const [isFocused, setIsFocused] = useState(false);
  const cell = useQuantityCell(side, id);
  const {quantity, status, isInvalid} = cell;
  const hasSubtotal = isSubtotalBelow || (!status && quantity > 0);
  const subtotalText = hasSubtotal
    ? formatAmount(quantity * valueMinor, currencyCode, {isAlwaysVisible: true})
    : null;
  useAnnouncement(isInvalid ? status?.text : undefined);

  return (
    <View style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {/* Extends the field's touch target over the top of the cell. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.header, isSubtotalBelow && styles.twoLineHeader]}
        onPress={() => fieldRegistry.focusField(id)}>
        <DenominationBadge denomination={denomination} maxFontScale={MAX_FONT_SCALE.default} />
        {status && (
          <AppText
            role={isInvalid ? 'alert' : undefined}
            variant="footnote"
            weight={status.tone === 'textSecondary' ? 'regular' : 'semibold'}
            color={status.tone}
            align="right"
            style={styles.status}>
            {status.text}
          </AppText>
        )}
        {subtotalText !== null && (
          <AppText
            variant="label"
            color={quantity > 0 ? 'text' : 'textSecondary'}
            weight={quantity > 0 ? 'semibold' : 'regular'}
            align="right"
            style={[
              styles.subtotal,
              isSubtotalBelow && styles.subtotalLine,
              {fontSize: getSubtotalFontSize(subtotalText, subtotalWidth)},
            ]}>
            {subtotalText}
          </AppText>
        )}
      </Pressable>
      <View style={styles.stepper}>
        <StepperButton
          icon="minus"
          label={t('count.cell.decrease', labelValues)}
          disabled={quantity === 0}
          isInvalid={isInvalid}
          onStep={() => cell.changeQuantity(quantity - 1)}
        />
        {/* On Android, a swipe that starts on the input itself does not scroll the grid. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.field, !isFocused && styles.unfocusedField]}
          onPress={() => fieldRegistry.focusField(id)}>
          <QuantityField
            ref={input => fieldRegistry.registerInput(id, input)}
            aria-label={t('count.cell.quantity', labelValues)}
            accessibilityHint={status?.text}
            isInvalid={isInvalid}
            placeholder={cell.placeholder}
            // Android also selects on the next layout, which the first typed digit can cause.
            selectTextOnFocus={!isFocused}
            value={cell.text}
            onChangeText={cell.changeText}
            onFocus={() => {
              setIsFocused(true);
              fieldRegistry.handleFocus(id);
            }}
            onBlur={() => {
              setIsFocused(false);
              cell.discardRejectedText();
              fieldRegistry.handleBlur(id);
            }}
          />
        </Pressable>
        <StepperButton
          icon="plus"
          label={t('count.cell.increase', labelValues)}
          disabled={!cell.canIncrease}
          isRepeatBlocked={cell.isAtAvailableCount}
          isInvalid={isInvalid}
          onStep={() => cell.changeQuantity(quantity + 1)}
        />
      </View>
    </View>
  );
}

export const QuantityCell = memo(QuantityCellContent);

const useStyles = createStylesHook(colors => ({
  cell: {
    gap: 2,
    paddingHorizontal: 4,
    paddingTop: 2,
    paddingBottom: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.negative, backgroundColor: colors.negativeTint},
  header: {
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 4,
    paddingHorizontal: 4,
  },
  // As high as a coin's badge and the subtotal, so that bills and coins stay in line.
  twoLineHeader: {minHeight: 49, alignContent: 'flex-end'},
  // Two lines fit beside the badge, so that a longer status does not move the steppers.
  status: {flex: 1, minWidth: 68, lineHeight: 14},
  subtotal: {flexGrow: 1, maxWidth: '100%', fontVariant: ['tabular-nums'], letterSpacing: -0.25},
  subtotalLine: {width: '100%'},
  stepper: {flexDirection: 'row'},
  field: {flex: 1, flexDirection: 'row'},
  unfocusedField: {pointerEvents: 'box-only'},
}));
