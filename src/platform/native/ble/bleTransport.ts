import type { BluetoothAccess } from '../../bluetoothAccess';
import { raceTimeout, TIMED_OUT, type Clock } from '../../clock';
import type { EcuTransport } from '../../ecuTransport';
import { TransportError } from '../../transportError';
import type { BleClient } from './bleClient';
import { openConnection } from './bleConnection';
import { convertBleError } from './bleErrors';
import { startScan } from './bleScan';
import { configureDevice } from './configureDevice';
import { createDeviceConnector } from './deviceConnector';
import { createOperationScope, type OperationScope } from './operationScope';
import { createPairingCheck } from './pairingCheck';

/** iOS has no timeout for discovery, which can wait up to 30 s for the pairing prompt. */
const CONFIGURATION_TIMEOUT_MS = 35_000;

export function createBleTransport(
  client: BleClient,
  bluetooth: BluetoothAccess,
  clock: Clock,
): EcuTransport {
  const connectDevice = createDeviceConnector(clock);
  const startPairingCheck = createPairingCheck();
  let scanScope: OperationScope | null = null;
  let connectionScope: OperationScope | null = null;

  /** Android reports a missing permission or a disabled adapter as an ordinary failed connect. */
  async function getReadyManager() {
    const availability = (await bluetooth.getAvailability()) ?? 'permissionDenied';
    if (availability !== 'ready') throw new TransportError(availability);
    return client.getManager();
  }

  return {
    scan(listener) {
      scanScope?.end();
      const scope = (scanScope = startScan(getReadyManager, listener));
      return () => scope.end();
    },

    async connect(deviceId, options, listener) {
      if (options.signal.aborted) throw new TransportError('disconnected');
      scanScope?.end();
      connectionScope?.end();
      const scope = (connectionScope = createOperationScope());
      const checkEarlyFailure = startPairingCheck(deviceId);
      const abortAttempt = () => scope.end();
      options.signal.addEventListener('abort', abortAttempt);

      try {
        const manager = await scope.runCall(getReadyManager);
        const device = await connectDevice(manager, deviceId, options, scope);
        const configuration = configureDevice(device, scope);
        const mtu = await raceTimeout(clock, CONFIGURATION_TIMEOUT_MS, configuration);
        if (mtu === TIMED_OUT) throw new TransportError('connectionFailed');
        return await scope.runCall(() =>
          openConnection(device, mtu, scope, listener, checkEarlyFailure),
        );
      } catch (cause) {
        scope.end();
        throw convertBleError(checkEarlyFailure(cause), 'connectionFailed');
      } finally {
        options.signal.removeEventListener('abort', abortAttempt);
      }
    },
  };
}
