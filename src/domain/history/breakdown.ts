import type {FaceValue} from '../ledger/denomination';
import type {LineDirection, Quantities, TransactionType} from '../ledger/transaction';

export interface FaceValueQuantity extends FaceValue {
  quantity: number;
}

export interface BreakdownLine extends FaceValueQuantity {
  denominationId: string;
  direction: LineDirection;
}

const SECTION_NAMES = {
  add: {sourceToTarget: 'received', targetToSource: 'changeGiven'},
  remove: {sourceToTarget: 'paid', targetToSource: 'changeReceived'},
  transfer: {sourceToTarget: 'moved', targetToSource: 'movedBack'},
  exchange: {sourceToTarget: 'handedOver', targetToSource: 'received'},
} as const;

type DirectionSectionName = (typeof SECTION_NAMES)[keyof typeof SECTION_NAMES][LineDirection];

interface BreakdownSection {
  name: DirectionSectionName | 'cash' | 'over' | 'short' | 'counted';
  lines: BreakdownLine[];
}

export function filterLines(lines: BreakdownLine[], direction: LineDirection): BreakdownLine[] {
  return lines.filter(line => line.direction === direction);
}

export function sumSubtotals(lines: FaceValueQuantity[]): number {
  return lines.reduce((sum, line) => sum + line.quantity * line.valueMinor, 0);
}

export function toQuantities(lines: BreakdownLine[]): Quantities {
  return Object.fromEntries(lines.map(line => [line.denominationId, line.quantity]));
}

/** The quantities by which `lines` exceed `otherLines`. */
function subtractLines(lines: BreakdownLine[], otherLines: BreakdownLine[]): BreakdownLine[] {
  const otherQuantities = toQuantities(otherLines);
  return lines
    .map(line => ({...line, quantity: line.quantity - (otherQuantities[line.denominationId] ?? 0)}))
    .filter(line => line.quantity > 0);
}

/** Groups a transaction's lines by what they mean for its type. No section is empty. */
export function getBreakdownSections(
  type: TransactionType,
  lines: BreakdownLine[],
): BreakdownSection[] {
  const forwardLines = filterLines(lines, 'sourceToTarget');
  const returnedLines = filterLines(lines, 'targetToSource');

  if (type === 'recount') {
    const sections: BreakdownSection[] = [
      {name: 'over', lines: subtractLines(forwardLines, returnedLines)},
      {name: 'short', lines: subtractLines(returnedLines, forwardLines)},
      {name: 'counted', lines: forwardLines},
    ];
    return sections.filter(section => section.lines.length > 0);
  }
  if (returnedLines.length === 0) {
    return [{name: 'cash', lines: forwardLines}];
  }
  return [
    {name: SECTION_NAMES[type].sourceToTarget, lines: forwardLines},
    {name: SECTION_NAMES[type].targetToSource, lines: returnedLines},
  ];
}
