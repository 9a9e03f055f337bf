import identity from 'lodash/identity';
import { useCallback, useSyncExternalStore } from 'react';
import { deferInBackground } from '../platform/appLifecycle';
import type { ReadonlyStore } from '../store/readonlyStore';
import type { Unsubscribe } from '../utils/emitter';
import { useServices } from './useServices';

/**
 * Like `useSyncExternalStore`, but a change in the background renders only on return. Android
 * queues the renders of a paused activity, and would mount a whole ride's in one frame.
 */
export function useExternalValue<Value>(
  subscribe: (listener: () => void) => Unsubscribe,
  getValue: () => Value,
): Value {
  const { lifecycle } = useServices();
  const subscribeInForeground = useCallback(
    (listener: () => void) => {
      const notification = deferInBackground(lifecycle, listener);
      const unsubscribe = subscribe(notification.run);
      return () => {
        unsubscribe();
        notification.cancel();
      };
    },
    [lifecycle, subscribe],
  );
  return useSyncExternalStore(subscribeInForeground, getValue);
}

/** `select` must return a primitive or a stable reference; only a change of that renders. */
export function useStore<State, Selection = State>(
  store: ReadonlyStore<State>,
  select: (state: State) => Selection = identity,
): Selection {
  return useExternalValue(store.subscribe, () => select(store.getState()));
}
