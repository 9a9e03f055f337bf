import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import type { Clock } from '../../src/platform/clock';

const START_WALL_MS = new Date(2027, 0, 7, 14, 32).getTime();

interface Timer {
  dueMs: number;
  callback: () => void;
  isAppTimer: boolean;
}

export type VirtualTime = ReturnType<typeof createVirtualTime>;

/** One timeline with two clocks: the phone's, which can be suspended or set, and the controller's. */
export function createVirtualTime() {
  const timers = new Set<Timer>();
  let nowMs = 0;
  let wallOffsetMs = START_WALL_MS;
  let sleptMs = 0;
  let areAppTimersFrozen = false;

  const createTimerStarter = (isAppTimer: boolean) => (delayMs: number, callback: () => void) => {
    const timer = { dueMs: nowMs + Math.max(0, delayMs), callback, isAppTimer };
    timers.add(timer);
    return () => void timers.delete(timer);
  };

  const appClock: Clock = {
    getMonotonicMs: () => nowMs - sleptMs,
    getWallMs: () => Math.round(nowMs + wallOffsetMs),
    startTimer: createTimerStarter(true),
  };
  const controllerClock: Clock = {
    getMonotonicMs: () => nowMs,
    getWallMs: () => nowMs + START_WALL_MS,
    startTimer: createTimerStarter(false),
  };

  /** Runs the earliest timer that is due by `limitMs`. If there is none, advances to `limitMs`. */
  async function runNextTimer(limitMs: number, isPhoneAsleep = false) {
    let next: Timer | undefined;
    for (const timer of timers) {
      const isSuspended = timer.isAppTimer && (areAppTimersFrozen || isPhoneAsleep);
      if (isSuspended || timer.dueMs > limitMs) continue;
      if (!next || timer.dueMs < next.dueMs) next = timer;
    }
    const targetMs = Math.max(nowMs, next?.dueMs ?? limitMs);
    if (isPhoneAsleep) sleptMs += targetMs - nowMs;
    nowMs = targetMs;
    if (!next) return false;
    timers.delete(next);
    next.callback();
    await flushMicrotasks();
    return true;
  }

  async function advance(durationMs: number, isPhoneAsleep = false) {
    const endMs = nowMs + durationMs;
    await flushMicrotasks();
    while (await runNextTimer(endMs, isPhoneAsleep));
  }

  async function advanceUntil(isDone: () => boolean, timeoutMs = 120_000) {
    const deadlineMs = nowMs + timeoutMs;
    await flushMicrotasks();
    while (!isDone()) {
      if (!(await runNextTimer(deadlineMs))) {
        throw new Error(`condition is false after ${timeoutMs} virtual ms: ${isDone.toString()}`);
      }
    }
  }

  return {
    appClock,
    controllerClock,
    advance: (durationMs: number) => advance(durationMs),
    /** Advances with the phone's timers and monotonic clock stopped. */
    advanceAsleep: (durationMs: number) => advance(durationMs, true),
    advanceUntil,
    /** Advances until `promise` settles, and settles as it does. */
    async waitFor<Value>(promise: Promise<Value>, timeoutMs?: number): Promise<Value> {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await advanceUntil(() => isSettled, timeoutMs);
      return promise;
    },
    setAppTimersFrozen(areFrozen: boolean) {
      areAppTimersFrozen = areFrozen;
    },
    shiftWallClock(offsetMs: number) {
      wallOffsetMs += offsetMs;
    },
    getAppTimerCount: () => [...timers].filter((timer) => timer.isAppTimer).length,
  };
}
