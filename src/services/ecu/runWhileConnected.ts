import type { ConnectedController } from './connectionStore';
import type { Unsubscribe } from '../../utils/emitter';
import type { ConnectionManager } from './connectionManager';

/** Calls `startTask` for each new connection, and the function that it returns when that one ends. */
export function runWhileConnected(
  connection: ConnectionManager,
  startTask: (controller: ConnectedController) => (() => void) | undefined,
): Unsubscribe {
  let stopTask: (() => void) | undefined;
  const unsubscribe = connection.store.subscribe(({ controller }, previousState) => {
    if (controller?.connectionNumber === previousState.controller?.connectionNumber) return;
    stopTask?.();
    stopTask = controller ? startTask(controller) : undefined;
  });
  return () => {
    unsubscribe();
    stopTask?.();
  };
}
