import type {DenominationKind} from '@domain/ledger/denomination';
import type {Holding} from '@domain/ledger/holding';

export function sumHoldingsOfKind(holdings: Holding[], kind: DenominationKind) {
  const holdingsOfKind = holdings.filter(({denomination}) => denomination.kind === kind);
  return {
    totalQuantity: holdingsOfKind.reduce((sum, {count}) => sum + count, 0),
    totalMinor: holdingsOfKind.reduce(
      (sum, {count, denomination}) => sum + count * denomination.valueMinor,
      0,
    ),
  };
}
