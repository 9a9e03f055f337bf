import { getAgeMs, getTimestamp, type Clock } from '../../platform/clock';
import type { EcuLink } from './link/ecuLink';

/** Like `clock`, but while timers are suspended, the first frame after a timer's delay fires it. */
export function createBackgroundClock(clock: Clock, link: EcuLink): Clock {
  return {
    ...clock,
    startTimer(delayMs, callback) {
      const startedAt = getTimestamp(clock);
      const cancelClockTimer = clock.startTimer(delayMs, fireTimer);
      const unsubscribe = link.onTelemetry(() => {
        if (getAgeMs(clock, startedAt) >= delayMs) fireTimer();
      });

      function cancelTimer() {
        cancelClockTimer();
        unsubscribe();
      }

      function fireTimer() {
        cancelTimer();
        callback();
      }

      return cancelTimer;
    },
  };
}
