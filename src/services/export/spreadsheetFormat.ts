import {unparse} from 'papaparse';

import {CSV_COLUMNS, type CsvRow} from '@domain/history/csvExport';
import {getCatalogCurrency, getMinorUnitsPerMajor} from '@domain/money/currencyCatalog';
import {getDecimalSeparator} from '@domain/money/parseMoney';

// papaparse's default pattern also escapes negative numbers, and misses multi-line formulas.
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE = /^(?=.*\d)[\d\s.,:/%()+\-e\p{Sc}]+$/iu;
// Their spreadsheets expect semicolons although the decimal separator is a full stop.
const SEMICOLON_LOCALES = /^ar\b|-(CH|LI)\b/;

function getDelimiter(locale: string): string {
  return getDecimalSeparator(locale) === ',' || SEMICOLON_LOCALES.test(locale) ? ';' : ',';
}

/** ASCII digits without grouping or a symbol, which a spreadsheet reads as a number. */
export function formatNumberCell(
  amountMinor: number,
  currencyCode: string,
  decimalSeparator: string,
): string {
  return (amountMinor / getMinorUnitsPerMajor(currencyCode))
    .toFixed(getCatalogCurrency(currencyCode).minorUnit)
    .replace('.', decimalSeparator);
}

/** The apostrophe stops a spreadsheet from converting "007" to 7, or "1/2" to a date. */
export function formatTextCell(text: string): string {
  return NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}

/** Every row ends with a line break, so results can be concatenated. */
export function formatCsvRows(rows: CsvRow[], locale: string): string {
  const text = unparse(rows, {
    columns: [...CSV_COLUMNS],
    header: false,
    delimiter: getDelimiter(locale),
    escapeFormulae: FORMULA,
  });
  return `${text}\r\n`;
}
