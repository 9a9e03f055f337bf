import type { ControllerInfo } from '../../domain/ecu/device';
import { sleep } from '../../platform/clock';
import type { ConnectOptions } from '../../platform/ecuTransport';
import { TransportError } from '../../platform/transportError';
import type { ServiceContext } from '../serviceContext';
import type { EcuLink } from './link/ecuLink';

/** Short enough for an attempt to end before the next one is due. */
const FIRST_FRAME_TIMEOUT_MS = 2000;

interface AttemptDependencies extends ServiceContext {
  link: EcuLink;
}

interface AttemptOptions extends ConnectOptions {
  isTelemetryRequired: boolean;
}

/** Resolves to false on a timeout, or when `signal` is aborted. */
function waitForTelemetry({ link, clock }: AttemptDependencies, signal: AbortSignal) {
  const wait = new AbortController();
  const endWait = () => wait.abort();
  const unsubscribe = link.onTelemetry(endWait);
  signal.addEventListener('abort', endWait);
  return sleep(clock, FIRST_FRAME_TIMEOUT_MS, wait.signal).then(() => {
    unsubscribe();
    signal.removeEventListener('abort', endWait);
    return wait.signal.aborted && !signal.aborted;
  });
}

/** After each `await`, an abandoned attempt must not touch the link, which is its successor's. */
export async function attemptConnection(
  dependencies: AttemptDependencies,
  deviceId: string,
  { signal, isTelemetryRequired, ...options }: AttemptOptions,
): Promise<ControllerInfo> {
  const { link, bluetooth } = dependencies;
  const availability = (await bluetooth.getAvailability()) ?? (await bluetooth.requestAccess());
  assertAttemptActive(signal);
  if (availability !== 'ready') throw new TransportError(availability);
  await link.connect(deviceId, options);
  assertAttemptActive(signal);
  const info = await link.send('getInfo', {});
  assertAttemptActive(signal);
  if (!isTelemetryRequired || (await waitForTelemetry(dependencies, signal))) return info;

  link.assertConnected();
  throw new TransportError('noData');
}

export function assertAttemptActive(signal: AbortSignal): void {
  if (signal.aborted) throw new TransportError('disconnected');
}
