import type {Timestamp} from '../timestamps';
import type {ContainerShare} from './containerShares';
import type {BalancePoint, FlowBucket} from './flows';
import type {BucketUnit, InsightsPeriod} from './timeline';

export interface InsightsFilter {
  currencyCode: string;
  period: InsightsPeriod;
}

export interface Insights extends InsightsFilter {
  startAt: Timestamp;
  /** The currency's combined total. */
  totalMinor: number;
  /** From the opening balance of the period to `totalMinor`. */
  balancePoints: BalancePoint[];
  bucketUnit: BucketUnit;
  buckets: FlowBucket[];
  containerShares: ContainerShare[];
}
