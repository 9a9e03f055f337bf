import { TransportError } from '../../transportError';
import { isDeliberateDisconnect } from './bleErrors';

/** Takes a failure that preceded the first acknowledged write, and returns the one to report. */
export type CheckEarlyFailure = (cause: unknown) => unknown;

/**
 * Android reports a stale bond or a cancelled pairing only as a deliberate disconnect. That has
 * other causes too, so it counts as a pairing failure when it ends two consecutive attempts.
 * The returned function is called at the start of each attempt.
 */
export function createPairingCheck(): (deviceId: string) => CheckEarlyFailure {
  let disconnectedDeviceId: string | null = null;

  return (deviceId) => {
    const wasDisconnected = disconnectedDeviceId === deviceId;
    disconnectedDeviceId = null;
    return (cause) => {
      if (!isDeliberateDisconnect(cause)) return cause;
      disconnectedDeviceId = deviceId;
      return wasDisconnected ? new TransportError('pairingFailed', { cause }) : cause;
    };
  };
}
