import type { Timestamp } from '../../domain/ecu/timestamp';
import { getAgeMs, getTimestamp } from '../../platform/clock';
import type { CoreServices } from '../createCoreServices';
import type { Recorder } from '../recording/recorder';

/** Limits the alerts of a link that keeps dropping. A lasting loss stops the recording, which sounds. */
const MIN_INTERVAL_MS = 60_000;

/** Sounds when a recording stops receiving or storing samples. A drop needs no timer to sound. */
export function startDataLossAlert(
  { alerts, clock, connection, onDispose }: CoreServices,
  recorder: Recorder,
): void {
  let wasLosingData = false;
  let lastAlert: { sessionId: string | null; soundedAt: Timestamp } | undefined;

  function checkForLoss() {
    const { status, sessionId, hasSaveFailed } = recorder.store.getState();
    const { controller, telemetryStatus } = connection.store.getState();
    const isLosingData =
      status === 'recording' && (!controller || telemetryStatus === 'missing' || hasSaveFailed);
    const hasLossBegun = isLosingData && !wasLosingData;
    wasLosingData = isLosingData;
    if (!hasLossBegun) return;

    const isRepeat =
      lastAlert?.sessionId === sessionId && getAgeMs(clock, lastAlert.soundedAt) < MIN_INTERVAL_MS;
    if (isRepeat) return;
    lastAlert = { sessionId, soundedAt: getTimestamp(clock) };
    alerts.sound('dataLost');
  }

  onDispose(connection.store.subscribe(checkForLoss));
  onDispose(recorder.store.subscribe(checkForLoss));
}
