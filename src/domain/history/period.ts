import {endOfDay} from 'date-fns/endOfDay';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfYear} from 'date-fns/endOfYear';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {subDays} from 'date-fns/subDays';
import {subMonths} from 'date-fns/subMonths';

import type {Timestamp} from '../timestamps';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Local days, both inclusive. Their time of day is ignored. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

export type Period = PeriodPreset | DayRange;

/** Both ends are inclusive. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export function getDayRange(period: Period, today: Date): DayRange {
  switch (period) {
    case 'today':
      return {firstDay: today, lastDay: today};
    case 'yesterday':
      return {firstDay: subDays(today, 1), lastDay: subDays(today, 1)};
    case 'last7Days':
      return {firstDay: subDays(today, 6), lastDay: today};
    case 'thisMonth':
      return {firstDay: startOfMonth(today), lastDay: endOfMonth(today)};
    case 'lastMonth':
      return getDayRange('thisMonth', subMonths(today, 1));
    case 'thisYear':
      return {firstDay: startOfYear(today), lastDay: endOfYear(today)};
    default:
      return period;
  }
}

export function getTimeRange(period: Period, today: Date): TimeRange {
  const {firstDay, lastDay} = getDayRange(period, today);
  return {start: startOfDay(firstDay).toISOString(), end: endOfDay(lastDay).toISOString()};
}
