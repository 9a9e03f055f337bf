import { STALE_AGE_MS } from '../../domain/ecu/telemetry';
import { waitForState } from '../../store/waitForState';
import type { EcuServices } from '../ecu/createEcuServices';

/** Reconnects if needed and waits for the first frame. The guards then report any failure. */
export async function restoreConnection(services: EcuServices): Promise<void> {
  const { connection, liveData, clock } = services;
  connection.reconnect();
  await waitForState(connection.store, ({ attemptNumber }) => attemptNumber === 0);
  if (!connection.store.getState().controller) return;

  const frameTimeout = new AbortController();
  const cancelTimer = clock.startTimer(STALE_AGE_MS, () => frameTimeout.abort());
  await waitForState(liveData.store, ({ isStale }) => !isStale, frameTimeout.signal);
  cancelTimer();
}
