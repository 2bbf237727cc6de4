import {upsertTransactions} from '@db/queries/transactionQueries';
import {rebuildAllHoldings} from '@db/queries/holdingQueries';
import {createTransaction} from '@domain/ledger/createTransaction';
import {toTimestamp} from '@domain/timestamps';
import {ensureCatalogDenominations} from '@services/ledger/catalogDenominations';

import {buildAddition, USD_1_BILL} from './builders';
import {createLedgerFixture} from './ledgerFixture';

export function buildHistoryFilter(overrides = {}) {
  return {containerId: null, type: null, timeRange: null, search: null, ...overrides};
}

/** "Safe" with additions of $1, noted "Sale 1" onwards. Every three share one `occurredAt`. */
export async function createLongHistoryFixture(transactionCount: number) {
  const fixture = await createLedgerFixture();
  const startTimeMs = Date.parse('2026-01-01T00:00:00.000Z');
  await fixture.database.write(async executor => {
    const denominations = await ensureCatalogDenominations(executor, 'USD');
    const transactions = Array.from({length: transactionCount}, (_, index) => {
      const occurredAt = toTimestamp(startTimeMs + Math.floor(index / 3) * 3_600_000);
      const fields = {occurredAt, note: `Sale ${index + 1}`};
      const input = buildAddition(fixture.container, {[USD_1_BILL.id]: 1}, fields);
      return createTransaction(input, denominations, occurredAt);
    });
    await upsertTransactions(executor, transactions);
    await rebuildAllHoldings(executor);
  });
  return fixture;
}
