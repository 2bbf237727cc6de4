import type {Database} from '@db/Database';
import {
  applyHoldingChanges,
  rebuildHoldings,
  selectHoldings,
  selectSignedHoldings,
} from '@db/queries/holdingQueries';
import {
  selectLatestCreatedAt,
  selectTransactionsWithLines,
  upsertTransactions,
} from '@db/queries/transactionQueries';
import {createTransaction} from '@domain/ledger/createTransaction';
import {UndoNotAllowedError} from '@domain/ledger/errors';
import {getHeldQuantities, getHoldingDeltas} from '@domain/ledger/holding';
import {
  getContainerIds,
  type Quantities,
  type TransactionInput,
  type TransactionWithLines,
} from '@domain/ledger/transaction';
import {findUndoBlocker} from '@domain/ledger/undo';
import {assertSavable, parseNote} from '@domain/ledger/validation';
import {getNextTimestamp, toTimestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';
import type {Clock} from '@platform/PlatformServices';

import {ensureCatalogDenominations} from './catalogDenominations';
import {readContainerSummaries} from './containerSummaries';
import {readTransaction} from './readTransaction';
import {readUndoContext} from './undoContext';

/** A recount's returned lines are everything that was recorded at the time of saving. */
async function readReturnedQuantities(
  executor: SqlExecutor,
  input: TransactionInput,
): Promise<Quantities> {
  if (input.type === 'recount' && input.targetContainerId !== null) {
    const holdings = await selectHoldings(executor, input.targetContainerId);
    return getHeldQuantities(holdings, input.currencyCode);
  }
  return input.returnedQuantities;
}

/** Updates the holdings for a transaction that was just saved or just undone. */
async function updateHoldings(executor: SqlExecutor, transaction: TransactionWithLines) {
  if (transaction.type === 'recount' && transaction.targetContainerId !== null) {
    await rebuildHoldings(executor, transaction.targetContainerId, transaction.currencyCode);
    return;
  }
  await applyHoldingChanges(executor, getHoldingDeltas(transaction));
}

export class LedgerService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Idempotent: saving an `input.id` again returns the stored transaction. */
  saveTransaction(input: TransactionInput): Promise<TransactionWithLines> {
    return this.database.write(async executor => {
      const [existing] = await selectTransactionsWithLines(executor, [input.id]);
      if (existing !== undefined) {
        return existing;
      }

      const nowMs = this.clock.getWallTimeMs();
      const containerIds = getContainerIds(input);
      const transaction = createTransaction(
        {
          ...input,
          occurredAt: input.occurredAt ?? toTimestamp(nowMs),
          returnedQuantities: await readReturnedQuantities(executor, input),
        },
        await ensureCatalogDenominations(executor, input.currencyCode),
        getNextTimestamp(nowMs, await selectLatestCreatedAt(executor, containerIds)),
      );
      assertSavable(
        transaction,
        await readContainerSummaries(executor),
        await selectSignedHoldings(executor, containerIds),
      );

      await upsertTransactions(executor, [transaction]);
      await updateHoldings(executor, transaction);
      return transaction;
    });
  }

  undoTransaction(transactionId: string): Promise<void> {
    return this.database.write(async executor => {
      const transaction = await readTransaction(executor, transactionId);
      const blocker = findUndoBlocker(transaction, await readUndoContext(executor, transaction));
      if (blocker !== null) {
        throw new UndoNotAllowedError(transactionId, blocker);
      }

      const nowMs = this.clock.getWallTimeMs();
      const undoneTransaction = {
        ...transaction,
        undone: true,
        undoneAt: toTimestamp(nowMs),
        updatedAt: getNextTimestamp(nowMs, transaction.updatedAt),
      };
      await upsertTransactions(executor, [undoneTransaction]);
      await updateHoldings(executor, undoneTransaction);
    });
  }

  updateNote(transactionId: string, note: string): Promise<void> {
    return this.database.write(async executor => {
      const transaction = await readTransaction(executor, transactionId);
      const updatedAt = getNextTimestamp(this.clock.getWallTimeMs(), transaction.updatedAt);
      await upsertTransactions(executor, [{...transaction, note: parseNote(note), updatedAt}]);
    });
  }
}
