import {type FaceValueQuantity, sumSubtotals} from '@domain/history/breakdown';

import type {createMoneyFormatter} from './createMoneyFormatter';

type MoneyFormatter = ReturnType<typeof createMoneyFormatter>;

interface CountSheetSection {
  title: string;
  currencyCode: string;
  lines: FaceValueQuantity[];
}

export interface CountSheet {
  headerLines: string[];
  sections: CountSheetSection[];
  totals: {label: string; amountMinor: number; currencyCode: string; hasPlusSign?: boolean}[];
}

function formatSection({title, currencyCode, lines}: CountSheetSection, formatter: MoneyFormatter) {
  const {formatAmount, formatCount, formatFaceValue} = formatter;
  return [
    `${title}: ${formatAmount(sumSubtotals(lines), currencyCode)}`,
    ...lines.map(line => {
      const subtotal = formatAmount(line.quantity * line.valueMinor, currencyCode);
      return `${formatFaceValue(line)} × ${formatCount(line.quantity)} = ${subtotal}`;
    }),
  ];
}

/** Has no aligned columns, because messaging apps show text in a proportional font. */
export function formatCountSheet(sheet: CountSheet, formatter: MoneyFormatter): string {
  const paragraphs = [
    sheet.headerLines,
    ...sheet.sections.map(section => formatSection(section, formatter)),
    sheet.totals.map(
      ({label, amountMinor, currencyCode, hasPlusSign}) =>
        `${label}: ${formatter.formatAmount(amountMinor, currencyCode, {hasPlusSign})}`,
    ),
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}
