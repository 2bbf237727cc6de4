import {selectAllDenominations, upsertDenominations} from '@db/queries/denominationQueries';
import type {Denomination} from '@domain/ledger/denomination';
import {getLaterVersion} from '@domain/sync/merge';
import {planMerge} from '@domain/sync/planMerge';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {applyMergePlan} from './applyMergePlan';

/** Resolves with the number of denominations that changed. */
export async function mergeDenominations(
  executor: SqlExecutor,
  remoteDenominations: Denomination[],
): Promise<number> {
  const localDenominations = await selectAllDenominations(executor);
  const plan = planMerge(localDenominations, remoteDenominations, getLaterVersion);
  await applyMergePlan(executor, 'denomination', plan, upsertDenominations);
  return plan.changes.length;
}
