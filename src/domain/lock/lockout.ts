import type {Settings} from '../settings';
import {toTimestamp} from '../timestamps';

const LOCKOUT_THRESHOLD = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

type LockoutState = Pick<Settings, 'failedPinAttempts' | 'lockoutUntil'>;

export const INITIAL_LOCKOUT_STATE: LockoutState = {failedPinAttempts: 0, lockoutUntil: null};

export function getLockoutDurationMs(failedPinAttempts: number): number {
  if (failedPinAttempts < LOCKOUT_THRESHOLD) {
    return 0;
  }
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (failedPinAttempts - LOCKOUT_THRESHOLD), MAX_LOCKOUT_MS);
}

/** The state in which the lockout for `failedPinAttempts`, if any, starts at `nowMs`. */
export function createLockoutState(failedPinAttempts: number, nowMs: number): LockoutState {
  const durationMs = getLockoutDurationMs(failedPinAttempts);
  return {failedPinAttempts, lockoutUntil: durationMs > 0 ? toTimestamp(nowMs + durationMs) : null};
}

export function getRemainingLockoutMs({lockoutUntil}: LockoutState, nowMs: number): number {
  return lockoutUntil === null ? 0 : Math.max(Date.parse(lockoutUntil) - nowMs, 0);
}
