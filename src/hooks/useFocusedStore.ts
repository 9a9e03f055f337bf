import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../store/readonlyStore';
import { useServices } from './useServices';

const skipSubscription = () => noop;

/** A ride is recorded for hours behind a locked screen, where a render only drains the battery. */
function useIsInView(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}

/**
 * Subscribes to a fast-changing store only while the screen is in view. `select` must return a
 * primitive or a stable reference; the component re-renders only when that changes.
 */
export function useFocusedStore<State, Selection>(
  store: ReadonlyStore<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useIsInView() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
