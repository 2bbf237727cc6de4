import {selectExportedContainerIds} from '@db/queries/backupQueries';
import {selectAllContainers} from '@db/queries/containerQueries';
import {selectAllDenominations} from '@db/queries/denominationQueries';
import {selectAllTransactionIds, selectTransactionsWithLines} from '@db/queries/transactionQueries';
import {
  BACKUP_FORMAT_VERSION,
  type BackupSummary,
  MAX_BACKUP_SIZE_BYTES,
  summarizeBackup,
} from '@domain/backup/backup';
import {ExportTooLargeError} from '@domain/backup/errors';
import type {ProgressListener} from '@domain/backup/progress';
import type {Transaction, TransactionLine} from '@domain/ledger/transaction';
import type {Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {processInBatches} from './processInBatches';

// Lower bounds on a row's size in the file. They stop an oversized export before memory runs out.
const MIN_TRANSACTION_SIZE_BYTES = 450;
const MIN_LINE_SIZE_BYTES = 280;

export function assertExportableSize(minSizeBytes: number): void {
  if (minSizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new ExportTooLargeError(minSizeBytes);
  }
}

async function readTransactionsAndLines(executor: SqlExecutor, onProgress: ProgressListener) {
  const transactions: Transaction[] = [];
  const lines: TransactionLine[] = [];

  async function readBatch(transactionIds: string[]) {
    const batch = await selectTransactionsWithLines(executor, transactionIds);
    for (const {lines: transactionLines, ...transaction} of batch) {
      transactions.push(transaction);
      lines.push(...transactionLines);
    }
    assertExportableSize(
      transactions.length * MIN_TRANSACTION_SIZE_BYTES + lines.length * MIN_LINE_SIZE_BYTES,
    );
  }

  await processInBatches(await selectAllTransactionIds(executor), readBatch, onProgress);
  return {transactions, lines};
}

export async function serializePayload(
  executor: SqlExecutor,
  exportedAt: Timestamp,
  onProgress: ProgressListener,
): Promise<{payloadText: string; summary: BackupSummary}> {
  const containerIds = await selectExportedContainerIds(executor);
  const payload = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    containers: (await selectAllContainers(executor)).filter(({id}) => containerIds.has(id)),
    denominations: await selectAllDenominations(executor),
    ...(await readTransactionsAndLines(executor, onProgress)),
  };
  return {payloadText: JSON.stringify(payload), summary: summarizeBackup(payload)};
}
