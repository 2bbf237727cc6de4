import {upsertContainers} from '@db/queries/containerQueries';
import {upsertDenominations} from '@db/queries/denominationQueries';
import {rebuildAllHoldings, selectContainerTotals} from '@db/queries/holdingQueries';
import {upsertSettings} from '@db/queries/settingsQueries';
import {upsertTransactions} from '@db/queries/transactionQueries';
import type {BackupContents} from '@domain/backup/backup';
import {InvalidBackupContentsError} from '@domain/backup/errors';
import {IdRemapper, sortById} from '@domain/backup/IdRemapper';
import {createStepListener, type ProgressListener} from '@domain/backup/progress';
import type {SqlExecutor} from '@platform/DatabaseDriver';
import type {PlatformServices} from '@platform/PlatformServices';

import {processInBatches} from './processInBatches';

async function assertSafeTotals(executor: SqlExecutor): Promise<void> {
  for (const {totalMinor} of await selectContainerTotals(executor)) {
    if (!Number.isSafeInteger(totalMinor)) {
      throw new InvalidBackupContentsError(`totalMinor ${totalMinor} is not a safe integer`);
    }
  }
}

/** Inserts the records under new ids and rebuilds the holdings. */
export async function insertBackupContents(
  executor: SqlExecutor,
  contents: BackupContents,
  {clock, cryptography}: Pick<PlatformServices, 'clock' | 'cryptography'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const remapper = new IdRemapper(clock.getWallTimeMs(), byteCount =>
    cryptography.generateRandomBytes(byteCount),
  );
  const containers = sortById(contents.containers).map(item => remapper.remapContainer(item));

  await upsertContainers(executor, containers);
  await upsertDenominations(executor, contents.denominations);
  await processInBatches(
    sortById(contents.transactions),
    batch => {
      const transactions = batch.map(item => remapper.remapTransaction(item));
      return upsertTransactions(executor, transactions);
    },
    createStepListener(onProgress, 0, 0.9),
  );
  await rebuildAllHoldings(executor);
  await assertSafeTotals(executor);
  // The imported file is the latest export of these records, and `lastCount` has a replaced id.
  await upsertSettings(executor, {lastExportAt: contents.exportedAt, lastCount: null});
  onProgress?.(1);
}
