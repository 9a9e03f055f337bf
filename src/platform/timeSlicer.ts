import { sleep, type Clock } from './clock';

/** Two display frames. A timer can take one, so shorter slices would mostly wait. */
const TIME_SLICE_MS = 32;

/** Returns a function that yields to the event loop once `sliceMs` have passed since its last yield. */
export function createTimeSlicer(clock: Clock): (sliceMs?: number) => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async (sliceMs = TIME_SLICE_MS) => {
    if (clock.getMonotonicMs() - sliceStartMs < sliceMs) return;
    await sleep(clock, 0);
    sliceStartMs = clock.getMonotonicMs();
  };
}
