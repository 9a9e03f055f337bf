import type { Clock } from '../../platform/clock';
import type { OperationLock } from '../guards/operationLock';
import type { TelemetryStatus } from './connectionStore';
import type { EcuLink } from './link/ecuLink';

const CHECK_INTERVAL_MS = 500;
const MISSING_TIMEOUT_MS = 3000;
/** Leaves time for several attempts before a recording counts the link as lost. */
const RECONNECT_TIMEOUT_MS = 10_000;

interface WatchdogDependencies {
  link: EcuLink;
  clock: Clock;
  operationLock: OperationLock;
}

interface WatchdogListener {
  onStatus: (status: TelemetryStatus) => void;
  onTimeout: () => void;
}

/**
 * Detects that telemetry has stopped, whether the controller still replies or the link was lost
 * without an event. Runs until `signal` is aborted. It counts checks, not elapsed time, because
 * after a suspension its timer can fire before the frames that arrived meanwhile are delivered.
 */
export function startTelemetryWatchdog(
  { link, clock, operationLock }: WatchdogDependencies,
  signal: AbortSignal,
  { onStatus, onTimeout }: WatchdogListener,
): void {
  let idleMs = 0;
  let wasLinkActive = false;
  let cancelTimer = clock.startTimer(CHECK_INTERVAL_MS, checkLink);

  function checkLink() {
    // A transfer can fill a slow link, and a controller may pause its stream to write firmware.
    const isIdle = !wasLinkActive && operationLock.store.getState() !== 'firmwareUpdate';
    if (isIdle) idleMs += CHECK_INTERVAL_MS;
    wasLinkActive = false;
    cancelTimer = clock.startTimer(CHECK_INTERVAL_MS, checkLink);
    if (idleMs >= RECONNECT_TIMEOUT_MS) onTimeout();
    else if (idleMs >= MISSING_TIMEOUT_MS) onStatus('missing');
  }

  const unsubscribers = [
    link.onTransferProgress(() => (wasLinkActive = true)),
    link.onTelemetry(() => {
      idleMs = 0;
      onStatus('received');
    }),
  ];
  signal.addEventListener('abort', () => {
    cancelTimer();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
}
