import { getAgeMs, getTimestamp, sleep } from '../../platform/clock';
import type { ConnectedController } from '../ecu/connectionStore';
import type { EcuServices } from '../ecu/createEcuServices';

/** A phone does not always report the disconnect of a reboot, and the link watchdog is paused. */
const FRAME_TIMEOUT_MS = 10_000;
const CHECK_INTERVAL_MS = 100;

/** Resolves to the controller on its next connection; to null on timeout, abort or a change of device. */
export async function waitForReboot(
  { link, connection, clock }: EcuServices,
  previous: ConnectedController,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<ConnectedController | null> {
  const startedAt = getTimestamp(clock);
  let lastFrameAt = startedAt;
  const unsubscribe = link.onTelemetry(() => (lastFrameAt = getTimestamp(clock)));

  try {
    while (!signal.aborted) {
      const { controller, deviceId, failureCode } = connection.store.getState();
      const isSameConnection = controller?.connectionNumber === previous.connectionNumber;
      if (controller?.deviceId === previous.deviceId && !isSameConnection) return controller;
      if (deviceId !== previous.deviceId || getAgeMs(clock, startedAt) >= timeoutMs) break;

      if (isSameConnection && getAgeMs(clock, lastFrameAt) >= FRAME_TIMEOUT_MS) link.reportDrop();
      // The connection manager's own attempts end before `timeoutMs`.
      if (failureCode === 'connectionFailed') connection.reconnect();
      await sleep(clock, CHECK_INTERVAL_MS, signal);
    }
    return null;
  } finally {
    unsubscribe();
  }
}
