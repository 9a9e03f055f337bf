import { sleep, type Clock } from '../../platform/clock';

/** About one display frame. A timer can take a frame too, so shorter slices would mostly wait. */
const TIME_SLICE_MS = 16;

/** Returns a function that yields to the event loop if the current time slice has ended. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs < TIME_SLICE_MS) return;
    await sleep(clock, 0);
    sliceStartMs = clock.getMonotonicMs();
  };
}
