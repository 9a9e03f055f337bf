import { AppError, type UserMessage } from '../utils/appError';

export const TRANSPORT_ERROR_MESSAGES = {
  bluetoothOff: {
    title: 'Bluetooth is off',
    detail: 'Turn it on to reach your controller.',
  },
  permissionDenied: {
    title: 'Bluetooth permission denied',
    detail: 'Mainjet needs it to find and talk to your controller. Allow it in system settings.',
  },
  locationOff: {
    title: 'Location is off',
    detail:
      'This version of Android finds Bluetooth devices only with Location on. Mainjet never reads your position.',
  },
  bluetoothUnsupported: {
    title: 'No Bluetooth LE on this phone',
    detail: 'Connecting takes a phone with Bluetooth Low Energy. Maps and rides still open here.',
  },
  scanFailed: {
    title: 'The scan could not start',
    detail: 'Wait half a minute, then try again.',
  },
  pairingRefused: {
    title: 'Pairing was refused',
    detail: 'Connect again and accept the pairing request on your phone.',
  },
  staleBond: {
    title: 'The pairing is out of date',
    detail: 'Remove the controller in your phone’s Bluetooth settings, then connect again.',
  },
  pairingFailed: {
    title: 'Pairing failed',
    detail:
      'Connect again and accept the pairing request. If none appears, first remove the controller in your phone’s Bluetooth settings.',
  },
  noData: {
    title: 'No data from the controller',
    detail: 'It answers but sends no readings. Turn the ignition off and on, then reconnect.',
  },
  connectionFailed: {
    title: 'Could not connect',
    detail: 'Check that the ignition is on, stay close to the bike, and try again.',
  },
  disconnected: {
    title: 'Connection lost',
    detail: 'Check that the ignition is on, and try again once the controller is back.',
  },
  writeFailed: {
    title: 'Could not reach the controller',
    detail: 'Move closer to the bike and try again.',
  },
} satisfies Record<string, UserMessage>;

export type TransportErrorCode = keyof typeof TRANSPORT_ERROR_MESSAGES;

export const isPairingFailure = (code: TransportErrorCode) =>
  code === 'pairingRefused' || code === 'staleBond' || code === 'pairingFailed';

export class TransportError extends AppError {
  readonly code: TransportErrorCode;

  constructor(code: TransportErrorCode, options?: ErrorOptions) {
    super(`transport failed with code ${code}`, TRANSPORT_ERROR_MESSAGES[code], options);
    this.code = code;
  }
}
