import {isRelockRequired} from './relock';

const BACKGROUNDED_AT = {wallTimeMs: 0, monotonicTimeMs: 0};

it.each([
  ['exactly 60 s pass', {wallTimeMs: 60_000, monotonicTimeMs: 60_000}],
  ['the device sleeps for 30 s', {wallTimeMs: 30_000, monotonicTimeMs: 0}],
])('does not relock when %s', (_description, foregroundedAt) => {
  expect(isRelockRequired(BACKGROUNDED_AT, foregroundedAt)).toBe(false);
});

it.each([
  ['more than 60 s pass', {wallTimeMs: 60_001, monotonicTimeMs: 60_001}],
  ['the device sleeps for 61 s', {wallTimeMs: 61_000, monotonicTimeMs: 0}],
  ['the clock is set back to hide 61 s', {wallTimeMs: 1000, monotonicTimeMs: 61_000}],
  ['the wall time decreases', {wallTimeMs: -1, monotonicTimeMs: 1000}],
])('relocks when %s', (_description, foregroundedAt) => {
  expect(isRelockRequired(BACKGROUNDED_AT, foregroundedAt)).toBe(true);
});
