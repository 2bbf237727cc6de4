import {selectDenominations, upsertDenominations} from '@db/queries/denominationQueries';
import {type Denomination, getMissingCatalogDenominations} from '@domain/ledger/denomination';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** Inserts the currency's missing catalog rows, and returns all of its rows. */
export async function ensureCatalogDenominations(
  executor: SqlExecutor,
  currencyCode: string,
): Promise<Denomination[]> {
  const stored = await selectDenominations(executor, currencyCode);
  const missing = getMissingCatalogDenominations(currencyCode, stored);
  await upsertDenominations(executor, missing);
  return [...stored, ...missing];
}
