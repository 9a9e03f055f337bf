import { getAgeMs, getTimestamp, type CancelTimer } from '../../platform/clock';
import type { CoreServices } from '../createCoreServices';

/** Like `clock.startTimer`, but while timers are suspended, the first frame after `delayMs` fires it. */
export function startBackgroundTimer(
  { clock, liveData }: CoreServices,
  delayMs: number,
  callback: () => void,
): CancelTimer {
  const startedAt = getTimestamp(clock);
  const cancelClockTimer = clock.startTimer(delayMs, fireTimer);
  const unsubscribe = liveData.onTelemetry(() => {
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
}
