import { Platform } from 'react-native';
import { BleError } from 'react-native-ble-plx';
import { convertBleError } from '../bleErrors';

test.each([
  ['Android connect timeout', { errorCode: 2 }, 'connectionFailed'],
  ['iOS connect timeout', { errorCode: 3 }, 'connectionFailed'],
  ['Android GATT error 133', { errorCode: 201, androidErrorCode: 133 }, 'connectionFailed'],
  ['Android supervision timeout', { errorCode: 201, attErrorCode: 8 }, 'connectionFailed'],
  [
    'ATT error 14',
    { errorCode: 401, attErrorCode: 14 },
    Platform.OS === 'ios' ? 'staleBond' : 'connectionFailed',
  ],
  ['unsupported adapter', { errorCode: 100 }, 'bluetoothUnsupported'],
  ['missing permission', { errorCode: 101 }, 'permissionDenied'],
  ['disabled adapter', { errorCode: 102 }, 'bluetoothOff'],
  ['disabled location services', { errorCode: 601 }, 'locationOff'],
  ['insufficient authentication', { errorCode: 401, attErrorCode: 5 }, 'pairingRefused'],
  ['insufficient authorization', { errorCode: 401, attErrorCode: 8 }, 'pairingRefused'],
  ['insufficient encryption', { errorCode: 403, attErrorCode: 15 }, 'pairingRefused'],
  ['Android GATT_AUTH_FAIL', { errorCode: 401, androidErrorCode: 137 }, 'pairingRefused'],
  ['iOS encryption timeout', { errorCode: 201, iosErrorCode: 15 }, 'pairingRefused'],
  ['HCI authentication failure', { errorCode: 201, attErrorCode: 5 }, 'staleBond'],
  ['HCI missing key', { errorCode: 201, attErrorCode: 6 }, 'staleBond'],
  ['HCI MIC failure', { errorCode: 201, attErrorCode: 61 }, 'staleBond'],
  ['iOS removed pairing information', { errorCode: 200, iosErrorCode: 14 }, 'staleBond'],
])('converts %s, %j, to %s', (_description, nativeError, expectedCode) => {
  const cause = new BleError(nativeError, {});

  const error = convertBleError(cause, 'connectionFailed');

  expect(error.code).toBe(expectedCode);
  expect(error.cause).toBe(cause);
});
