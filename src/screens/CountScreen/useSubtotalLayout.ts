import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Denomination} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';

import {getSubtotalLayout, type SubtotalLayout} from './subtotalLayout';

// A larger quantity is usually typed, so its subtotal may wrap.
const MAX_STEPPED_QUANTITY = 40;

/** One layout for every cell, so that a growing subtotal does not move the pressed stepper. */
export function useSubtotalLayout(
  largestDenomination: Denomination | undefined,
  columnCount: number,
): SubtotalLayout {
  const {formatAmount, formatFaceValue} = useFormatter();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  return useMemo(() => {
    if (largestDenomination === undefined) {
      return {isSubtotalBelow: false, subtotalWidth: 0};
    }
    const {valueMinor, currencyCode} = largestDenomination;
    return getSubtotalLayout(
      formatFaceValue(largestDenomination),
      formatAmount(valueMinor * MAX_STEPPED_QUANTITY, currencyCode, {isAlwaysVisible: true}),
      {windowWidth, fontScale, columnCount},
    );
  }, [columnCount, fontScale, formatAmount, formatFaceValue, largestDenomination, windowWidth]);
}
