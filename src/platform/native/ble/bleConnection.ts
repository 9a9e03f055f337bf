import { fromByteArray, toByteArray } from 'base64-js';
import type { BleError, Characteristic, Device } from 'react-native-ble-plx';
import {
  COMMAND_CHARACTERISTIC_UUID,
  getMaxFragmentByteCount,
  SERVICE_UUID,
  TELEMETRY_CHARACTERISTIC_UUID,
} from '../../../domain/protocol/gatt';
import type { ConnectionListener, TransportConnection } from '../../ecuTransport';
import { isPairingFailure, TransportError } from '../../transportError';
import { convertBleError, isAmbiguousSubscriptionFailure, isLinkLoss } from './bleErrors';
import { catchListenerErrors } from './catchListenerErrors';
import type { OperationScope } from './operationScope';
import type { CheckEarlyFailure } from './pairingCheck';

/** Subscribes to the notifications of a configured `device`, until `scope` ends. */
export function openConnection(
  device: Device,
  mtu: number,
  scope: OperationScope,
  listener: ConnectionListener,
  checkEarlyFailure: CheckEarlyFailure,
): TransportConnection {
  let hasReceived = false;
  let hasWritten = false;
  let subscriptionFailure: BleError | null = null;

  const handleFailure = catchListenerErrors((cause?: unknown) => {
    if (!scope.isActive()) return;
    const error = convertBleError(hasWritten ? cause : checkEarlyFailure(cause), 'disconnected');
    if (isPairingFailure(error.code) && !(hasReceived && hasWritten)) {
      // `onDisconnect` carries no code, so the writes of the first command report this one.
      scope.end(error);
    } else {
      scope.end();
      listener.onDisconnect();
    }
  });

  function handleMonitorEvent(error: BleError | null, characteristic: Characteristic | null) {
    if (error && isAmbiguousSubscriptionFailure(error)) subscriptionFailure = error;
    else if (error) handleFailure(error);
    if (!characteristic?.value || !scope.isActive()) return;
    hasReceived = true;
    listener.onFragment(toByteArray(characteristic.value));
  }

  /** The event names only the device, so it can belong to an earlier connection or attempt. */
  async function verifyDisconnect() {
    const isConnected = await device.isConnected().catch(() => false);
    if (!isConnected) handleFailure();
  }

  async function writeFragment(fragment: Uint8Array) {
    try {
      await device.writeCharacteristicWithResponseForService(
        SERVICE_UUID,
        COMMAND_CHARACTERISTIC_UUID,
        fromByteArray(fragment),
      );
      hasWritten = true;
    } catch (cause) {
      if (isLinkLoss(cause)) handleFailure(cause);
      const error = convertBleError(cause, 'writeFailed');
      // An acknowledged write has proven the bond, so the code has its ordinary ATT meaning.
      throw hasWritten && error.code === 'staleBond'
        ? new TransportError('writeFailed', { cause })
        : error;
    }
    // The acknowledgement shows that the link is up, so the controller refused the subscription.
    if (subscriptionFailure)
      throw new TransportError('pairingRefused', { cause: subscriptionFailure });
  }

  const subscriptions = [
    device.onDisconnected(() => void verifyDisconnect()),
    device.monitorCharacteristicForService(
      SERVICE_UUID,
      TELEMETRY_CHARACTERISTIC_UUID,
      catchListenerErrors(handleMonitorEvent),
    ),
  ];
  for (const subscription of subscriptions) scope.onEnd(() => subscription.remove());

  return {
    maxFragmentByteCount: getMaxFragmentByteCount(mtu),
    write: (fragment) => scope.runCall(() => writeFragment(fragment)),
    close: () => scope.end(),
  };
}
