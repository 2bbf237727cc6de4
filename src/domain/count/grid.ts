import type {Denomination, DenominationKind} from '../ledger/denomination';
import {getHeldQuantities} from '../ledger/holding';
import {MAX_QUANTITY} from '../ledger/transaction';
import {type CountRecords, findAvailableCounts} from './countRecords';
import type {Draft, DraftSide} from './draft';
import {getCountedQuantities, sumValueMinor} from './draftTotals';

interface GridColumn {
  /** Null for a column that continues the one before it. */
  kind: DenominationKind | null;
  denominations: Denomination[];
}

export interface CellState {
  quantity: number;
  maxQuantity: number;
  isEdited: boolean;
  /** Null when the cash comes from outside. */
  availableCount: number | null;
  /** What a recount is compared with. Null for other types. */
  recordedCount: number | null;
}

/** Change is worth less than the payment. A transfer or an exchange can return all of it. */
function getMaxValueMinor(draft: Draft, side: DraftSide, {denominations}: CountRecords): number {
  if (side === 'quantities') {
    return Infinity;
  }
  const paidMinor = sumValueMinor(draft.quantities, denominations);
  return draft.type === 'transfer' || draft.type === 'exchange' ? paidMinor : paidMinor - 1;
}

export function listGridDenominations(
  draft: Draft,
  {side, includesHidden}: {side: DraftSide; includesHidden: boolean},
  records: CountRecords,
): Denomination[] {
  const availableCounts = findAvailableCounts(draft, side, records);
  const heldCounts = getHeldQuantities(records.container.holdings, draft.currencyCode);
  const maxValueMinor = getMaxValueMinor(draft, side, records);

  function isOffered({id, hidden}: Denomination): boolean {
    if (availableCounts !== null) {
      return id in availableCounts;
    }
    return !hidden || includesHidden || (draft.type === 'recount' && id in heldCounts);
  }

  return records.denominations.filter(
    denomination =>
      denomination.id in draft[side] ||
      (denomination.valueMinor <= maxValueMinor && isOffered(denomination)),
  );
}

/** Bills on the left and coins on the right. A single kind spreads over both columns. */
export function splitIntoColumns(denominations: Denomination[]): [GridColumn, GridColumn] {
  const bills = denominations.filter(({kind}) => kind === 'bill');
  const coins = denominations.filter(({kind}) => kind === 'coin');
  if (bills.length > 0 && coins.length > 0) {
    return [
      {kind: 'bill', denominations: bills},
      {kind: 'coin', denominations: coins},
    ];
  }
  const rowCount = Math.ceil(denominations.length / 2);
  return [
    {kind: denominations[0]?.kind ?? null, denominations: denominations.slice(0, rowCount)},
    {kind: null, denominations: denominations.slice(rowCount)},
  ];
}

export function getCellState(
  draft: Draft,
  {side, denominationId}: {side: DraftSide; denominationId: string},
  records: CountRecords,
): CellState {
  const isRecount = draft.type === 'recount';
  const quantities = isRecount ? getCountedQuantities(draft, records) : draft[side];
  const availableCounts = findAvailableCounts(draft, side, records);
  const recordedCount = isRecount
    ? (getHeldQuantities(records.container.holdings, draft.currencyCode)[denominationId] ?? 0)
    : null;
  return {
    quantity: quantities[denominationId] ?? 0,
    // A holding can grow past MAX_QUANTITY over several transactions.
    maxQuantity: Math.max(MAX_QUANTITY, recordedCount ?? 0),
    isEdited: denominationId in draft[side],
    availableCount: availableCounts && (availableCounts[denominationId] ?? 0),
    recordedCount,
  };
}
