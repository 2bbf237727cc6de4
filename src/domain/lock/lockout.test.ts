import {getLockoutDurationMs} from './lockout';

it.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [9, 480],
  [10, 900],
  [2000, 900],
])('locks out after %i failed attempts for %i seconds', (failedPinAttempts, expectedSeconds) => {
  expect(getLockoutDurationMs(failedPinAttempts)).toBe(expectedSeconds * 1000);
});
