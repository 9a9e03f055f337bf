import noop from 'lodash/noop';
import { ScanMode, type BleError, type BleManager, type Device } from 'react-native-ble-plx';
import { SERVICE_UUID } from '../../../domain/protocol/gatt';
import type { Advertisement, ScanListener } from '../../ecuTransport';
import { convertBleError } from './bleErrors';
import { catchListenerErrors } from './catchListenerErrors';
import { createOperationScope, type OperationScope } from './operationScope';

/** iOS refreshes the RSSI only with `allowDuplicates`. Android's default mode listens 10 % of the time. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const RSSI_UNAVAILABLE = 127;

function createAdvertisement({ id, localName, name, rssi }: Device): Advertisement {
  // `name` is the phone's cached name, which can be outdated.
  return {
    deviceId: id,
    name: localName ?? name,
    rssiDbm: rssi === RSSI_UNAVAILABLE ? null : rssi,
  };
}

/** Scans until the returned scope ends. The library supports one scan at a time. */
export function startScan(
  getReadyManager: () => Promise<BleManager>,
  listener: ScanListener,
): OperationScope {
  const scope = createOperationScope();

  const handleError = catchListenerErrors((cause: unknown) => {
    if (!scope.isActive()) return;
    scope.end();
    listener.onError(convertBleError(cause, 'scanFailed'));
  });

  const handleScanEvent = catchListenerErrors((error: BleError | null, device: Device | null) => {
    if (device) listener.onAdvertisement(createAdvertisement(device));
    else handleError(error);
  });

  async function startNativeScan() {
    const manager = await getReadyManager();
    if (!scope.isActive()) return;
    scope.onEnd(() => void manager.stopDeviceScan().catch(noop));
    await manager.startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanEvent);
  }

  startNativeScan().catch(handleError);
  return scope;
}
