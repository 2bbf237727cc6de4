import {selectAllContainers} from '@db/queries/containerQueries';
import {selectAllDenominations} from '@db/queries/denominationQueries';
import {selectSignedHoldings} from '@db/queries/holdingQueries';
import {selectAllTransactionIds, selectTransactionsWithLines} from '@db/queries/transactionQueries';

/** Everything that two synced devices must agree on. */
export function readLedger({database}) {
  return database.read(async executor => {
    const containers = await selectAllContainers(executor);
    const containerIds = containers.map(({id}) => id);
    const transactionIds = await selectAllTransactionIds(executor);
    return {
      containers,
      denominations: await selectAllDenominations(executor),
      transactions: await selectTransactionsWithLines(executor, transactionIds),
      holdings: await selectSignedHoldings(executor, containerIds),
    };
  });
}
