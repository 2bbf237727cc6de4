import {formatISO9075} from 'date-fns/formatISO9075';
import {BYTE_ORDER_MARK} from 'papaparse';

import type {Database} from '@db/Database';
import {selectBreakdownLines, selectHistoryTransactions} from '@db/queries/historyQueries';
import type {CsvExportRequest} from '@domain/history/csvExport';
import {createCursor, type HistoryCursor, type HistoryFilter} from '@domain/history/history';
import type {PlatformServices} from '@platform/PlatformServices';

import {readContainerSummaries} from '../ledger/containerSummaries';
import {createCsvRowMapper, type ExportedTransaction} from './createCsvRowMapper';
import {formatCsvRows} from './spreadsheetFormat';

// Other database operations and the progress bar run between batches.
const BATCH_SIZE = 500;

export class CsvExportService {
  constructor(
    private readonly database: Database,
    private readonly platform: Pick<PlatformServices, 'clock' | 'cryptography' | 'fileAccess'>,
  ) {}

  /** Resolves with true when the system confirms that the file was saved or shared. */
  async exportHistory(request: CsvExportRequest): Promise<boolean> {
    const {clock, cryptography, fileAccess} = this.platform;
    const text = await this.createCsvText(request);
    if (request.signal.aborted) {
      return false;
    }

    const date = formatISO9075(clock.getWallTimeMs(), {representation: 'date'});
    const file = {
      name: `cashfold-history-${date}.csv`,
      mimeType: 'text/csv',
      // Without the byte order mark, Excel assumes a legacy code page.
      bytes: cryptography.convertTextToBytes(BYTE_ORDER_MARK + text, 'utf8'),
    };
    await request.onFileCreated();
    return request.destination === 'save' ? fileAccess.saveFile(file) : fileAccess.shareFile(file);
  }

  private async createCsvText(request: CsvExportRequest): Promise<string> {
    const {filter, locale, labels, signal, onProgress} = request;
    const toCsvRow = createCsvRowMapper(request, await this.database.read(readContainerSummaries));
    const chunks = [formatCsvRows([labels.header], locale)];
    let exportedCount = 0;

    let batch = await this.readBatch(filter, null);
    while (batch.length > 0 && !signal.aborted) {
      chunks.push(formatCsvRows(batch.map(toCsvRow), locale));
      exportedCount += batch.length;
      onProgress(exportedCount);
      batch = await this.readBatch(filter, createCursor(batch.at(-1), 'older'));
    }
    return chunks.join('');
  }

  private readBatch(
    filter: HistoryFilter,
    cursor: HistoryCursor | null,
  ): Promise<ExportedTransaction[]> {
    return this.database.read(async executor => {
      const transactions = await selectHistoryTransactions(executor, filter, cursor, BATCH_SIZE);
      const transactionIds = transactions.map(({id}) => id);
      const linesById = await selectBreakdownLines(executor, transactionIds);
      return transactions.map(transaction => ({
        ...transaction,
        lines: linesById.get(transaction.id) ?? [],
      }));
    });
  }
}
