import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

/** The longest time between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;
/** Under half the distance between two adjacent controls. */
const SAME_POSITION_DISTANCE = 20;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Holds the latest guarded tap for `DOUBLE_TAP_INTERVAL_MS`. */
const createTapStore = () => createStore<Tap | null>(() => null);

const TapStoreContext = createContext(createTapStore());

const isDoubleTap = (first: Tap, second: Tap) =>
  second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS &&
  Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y)) < SAME_POSITION_DISTANCE;

/**
 * Returns a function that is false for the second tap of a double tap. It compares event times,
 * because a tap that waited for a long render is delivered after the overlay's timer.
 */
export function useTapFilter() {
  const store = use(TapStoreContext);
  return useCallback(
    (event: GestureResponderEvent | undefined, isRepeatable = false): boolean => {
      // A keyboard or a screen reader activates a control without a position.
      if (!event?.nativeEvent.pageY) return true;
      const tap = {
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
        timeMs: event.timeStamp,
      };
      const previousTap = store.getState();
      if (previousTap && isDoubleTap(previousTap, tap)) return false;
      if (!isRepeatable) store.setState(tap, true);
      return true;
    },
    [store],
  );
}

/** True while a tap could be the second of a double tap. For a `Modal`, which is above the overlay. */
export function useIsDoubleTapPossible(): boolean {
  return useStore(use(TapStoreContext), (tap) => tap !== null);
}

/** Takes the second tap in place of what appears there, text fields and gesture surfaces too. */
export function TapOverlay() {
  const store = use(TapStoreContext);
  const tap = useStore(store);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => store.setState(null, true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [store, tap]);

  return (
    tap && (
      <View
        testID="tap-overlay"
        collapsable={false}
        style={[styles.overlay, { left: tap.x, top: tap.y }]}
      />
    )
  );
}

/** Makes a double tap anywhere in `children` do what one tap does. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [store] = useState(createTapStore);
  return (
    <TapStoreContext value={store}>
      <View style={styles.container}>
        {children}
        <TapOverlay />
      </View>
    </TapStoreContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    margin: -SAME_POSITION_DISTANCE,
    width: 2 * SAME_POSITION_DISTANCE,
    height: 2 * SAME_POSITION_DISTANCE,
    // On Android, gesture-handler passes a touch through a view that has no background.
    backgroundColor: '#00000001',
  },
});
