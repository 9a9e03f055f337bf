import { BleManager, State } from 'react-native-ble-plx';
import { createEmitter, type Subscribe } from '../../../utils/emitter';
import type { BluetoothAvailability } from '../../bluetoothAccess';
import { catchListenerErrors } from './catchListenerErrors';

/** `Unknown` and `Resetting` are transient: a state event follows each. */
const AVAILABILITY_BY_STATE: Partial<Record<State, BluetoothAvailability>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};

/** Holds the manager, which is created on first use because that shows the iOS permission prompt. */
export interface BleClient {
  hasManager: () => boolean;
  getManager: () => BleManager;
  /** Creates the manager and waits for a definite adapter state. */
  waitForAvailability: () => Promise<BluetoothAvailability>;
  onAvailabilityChange: Subscribe<BluetoothAvailability>;
}

export function createBleClient(): BleClient {
  const availabilityChanges = createEmitter<BluetoothAvailability>();
  let manager: BleManager | null = null;

  function emitAvailability(state: State) {
    const availability = AVAILABILITY_BY_STATE[state];
    if (availability) availabilityChanges.emit(availability);
  }

  function getManager() {
    if (!manager) {
      manager = new BleManager();
      // The `emitCurrentState` flag would leak a rejection of `state()`.
      manager.onStateChange(emitAvailability);
    }
    return manager;
  }

  function waitForAvailability() {
    let unsubscribe: () => void;
    return new Promise<BluetoothAvailability>((resolve, reject) => {
      unsubscribe = availabilityChanges.subscribe(resolve);
      getManager()
        .state()
        .then((state) => {
          const availability = AVAILABILITY_BY_STATE[state];
          if (availability) resolve(availability);
        }, reject);
    }).finally(() => unsubscribe());
  }

  return {
    hasManager: () => manager !== null,
    getManager,
    waitForAvailability,
    onAvailabilityChange: (listener) =>
      availabilityChanges.subscribe(catchListenerErrors(listener)),
  };
}
