import type {Flow} from '../ledger/flow';
import {type Timestamp, toTimestamp} from '../timestamps';

export interface FlowBucket extends Flow {
  startAt: Timestamp;
}

interface IntervalFlow extends FlowBucket {
  bucketStartAt: Timestamp;
}

export interface BalancePoint {
  timestamp: Timestamp;
  balanceMinor: number;
}

export function sumFlows(flows: Flow[]): Flow {
  return {
    inflowMinor: flows.reduce((sum, flow) => sum + flow.inflowMinor, 0),
    outflowMinor: flows.reduce((sum, flow) => sum + flow.outflowMinor, 0),
  };
}

export function groupFlowsByBucket(flows: IntervalFlow[]): FlowBucket[] {
  const bucketStarts = new Set(flows.map(flow => flow.bucketStartAt));
  return [...bucketStarts].map(startAt => ({
    startAt,
    ...sumFlows(flows.filter(flow => flow.bucketStartAt === startAt)),
  }));
}

/**
 * The balance just before each interval, followed by `current`. It is derived backward from
 * `current`, because after a sync conflict the flows do not add up to the holdings.
 */
export function getBalancePoints(flows: FlowBucket[], current: BalancePoint): BalancePoint[] {
  const points = [current];
  let {balanceMinor} = current;
  for (const {startAt, inflowMinor, outflowMinor} of [...flows].reverse()) {
    balanceMinor -= inflowMinor - outflowMinor;
    points.unshift({
      timestamp: toTimestamp(Date.parse(startAt) - 1),
      // A removal can be dated before the addition that supplied its cash.
      balanceMinor: Math.max(balanceMinor, 0),
    });
  }
  return points;
}
