import type {Database} from '@db/Database';
import {selectEarliestOccurredAt, selectFlows} from '@db/queries/insightsQueries';
import {getContainerShares, sumShares} from '@domain/insights/containerShares';
import {getBalancePoints, groupFlowsByBucket} from '@domain/insights/flows';
import type {Insights, InsightsFilter} from '@domain/insights/insights';
import {createTimeline, getIntervalBounds} from '@domain/insights/timeline';
import type {Clock} from '@platform/PlatformServices';

import {readContainerSummaries} from '../ledger/containerSummaries';

export class InsightsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** One read supplies all three charts, so that they agree with each other. */
  getInsights({currencyCode, period}: InsightsFilter): Promise<Insights> {
    return this.database.read(async executor => {
      const containerShares = getContainerShares(
        await readContainerSummaries(executor),
        currencyCode,
      );
      const totalMinor = sumShares(containerShares);

      const now = new Date(this.clock.getWallTimeMs());
      const earliestAt = await selectEarliestOccurredAt(executor, currencyCode);
      const timeline = createTimeline(period, now, earliestAt);
      const flows = await selectFlows(executor, currencyCode, getIntervalBounds(timeline, period));
      const intervalFlows = timeline.intervals.map((interval, index) => ({
        ...interval,
        ...(flows[index] ?? {inflowMinor: 0, outflowMinor: 0}),
      }));

      return {
        currencyCode,
        period,
        startAt: timeline.startAt,
        totalMinor,
        balancePoints: getBalancePoints(intervalFlows, {
          timestamp: now.toISOString(),
          balanceMinor: totalMinor,
        }),
        bucketUnit: timeline.bucketUnit,
        buckets: groupFlowsByBucket(intervalFlows),
        containerShares,
      };
    });
  }
}
