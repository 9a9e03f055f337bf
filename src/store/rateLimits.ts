import memoize from 'lodash/memoize';
import { createEmitter } from '../utils/emitter';
import type { ReadonlyStore } from './readonlyStore';

/** No multiple of a usual telemetry period, so that the render falls between two frames. */
const SLOW_RATE_DELAY_MS = 175;

/** Returns the function that takes each change, and decides when to call `notify`. */
type Scheduler = (notify: () => void) => () => void;

export type RateLimit = <State>(store: ReadonlyStore<State>) => ReadonlyStore<State>;

/** A store has one view per limit, so that all its subscribers render in one commit. */
function createRateLimit(createScheduler: Scheduler): RateLimit {
  const getView = memoize(<State>(store: ReadonlyStore<State>): ReadonlyStore<State> => {
    const changes = createEmitter<[state: State, previousState: State]>();
    let notifiedState = store.getState();
    const handleChange = createScheduler(() => {
      const previousState = notifiedState;
      notifiedState = store.getState();
      changes.emit([notifiedState, previousState]);
    });
    store.subscribe(() => {
      if (changes.getListenerCount() > 0) handleChange();
    });
    return {
      ...store,
      subscribe: (listener) => changes.subscribe((states) => listener(...states)),
    };
  });
  getView.cache = new WeakMap();
  return getView;
}

/**
 * Notifies of a change at once, and then at most once per display frame. Unlike a fixed interval,
 * that slows down with the device, so renders never outrun the screen.
 */
export const limitToFrameRate = createRateLimit((notify) => {
  let isFramePending = false;
  let hasUnreportedChange = false;
  return function handleChange() {
    hasUnreportedChange = isFramePending;
    if (isFramePending) return;
    isFramePending = true;
    requestAnimationFrame(() => {
      isFramePending = false;
      if (hasUnreportedChange) handleChange();
    });
    notify();
  };
});

/** Notifies about five times a second. For values whose renders should not delay the main readouts. */
export const limitToSlowRate = createRateLimit((notify) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      notify();
    }, SLOW_RATE_DELAY_MS);
  };
});
