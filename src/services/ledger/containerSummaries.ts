import {selectEarliestCurrencyCodes, selectLiveContainers} from '@db/queries/containerQueries';
import {selectContainerTotals} from '@db/queries/holdingQueries';
import {type ContainerSummary, toContainerIcon} from '@domain/ledger/container';
import {assignUniqueNames} from '@domain/ledger/containerName';
import type {SqlExecutor} from '@platform/DatabaseDriver';

export async function readContainerSummaries(executor: SqlExecutor): Promise<ContainerSummary[]> {
  const containers = assignUniqueNames(await selectLiveContainers(executor));
  const earliestCurrencyCodes = await selectEarliestCurrencyCodes(executor);
  const allTotals = await selectContainerTotals(executor);

  return containers.map(container => {
    const earliestCurrencyCode = earliestCurrencyCodes.get(container.id) ?? null;
    const currencyCode = earliestCurrencyCode ?? container.currencyCode;
    const totals = allTotals.filter(total => total.containerId === container.id);
    return {
      id: container.id,
      name: container.name,
      currencyCode,
      icon: toContainerIcon(container.icon),
      color: container.color,
      goalMinor: container.goalMinor,
      totalMinor: totals.find(total => total.currencyCode === currencyCode)?.totalMinor ?? 0,
      foreignTotals: totals
        .filter(total => total.currencyCode !== currencyCode)
        .map(total => ({currencyCode: total.currencyCode, totalMinor: total.totalMinor})),
      hasTransactions: earliestCurrencyCode !== null,
      hasShortfall: totals.some(total => total.minSignedCount < 0),
    };
  });
}
