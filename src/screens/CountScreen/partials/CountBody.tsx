import {type ComponentRef, memo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {findPayingContainer} from '@domain/count/countRecords';
import type {DraftSide} from '@domain/count/draft';
import {findShortfallContainer} from '@domain/count/saveBlocker';
import {SPACING} from '@theme';

import {useDraftSelector} from '../CountContext';
import type {FieldRegistry} from '../useFieldFocus';
import {DenominationGrid} from './DenominationGrid';
import {ExchangeInstructions, RecountInstructions} from './Instructions';
import {ReturnSummary} from './ReturnSummary';
import {ShortfallNotice} from './ShortfallNotice';

// The height of the footer on the keyboard at the largest text size, and a margin.
const FOCUSED_FIELD_OFFSET = 124;

interface CountBodyProps {
  side: DraftSide;
  fieldRegistry: FieldRegistry;
}

function CountBodyContent({side, fieldRegistry}: CountBodyProps) {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const {type, payingContainer, shortfallContainer} = useDraftSelector((draft, records) => ({
    type: draft.type,
    payingContainer: findPayingContainer(draft, side, records),
    shortfallContainer: findShortfallContainer(draft, records),
  }));

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      // A row can end exactly at the footer, and then only the scroll bar shows that more follow.
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}>
      {shortfallContainer && <ShortfallNotice container={shortfallContainer} />}
      {type === 'recount' && <RecountInstructions />}
      {type === 'exchange' && side === 'quantities' && <ExchangeInstructions />}
      {type !== 'recount' && side === 'returnedQuantities' && <ReturnSummary type={type} />}
      <DenominationGrid
        side={side}
        isLimitedToHoldings={payingContainer !== null}
        fieldRegistry={fieldRegistry}
      />
    </KeyboardAwareScrollView>
  );
}

export const CountBody = memo(CountBodyContent);

const styles = StyleSheet.create({
  content: {gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: 4, paddingBottom: 8},
});
