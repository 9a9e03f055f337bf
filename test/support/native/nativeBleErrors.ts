import { Platform } from 'react-native';

export interface NativeBleError {
  errorCode: number;
  attErrorCode?: number;
  androidErrorCode?: number;
  iosErrorCode?: number;
}

const isAndroid = Platform.OS === 'android';

/** What the native module reports on the current platform. Includes each code that the simulator throws. */
export const NATIVE_BLE_ERRORS = {
  cancelled: { errorCode: 2 },
  connectTimeout: { errorCode: isAndroid ? 2 : 3 },
  bluetoothUnsupported: { errorCode: 100 },
  permissionDenied: { errorCode: 101 },
  bluetoothOff: { errorCode: 102 },
  unknownState: { errorCode: 103 },
  disconnected: { errorCode: 201, ...(isAndroid ? { attErrorCode: 8 } : { iosErrorCode: 6 }) },
  notConnected: { errorCode: 205 },
  serviceNotFound: { errorCode: 302 },
  writeFailed: { errorCode: 401, attErrorCode: 13 },
  pairingRefused: { errorCode: 401, attErrorCode: isAndroid ? 5 : 15 },
  staleBond: { errorCode: 201, ...(isAndroid ? { attErrorCode: 6 } : { iosErrorCode: 14 }) },
  // Android omits the ATT status of a failed subscription.
  subscriptionRefused: { errorCode: 403, ...(isAndroid ? {} : { attErrorCode: 15 }) },
  characteristicNotFound: { errorCode: 404 },
  scanFailed: { errorCode: 600 },
  locationOff: { errorCode: 601 },
} satisfies Record<string, NativeBleError>;

export const serializeBleError = (error: NativeBleError) =>
  JSON.stringify({ attErrorCode: null, androidErrorCode: null, iosErrorCode: null, ...error });

export const createBleRejection = (error: NativeBleError) => new Error(serializeBleError(error));
