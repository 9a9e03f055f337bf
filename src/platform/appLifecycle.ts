import type { Subscribe, Unsubscribe } from '../utils/emitter';

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Emits the new value of `isForeground`. */
  onForegroundChange: Subscribe<boolean>;
}

/** `run` calls `callback`, except that all calls in the background become one, on return. */
export function deferInBackground(lifecycle: AppLifecycle, callback: () => void) {
  let unsubscribe: Unsubscribe | undefined;

  function cancel() {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function run() {
    if (lifecycle.isForeground()) {
      cancel();
      callback();
    } else {
      unsubscribe ??= lifecycle.onForegroundChange(run);
    }
  }

  return { run, cancel };
}
