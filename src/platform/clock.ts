import { getElapsedMs, type Timestamp } from '../domain/ecu/timestamp';

export type CancelTimer = () => void;

export interface Clock {
  getMonotonicMs: () => number;
  getWallMs: () => number;
  /** Timers can be suspended in the background, so a deadline is also checked from timestamps. */
  startTimer: (delayMs: number, callback: () => void) => CancelTimer;
}

export function getTimestamp(clock: Clock): Timestamp {
  return { monotonicMs: clock.getMonotonicMs(), wallMs: clock.getWallMs() };
}

export function getAgeMs(clock: Clock, timestamp: Timestamp): number {
  return getElapsedMs(timestamp, getTimestamp(clock));
}

export function getIsoDateTime(clock: Clock): string {
  return new Date(clock.getWallMs()).toISOString();
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(delayMs, endSleep);
    function endSleep() {
      cancelTimer();
      signal?.removeEventListener('abort', endSleep);
      resolve();
    }
    signal?.addEventListener('abort', endSleep);
  });
}

export const TIMED_OUT = Symbol('timedOut');

/** Settles as `promise` does, or resolves to `TIMED_OUT` after `timeoutMs`. */
export function raceTimeout<Value>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Value>,
): Promise<Value | typeof TIMED_OUT> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => resolve(TIMED_OUT));
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
