import type { CancelTimer, Clock } from '../../../platform/clock';

/** Long enough for the cells in view to be painted first. */
const FIRST_UPDATE_DELAY_MS = 50;
const UPDATE_INTERVAL_MS = 16;

/** Returns the function that cancels `update`. */
export type EnqueueUpdate = (update: () => void) => () => void;

/**
 * Runs updates one at a time, from one timer. With a timer for each, all that fall due during a
 * long render would be batched into another long render.
 */
export function createUpdateQueue(clock: Clock): EnqueueUpdate {
  const updates = new Set<() => void>();
  let cancelTimer: CancelTimer | undefined;

  function runNextUpdate() {
    const [update] = updates;
    if (!update) return;
    updates.delete(update);
    if (updates.size > 0) cancelTimer = clock.startTimer(UPDATE_INTERVAL_MS, runNextUpdate);
    update();
  }

  return (update) => {
    updates.add(update);
    cancelTimer?.();
    cancelTimer = clock.startTimer(FIRST_UPDATE_DELAY_MS, runNextUpdate);
    return () => {
      updates.delete(update);
      if (updates.size === 0) cancelTimer?.();
    };
  };
}
