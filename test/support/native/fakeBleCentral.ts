import { Platform } from 'react-native';
import type { Simulator } from '../../../dev/simulator/createSimulator';
import { SERVICE_UUID } from '../../../src/domain/protocol/gatt';
import type { Clock } from '../../../src/platform/clock';
import { NATIVE_BLE_ERRORS, serializeBleError } from './nativeBleErrors';

const IOS_INITIALIZATION_MS = 50;
const ANDROID_SCAN_LIMIT = { scanCount: 5, windowMs: 30_000 };
const ADAPTER_STATES = { on: 'PoweredOn', off: 'PoweredOff', unsupported: 'Unsupported' };

/** The adapter state and scan methods of the native module. */
export function createFakeBleCentral(simulator: Simulator, clock: Clock, emitEvent) {
  const isAndroid = Platform.OS === 'android';
  const scanStartsMs: number[] = [];
  let isInitializing = false;
  let stopScan: (() => void) | null = null;

  function getAdapterState({ permissionState, bluetoothState } = simulator.getState()) {
    if (isAndroid) return ADAPTER_STATES[bluetoothState];
    if (isInitializing || permissionState === 'undetermined') return 'Unknown';
    return permissionState === 'denied' ? 'Unauthorized' : ADAPTER_STATES[bluetoothState];
  }

  simulator.optionsStore.subscribe((options, previousOptions) => {
    if (getAdapterState(options) === getAdapterState(previousOptions)) return;
    if (isAndroid) emitEvent('StateChangeEvent', 'Resetting');
    emitEvent('StateChangeEvent', getAdapterState());
  });

  function createClient() {
    if (isAndroid) return;
    isInitializing = true;
    clock.startTimer(IOS_INITIALIZATION_MS, () => {
      isInitializing = false;
      emitEvent('StateChangeEvent', getAdapterState());
    });
  }

  function stopDeviceScan() {
    stopScan?.();
    stopScan = null;
  }

  function failScan(error) {
    stopDeviceScan();
    emitEvent('ScanEvent', [serializeBleError(error), null]);
  }

  function startDeviceScan(serviceUuids, options) {
    const nowMs = clock.getMonotonicMs();
    const { scanCount, windowMs } = ANDROID_SCAN_LIMIT;
    const isThrottled = isAndroid && nowMs - (scanStartsMs.at(-scanCount) ?? -Infinity) < windowMs;
    if (isThrottled) return failScan(NATIVE_BLE_ERRORS.scanFailed);
    if (getAdapterState() === 'Unknown') return failScan(NATIVE_BLE_ERRORS.unknownState);

    scanStartsMs.push(nowMs);
    const reportedIds = new Set();
    stopScan = simulator.transport.scan({
      onError: ({ code }) => failScan(NATIVE_BLE_ERRORS[code]),
      onAdvertisement({ deviceId: id, name: localName, rssiDbm: rssi }) {
        if (serviceUuids && !serviceUuids.includes(SERVICE_UUID)) return;
        if (!isAndroid && !options?.allowDuplicates && reportedIds.has(id)) return;
        reportedIds.add(id);
        emitEvent('ScanEvent', [null, { id, name: null, localName, rssi }]);
      },
    });
  }

  return {
    methods: { createClient, state: () => getAdapterState(), startDeviceScan, stopDeviceScan },
    isScanning: () => stopScan !== null,
  };
}
