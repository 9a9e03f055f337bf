import type { StoreApi } from 'zustand/vanilla';

/** A store as seen by everything but the one service that writes it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
