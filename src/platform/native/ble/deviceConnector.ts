import noop from 'lodash/noop';
import type { BleManager, ConnectionOptions, Device } from 'react-native-ble-plx';
import { raceTimeout, type Clock } from '../../clock';
import type { ConnectOptions } from '../../ecuTransport';
import type { OperationScope } from './operationScope';

/** On iOS a cancellation settles with the disconnect event, which may never come. */
const CANCEL_TIMEOUT_MS = 2000;
/** On Android the library waits this long after `refreshGatt`, within the connect timeout. */
const GATT_REFRESH_DURATION_MS = 1000;

/** Establishes the radio link, and releases it when `scope` ends. */
type ConnectDevice = (
  manager: BleManager,
  deviceId: string,
  options: ConnectOptions,
  scope: OperationScope,
) => Promise<Device>;

/** The MTU and priority are requested later, because as options their failure would be fatal. */
function getNativeOptions({ timeoutMs, shouldRefreshGatt }: ConnectOptions): ConnectionOptions {
  const refreshDurationMs = shouldRefreshGatt ? GATT_REFRESH_DURATION_MS : 0;
  return {
    // Without `autoConnect`, Android ends an attempt after 30 s.
    ...(timeoutMs === null ? { autoConnect: true } : { timeout: timeoutMs + refreshDurationMs }),
    ...(shouldRefreshGatt && { refreshGatt: 'OnConnected' }),
  };
}

/**
 * A native cancellation names a device, not a connection. Each connection therefore waits for the
 * release of the previous one, whose cancellation would otherwise end it.
 */
export function createDeviceConnector(clock: Clock): ConnectDevice {
  let previousRelease = Promise.resolve();

  return async (manager, deviceId, options, scope) => {
    let isConnectPending = true;

    const cancelConnection = () =>
      raceTimeout(clock, CANCEL_TIMEOUT_MS, manager.cancelDeviceConnection(deviceId)).catch(noop);

    async function releaseDevice() {
      // On Android the library makes one native call before it connects. A cancellation during that
      // call precedes the connect and misses it; the one after that follows it.
      if (isConnectPending) await cancelConnection();
      await cancelConnection();
    }

    await scope.runCall(() => previousRelease);
    return scope.runCall(() => {
      scope.onEnd(() => {
        previousRelease = releaseDevice();
      });
      return manager
        .connectToDevice(deviceId, getNativeOptions(options))
        .finally(() => (isConnectPending = false));
    });
  };
}
