import { createStore } from 'zustand/vanilla';

export type ScrubberStore = ReturnType<typeof createScrubberStore>;

/** Holds the scrubber's position as a fraction of the ride, from 0 to 1. */
export const createScrubberStore = (initialFraction: number) => createStore(() => initialFraction);
