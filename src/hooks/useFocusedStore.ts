import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import type { ReadonlyStore } from '../store/readonlyStore';
import { useExternalValue } from './useStore';

const skipSubscription = () => noop;

/** Like `useStore`, for a fast-changing store: a screen that another one covers does not render. */
export function useFocusedStore<State, Selection>(
  store: ReadonlyStore<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useExternalValue(subscribe, () => select(store.getState()));
}
