import {selectStagedRecords} from '@db/queries/stagedRecordQueries';
import type {Container} from '@domain/ledger/container';
import type {Denomination} from '@domain/ledger/denomination';
import type {TransactionWithLines} from '@domain/ledger/transaction';
import {parseEntity, type RecordError} from '@domain/sync/syncEntity';
import type {SqlExecutor} from '@platform/DatabaseDriver';

const BATCH_SIZE = 500;

interface StagedBatch {
  containers: Container[];
  denominations: Denomination[];
  transactions: TransactionWithLines[];
  sequencesByEntityId: Map<string, number>;
  /** One for each record that cannot be parsed. */
  errors: RecordError[];
}

function parseBatch(records: {sequence: number; plaintext: string | null}[]): StagedBatch {
  const batch: StagedBatch = {
    containers: [],
    denominations: [],
    transactions: [],
    sequencesByEntityId: new Map(),
    errors: [],
  };
  for (const {sequence, plaintext} of records) {
    const entity = parseEntity(plaintext);
    if (entity instanceof Error) {
      batch.errors.push(entity);
      continue;
    }
    batch.sequencesByEntityId.set(entity.data.id, sequence);
    if (entity.type === 'container') {
      batch.containers.push(entity.data);
    } else if (entity.type === 'denomination') {
      batch.denominations.push(entity.data);
    } else {
      batch.transactions.push(entity.data);
    }
  }
  return batch;
}

/** Visits either the staged transactions or all other staged records, one batch in memory. */
export async function forEachStagedBatch(
  executor: SqlExecutor,
  {isTransaction}: {isTransaction: boolean},
  visitBatch: (batch: StagedBatch) => Promise<void> | void,
): Promise<void> {
  let afterSequence = 0;
  while (true) {
    const records = await selectStagedRecords(executor, {
      isTransaction,
      afterSequence,
      limit: BATCH_SIZE,
    });
    const lastRecord = records.at(-1);
    if (lastRecord === undefined) {
      return;
    }
    await visitBatch(parseBatch(records));
    afterSequence = lastRecord.sequence;
  }
}
