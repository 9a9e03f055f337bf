import { sleep, type Clock } from '../../../src/platform/clock';
import type {
  ConnectionListener,
  EcuTransport,
  ScanListener,
  TransportConnection,
} from '../../../src/platform/ecuTransport';
import { TransportError } from '../../../src/platform/transportError';
import { CONTROLLER_DEVICE_ID, CONTROLLER_IDENTITY, type OptionsStore } from '../options';
import type { Random } from '../random';
import { getAvailability } from './simulatedBluetoothAccess';

const ADVERTISING_INTERVAL_MS = 100;
/** A timed attempt to an absent controller fails after this long, even if its timeout is longer. */
const MAX_CONNECT_WAIT_MS = 3000;

export interface Peripheral {
  isAdvertising: () => boolean;
  acceptConnection: (listener: ConnectionListener) => TransportConnection;
}

export function createSimulatedTransport(
  options: OptionsStore,
  clock: Clock,
  random: Random,
  peripheral: Peripheral,
): EcuTransport {
  let activeScan = new AbortController();

  function assertAvailable() {
    const availability = getAvailability(options.getState()) ?? 'permissionDenied';
    if (availability !== 'ready') throw new TransportError(availability);
  }

  async function runScan(listener: ScanListener, signal: AbortSignal) {
    for (;;) {
      await sleep(clock, ADVERTISING_INTERVAL_MS, signal);
      if (signal.aborted) return;
      assertAvailable();
      if (!options.getState().isLocationOn) throw new TransportError('locationOff');
      if (peripheral.isAdvertising()) {
        const rssiDbm = Math.round(-58 + random.getNormal(2));
        const { name } = CONTROLLER_IDENTITY;
        listener.onAdvertisement({ deviceId: CONTROLLER_DEVICE_ID, name, rssiDbm });
      }
      for (const other of options.getState().otherAdvertisements) listener.onAdvertisement(other);
    }
  }

  return {
    scan(listener) {
      activeScan.abort();
      const scan = (activeScan = new AbortController());
      runScan(listener, scan.signal).catch(listener.onError);
      return () => scan.abort();
    },

    async connect(deviceId, { timeoutMs, signal }, listener) {
      activeScan.abort();
      const waitLimitMs = timeoutMs === null ? Infinity : Math.min(timeoutMs, MAX_CONNECT_WAIT_MS);
      const deadlineMs = clock.getMonotonicMs() + waitLimitMs;
      do {
        const remainingMs = deadlineMs - clock.getMonotonicMs();
        await sleep(clock, Math.min(ADVERTISING_INTERVAL_MS, remainingMs), signal);
        if (signal.aborted) throw new TransportError('disconnected');
        assertAvailable();
        if (deviceId === CONTROLLER_DEVICE_ID && peripheral.isAdvertising()) {
          return peripheral.acceptConnection(listener);
        }
      } while (clock.getMonotonicMs() < deadlineMs);
      throw new TransportError('connectionFailed');
    },
  };
}
