import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {DraftSide} from '@domain/count/draft';
import {setQuantity} from '@domain/count/draftEdits';
import {getCellState} from '@domain/count/grid';
import {parseQuantity, type QuantityErrorCode} from '@domain/count/parseQuantity';
import {useFormatter} from '@i18n/FormatterContext';

import {useDraftSelector, useEditDraft} from './CountContext';
import {type CellStatus, getCellStatus} from './mappers';

export function useQuantityCell(side: DraftSide, denominationId: string) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const editDraft = useEditDraft();
  const cell = useDraftSelector((draft, records) =>
    getCellState(draft, {side, denominationId}, records),
  );
  // Rejected text stays in the field. Dropping the "." of "1.5" would turn it into 15.
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const [error, setError] = useState<{code: QuantityErrorCode; keptQuantity: number} | null>(null);

  const {maxQuantity, availableCount} = cell;
  const isRecordedCount = !cell.isEdited && cell.quantity > 0;
  const isMasked = isRecordedCount && formatter.areAmountsHidden;
  // Stepping from a masked count would reveal it.
  const quantity = isMasked ? 0 : cell.quantity;
  const hasValue = cell.isEdited && (quantity > 0 || cell.recordedCount !== null);

  function changeQuantity(nextQuantity: number) {
    setRejectedText(null);
    setError(null);
    editDraft((draft, records) =>
      setQuantity(draft, {side, denominationId, quantity: nextQuantity}, records),
    );
  }

  function changeText(text: string) {
    const result = parseQuantity(text, maxQuantity);
    if (result.isValid) {
      changeQuantity(result.quantity);
    } else {
      setRejectedText(text);
      setError({code: result.error.code, keptQuantity: quantity});
    }
  }

  const errorCode = error?.keptQuantity === quantity ? error.code : null;
  const errorStatus: CellStatus | null = errorCode && {
    text: t(`count.cell.${errorCode}`, {
      quantity: formatter.formatCount(maxQuantity, {isAlwaysVisible: true}),
    }),
    tone: 'negative',
  };

  return {
    quantity,
    text: rejectedText ?? (hasValue ? String(quantity) : ''),
    placeholder: isMasked ? formatter.formatCount(cell.quantity) : String(quantity),
    status: errorStatus ?? getCellStatus(cell, {t, formatter}),
    isInvalid: rejectedText !== null || quantity > (availableCount ?? Infinity),
    canIncrease: quantity < maxQuantity,
    isAtAvailableCount: quantity === availableCount,
    changeQuantity,
    changeText,
    /** Shows the last valid quantity again. The message stays until that quantity changes. */
    discardRejectedText: () => setRejectedText(null),
  };
}
