import { getAgeMs, getTimestamp, sleep } from '../../platform/clock';
import type { ConnectedController } from '../ecu/connectionStore';
import type { EcuServices } from '../ecu/createEcuServices';

const REBOOT_TIMEOUT_MS = 60_000;
/** A phone does not always report the disconnect of a reboot, and the link watchdog is paused. */
const FRAME_TIMEOUT_MS = 10_000;
const CHECK_INTERVAL_MS = 100;

/** Resolves to the controller on its next connection, or to null on timeout or abort. */
export async function waitForReboot(
  { link, connection, clock }: EcuServices,
  previous: ConnectedController,
  signal: AbortSignal,
): Promise<ConnectedController | null> {
  const startedAt = getTimestamp(clock);
  let lastFrameAt = startedAt;
  const unsubscribe = link.onTelemetry(() => (lastFrameAt = getTimestamp(clock)));

  try {
    while (!signal.aborted) {
      const { controller, failureCode } = connection.store.getState();
      const isSameConnection = controller?.connectionNumber === previous.connectionNumber;
      if (controller?.deviceId === previous.deviceId && !isSameConnection) return controller;
      if (getAgeMs(clock, startedAt) >= REBOOT_TIMEOUT_MS) break;

      if (isSameConnection && getAgeMs(clock, lastFrameAt) >= FRAME_TIMEOUT_MS) link.reportDrop();
      // The connection manager's own attempts end before `REBOOT_TIMEOUT_MS`.
      if (failureCode === 'connectionFailed') connection.reconnect();
      await sleep(clock, CHECK_INTERVAL_MS, signal);
    }
    return null;
  } finally {
    unsubscribe();
  }
}
