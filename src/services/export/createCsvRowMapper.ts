import {formatISO9075} from 'date-fns/formatISO9075';

import type {TransactionWithFlow} from '@db/queries/historyQueries';
import {type BreakdownLine, filterLines} from '@domain/history/breakdown';
import type {CsvExportRequest, CsvRow} from '@domain/history/csvExport';
import {getSignedAmount} from '@domain/history/signedAmount';
import type {ContainerSummary} from '@domain/ledger/container';
import {getDecimalSeparator} from '@domain/money/parseMoney';

import {formatNumberCell, formatTextCell} from './spreadsheetFormat';

export interface ExportedTransaction extends TransactionWithFlow {
  lines: BreakdownLine[];
}

/** Dates and times are local, in the ISO order that spreadsheets read in every locale. */
export function createCsvRowMapper(
  {filter, locale, labels}: CsvExportRequest,
  containers: ContainerSummary[],
): (transaction: ExportedTransaction) => CsvRow {
  const decimalSeparator = getDecimalSeparator(locale);
  const viewedContainers = filter.containerId === null ? containers : [{id: filter.containerId}];
  const namesById = new Map(containers.map(({id, name}) => [id, formatTextCell(name)]));
  // Describing a denomination calls Intl, which is too slow to repeat for every line.
  const descriptionsById = new Map<string, string>();

  function formatContainer(containerId: string | null): string {
    return containerId === null ? '' : (namesById.get(containerId) ?? labels.deletedContainer);
  }

  function formatLine(line: BreakdownLine): string {
    if (!descriptionsById.has(line.denominationId)) {
      descriptionsById.set(line.denominationId, labels.describeDenomination(line));
    }
    return `${descriptionsById.get(line.denominationId)} × ${line.quantity}`;
  }

  return transaction => {
    const {currencyCode, lines, undoneAt} = transaction;
    const {amountMinor} = getSignedAmount(transaction, viewedContainers);
    return {
      date: formatISO9075(transaction.occurredAt, {representation: 'date'}),
      time: formatISO9075(transaction.occurredAt, {representation: 'time'}),
      type: labels.types[transaction.type],
      source: formatContainer(transaction.sourceContainerId),
      target: formatContainer(transaction.targetContainerId),
      amount: formatNumberCell(amountMinor, currencyCode, decimalSeparator),
      net: formatNumberCell(transaction.flowMinor, currencyCode, decimalSeparator),
      currency: currencyCode,
      note: formatTextCell(transaction.note ?? ''),
      lines: filterLines(lines, 'sourceToTarget').map(formatLine).join(' + '),
      returnedLines: filterLines(lines, 'targetToSource').map(formatLine).join(' + '),
      undoneAt: undoneAt === null ? '' : formatISO9075(undoneAt),
    };
  };
}
