import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import type {DraftSide} from '@domain/count/draft';
import {listGridDenominations, splitIntoColumns} from '@domain/count/grid';
import {useIsLargeText} from '@theme';

import {useDraftSelector} from '../CountContext';
import {COLUMN_GAP} from '../subtotalLayout';
import type {FieldRegistry} from '../useFieldFocus';
import {useSubtotalLayout} from '../useSubtotalLayout';
import {GridLinks} from './GridLinks';
import {QuantityCell} from './QuantityCell';

// Gives a column without a heading the same top edge as its neighbor.
const BLANK_HEADING = '\u00a0';

interface DenominationGridProps {
  side: DraftSide;
  isLimitedToHoldings: boolean;
  fieldRegistry: FieldRegistry;
}

export function DenominationGrid({
  side,
  isLimitedToHoldings,
  fieldRegistry,
}: DenominationGridProps) {
  const {t} = useTranslation();
  const isStacked = useIsLargeText();
  const [includesHidden, setIncludesHidden] = useState(false);
  const denominations = useDraftSelector((draft, records) =>
    listGridDenominations(draft, {side, includesHidden}, records),
  );
  const maxCellCount = useDraftSelector(
    (draft, records) => listGridDenominations(draft, {side, includesHidden: true}, records).length,
  );
  // These cells show a status instead of a subtotal.
  const hasStatuses = useDraftSelector(draft => draft.type === 'recount') || isLimitedToHoldings;
  const {isSubtotalBelow, subtotalWidth} = useSubtotalLayout(denominations[0], isStacked ? 1 : 2);
  const [left, right] = splitIntoColumns(denominations);
  const linksColumn =
    !isStacked && left.denominations.length < right.denominations.length ? left : right;

  return (
    <View style={[styles.grid, !isStacked && styles.sideBySide]}>
      {[left, right].map((column, columnIndex) => (
        <View key={columnIndex} style={[styles.column, !isStacked && styles.halfWidth]}>
          {(column.kind !== null || !isStacked) && (
            <AppText
              role="heading"
              aria-hidden={column.kind === null}
              variant="overline"
              color="textSecondary"
              style={styles.heading}>
              {column.kind === null ? BLANK_HEADING : t(`common.kinds.${column.kind}`)}
            </AppText>
          )}
          {column.denominations.map(denomination => (
            <QuantityCell
              key={denomination.id}
              denomination={denomination}
              side={side}
              fieldRegistry={fieldRegistry}
              isSubtotalBelow={isSubtotalBelow && !hasStatuses}
              subtotalWidth={subtotalWidth}
            />
          ))}
          {column === linksColumn && !isLimitedToHoldings && (
            <GridLinks
              hasHidden={includesHidden || denominations.length < maxCellCount}
              includesHidden={includesHidden}
              onToggleHidden={() => setIncludesHidden(!includesHidden)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: COLUMN_GAP},
  sideBySide: {flexDirection: 'row'},
  column: {gap: 6},
  halfWidth: {flex: 1},
  heading: {marginLeft: 8},
});
