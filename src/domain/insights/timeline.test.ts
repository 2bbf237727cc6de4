/** @jest-environment ./test/TimeZoneEnvironment.js */
import {createTimeline} from './timeline';

const NOW = new Date('2027-01-08T09:41:00.000Z');

function getBucketStarts({intervals}) {
  return [...new Set(intervals.map(interval => interval.bucketStartAt))];
}

it.each([
  {period: 'month', bucketUnit: 'day', startDate: '2026-12-10', bucketCount: 30},
  {period: 'sixMonths', bucketUnit: 'month', startDate: '2026-08-01', bucketCount: 6},
  {period: 'year', bucketUnit: 'month', startDate: '2026-02-01', bucketCount: 12},
])('divides $period into $bucketCount buckets from $startDate', expected => {
  const timeline = createTimeline(expected.period, NOW, null);

  expect(timeline.bucketUnit).toBe(expected.bucketUnit);
  expect(timeline.startAt).toBe(`${expected.startDate}T00:00:00.000Z`);
  expect(getBucketStarts(timeline)).toHaveLength(expected.bucketCount);
});

it('has six monthly buckets on the 31st of a month', () => {
  const timeline = createTimeline('sixMonths', new Date('2027-07-31T23:59:59.999Z'), null);

  expect(getBucketStarts(timeline)).toHaveLength(6);
});

it.each([
  {earliestAt: null, bucketUnit: 'day', bucketCount: 7},
  {earliestAt: '2030-01-01T00:00:00.000Z', bucketUnit: 'day', bucketCount: 7},
  {earliestAt: '2026-12-10T23:00:00.000Z', bucketUnit: 'day', bucketCount: 30},
  {earliestAt: '2026-12-09T23:00:00.000Z', bucketUnit: 'month', bucketCount: 2},
  {earliestAt: '2026-01-31T12:00:00.000Z', bucketUnit: 'quarter', bucketCount: 5},
  {earliestAt: '2017-01-08T12:00:00.000Z', bucketUnit: 'year', bucketCount: 11},
  {earliestAt: '1970-01-01T00:00:00.000Z', bucketUnit: 'year', bucketCount: 30},
])('divides all time since $earliestAt into $bucketCount $bucketUnit buckets', expected => {
  const timeline = createTimeline('all', NOW, expected.earliestAt);

  expect(timeline.bucketUnit).toBe(expected.bucketUnit);
  expect(getBucketStarts(timeline)).toHaveLength(expected.bucketCount);
});

it('ends with the interval that contains the current time', () => {
  const {intervals} = createTimeline('sixMonths', NOW, null);

  expect(intervals.at(-1).startAt).toBe('2027-01-08T00:00:00.000Z');
});

it('starts a month at local midnight', () => {
  setTimeZone('Asia/Kathmandu');

  expect(createTimeline('sixMonths', NOW, null).startAt).toBe('2026-07-31T18:15:00.000Z');
});

it('gives 25 hours to the day on which daylight saving ends', () => {
  setTimeZone('America/New_York');

  const timeline = createTimeline('month', new Date('2026-11-02T12:00:00.000Z'), null);

  expect(getBucketStarts(timeline).slice(-2)).toEqual([
    '2026-11-01T04:00:00.000Z',
    '2026-11-02T05:00:00.000Z',
  ]);
});

it('returns to midnight after a month whose first midnight daylight saving skips', () => {
  setTimeZone('America/Asuncion');

  const {intervals} = createTimeline('sixMonths', new Date('2023-10-09T12:00:00.000Z'), null);

  expect(intervals.slice(-2).map(interval => interval.startAt)).toEqual([
    '2023-10-01T04:00:00.000Z',
    '2023-10-08T03:00:00.000Z',
  ]);
});

it('includes the current quarter after a quarter whose first midnight daylight saving skips', () => {
  setTimeZone('America/Asuncion');

  const timeline = createTimeline(
    'all',
    new Date('2024-02-01T12:00:00.000Z'),
    '2022-02-01T12:00:00.000Z',
  );

  expect(getBucketStarts(timeline).at(-1)).toBe('2024-01-01T03:00:00.000Z');
});
