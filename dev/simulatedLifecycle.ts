import type { AppLifecycle } from '../src/platform/appLifecycle';
import type { Simulator } from './simulator/createSimulator';

/** Extends `lifecycle` so that closing the simulated settings counts as a return to the foreground. */
export function createSimulatedLifecycle(
  lifecycle: AppLifecycle,
  simulator: Simulator,
): AppLifecycle {
  return {
    ...lifecycle,
    onForegroundChange(listener) {
      const unsubscribeLifecycle = lifecycle.onForegroundChange(listener);
      const unsubscribeOverlay = simulator.bluetooth.overlayStore.subscribe((overlay) => {
        if (overlay === null) listener(true);
      });
      return () => {
        unsubscribeLifecycle();
        unsubscribeOverlay();
      };
    },
  };
}
