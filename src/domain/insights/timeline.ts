import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addQuarters} from 'date-fns/addQuarters';
import {addYears} from 'date-fns/addYears';
import {clamp} from 'date-fns/clamp';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {differenceInCalendarQuarters} from 'date-fns/differenceInCalendarQuarters';
import {differenceInCalendarYears} from 'date-fns/differenceInCalendarYears';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {subDays} from 'date-fns/subDays';
import {subMonths} from 'date-fns/subMonths';
import {subYears} from 'date-fns/subYears';

import type {Timestamp} from '../timestamps';

export const INSIGHTS_PERIODS = ['month', 'sixMonths', 'year', 'all'] as const;

export type InsightsPeriod = (typeof INSIGHTS_PERIODS)[number];
export type BucketUnit = 'day' | 'month' | 'quarter' | 'year';

const MIN_DAY_COUNT = 7;
const MAX_BUCKET_COUNTS = {day: 30, month: 12, quarter: 12, year: 30};

const CALENDAR_FUNCTIONS = {
  day: {add: addDays, getDifference: differenceInCalendarDays, getStart: startOfDay},
  month: {add: addMonths, getDifference: differenceInCalendarMonths, getStart: startOfMonth},
  quarter: {
    add: addQuarters,
    getDifference: differenceInCalendarQuarters,
    getStart: startOfQuarter,
  },
  year: {add: addYears, getDifference: differenceInCalendarYears, getStart: startOfYear},
};

/** A bucket is one pair of bars. Each of its intervals is one segment of the balance line. */
interface Timeline {
  startAt: Timestamp;
  bucketUnit: BucketUnit;
  intervals: {bucketStartAt: Timestamp; startAt: Timestamp}[];
}

function getPeriodStart(period: InsightsPeriod, now: Date, earliestAt: Timestamp | null): Date {
  switch (period) {
    case 'month':
      return subDays(now, MAX_BUCKET_COUNTS.day - 1);
    case 'sixMonths':
      return subMonths(now, 5);
    case 'year':
      return subMonths(now, 11);
    case 'all':
      return clamp(earliestAt ?? now, {
        start: subYears(now, MAX_BUCKET_COUNTS.year - 1),
        end: subDays(now, MIN_DAY_COUNT - 1),
      });
  }
}

function getBucketUnit(start: Date, now: Date): BucketUnit {
  if (differenceInCalendarDays(now, start) < MAX_BUCKET_COUNTS.day) {
    return 'day';
  }
  if (differenceInCalendarMonths(now, start) < MAX_BUCKET_COUNTS.month) {
    return 'month';
  }
  return differenceInCalendarQuarters(now, start) < MAX_BUCKET_COUNTS.quarter ? 'quarter' : 'year';
}

function splitBucket(bucketStart: Date, bucketUnit: BucketUnit): Date[] {
  switch (bucketUnit) {
    case 'day':
      return [bucketStart];
    case 'month':
      return [0, 7, 14, 21].map(dayCount => addDays(bucketStart, dayCount));
    case 'quarter':
      return [0, 1, 2].map(monthCount => addMonths(bucketStart, monthCount));
    case 'year':
      return [0, 3, 6, 9].map(monthCount => addMonths(bucketStart, monthCount));
  }
}

/**
 * Divides the period that ends at `now` along the local calendar. `earliestAt` is the time of the
 * earliest transaction, where the period `all` starts.
 */
export function createTimeline(
  period: InsightsPeriod,
  now: Date,
  earliestAt: Timestamp | null,
): Timeline {
  const start = getPeriodStart(period, now, earliestAt);
  const bucketUnit = getBucketUnit(start, now);
  const {add, getDifference, getStart} = CALENDAR_FUNCTIONS[bucketUnit];
  const bucketStarts = Array.from({length: getDifference(now, start) + 1}, (_, index) =>
    getStart(add(start, index)),
  );
  const intervals = bucketStarts.flatMap(bucketStart =>
    splitBucket(bucketStart, bucketUnit)
      // Where daylight saving skips midnight, date arithmetic carries 01:00 into later dates.
      .map(date => startOfDay(date))
      .filter(date => date <= now)
      .map(date => ({bucketStartAt: bucketStart.toISOString(), startAt: date.toISOString()})),
  );
  return {startAt: getStart(start).toISOString(), bucketUnit, intervals};
}

/** Includes `startAt` and excludes `endAt`. Null leaves that side unbounded. */
export interface IntervalBounds {
  startAt: Timestamp | null;
  endAt: Timestamp | null;
}

/**
 * One range per interval. The last has no end, because a future-dated transaction is already part
 * of the total. For the period `all`, the first has no start.
 */
export function getIntervalBounds({intervals}: Timeline, period: InsightsPeriod): IntervalBounds[] {
  return intervals.map(({startAt}, index) => ({
    startAt: period === 'all' && index === 0 ? null : startAt,
    endAt: intervals[index + 1]?.startAt ?? null,
  }));
}
