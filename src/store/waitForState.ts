import type { ReadonlyStore } from './readonlyStore';

/** Resolves once the state of `store` satisfies `predicate`, or when `signal` is aborted. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  predicate: (state: State) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  if (predicate(store.getState()) || signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) endWait();
    });
    function endWait() {
      unsubscribe();
      signal?.removeEventListener('abort', endWait);
      resolve();
    }
    signal?.addEventListener('abort', endWait);
  });
}
