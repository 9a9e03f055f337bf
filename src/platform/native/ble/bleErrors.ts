import { Platform } from 'react-native';
import { BleAndroidErrorCode, BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';
import { TransportError, type TransportErrorCode } from '../../transportError';

type CodeMap = ReadonlyMap<number | null, TransportErrorCode>;

const LIBRARY_CODES: CodeMap = new Map([
  [BleErrorCode.BluetoothUnsupported, 'bluetoothUnsupported'],
  [BleErrorCode.BluetoothUnauthorized, 'permissionDenied'],
  [BleErrorCode.BluetoothPoweredOff, 'bluetoothOff'],
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
]);

const ATT_CODES: CodeMap = new Map([
  [BleATTErrorCode.InsufficientAuthentication, 'pairingRefused'],
  [BleATTErrorCode.InsufficientAuthorization, 'pairingRefused'],
  [BleATTErrorCode.InsufficientEncryption, 'pairingRefused'],
]);

const HCI_DISCONNECT_REASONS: CodeMap = new Map([
  [0x05, 'staleBond'], // Authentication Failure
  [0x06, 'staleBond'], // PIN or Key Missing
  [0x3d, 'staleBond'], // Connection Terminated due to MIC Failure
]);

const ANDROID_CODES: CodeMap = new Map([[BleAndroidErrorCode.AuthFail, 'pairingRefused']]);

/** `CBError` codes that the library passes through but does not name. */
const IOS_CODES: CodeMap = new Map([
  [14, 'staleBond'], // peerRemovedPairingInformation
  [15, 'pairingRefused'], // encryptionTimedOut
]);

/** iOS can report `peerRemovedPairingInformation` as an ATT error of the same number. */
const IOS_ATT_CODES: CodeMap = new Map([[14, 'staleBond']]);

/** The HCI reasons Remote User Terminated Connection and Connection Terminated by Local Host. */
const DELIBERATE_DISCONNECT_REASONS: (number | null)[] = [19, 22];

const LINK_LOSS_CODES = [BleErrorCode.DeviceDisconnected, BleErrorCode.DeviceNotConnected];

export function isLinkLoss(error: unknown): boolean {
  return error instanceof BleError && LINK_LOSS_CODES.includes(error.errorCode);
}

export function isDeliberateDisconnect(error: unknown): boolean {
  return (
    error instanceof BleError &&
    isLinkLoss(error) &&
    DELIBERATE_DISCONNECT_REASONS.includes(error.attErrorCode)
  );
}

/** Android drops the cause of a failed subscription, which is a refused pairing or a lost link. */
export function isAmbiguousSubscriptionFailure({ errorCode, attErrorCode }: BleError): boolean {
  return errorCode === BleErrorCode.CharacteristicNotifyChangeFailed && attErrorCode === null;
}

function getSpecificCode(error: BleError): TransportErrorCode | undefined {
  // For a disconnect, Android puts the HCI reason in `attErrorCode`. There, 8 means out of range.
  const statusCodes = isLinkLoss(error) ? HCI_DISCONNECT_REASONS : ATT_CODES;
  return (
    LIBRARY_CODES.get(error.errorCode) ??
    statusCodes.get(error.attErrorCode) ??
    ANDROID_CODES.get(error.androidErrorCode) ??
    IOS_CODES.get(error.iosErrorCode) ??
    (Platform.OS === 'ios' ? IOS_ATT_CODES.get(error.attErrorCode) : undefined)
  );
}

/** `defaultCode` applies unless `cause` names something that the rider can remedy. */
export function convertBleError(cause: unknown, defaultCode: TransportErrorCode): TransportError {
  if (cause instanceof TransportError) return cause;
  const specificCode = cause instanceof BleError ? getSpecificCode(cause) : undefined;
  return new TransportError(specificCode ?? defaultCode, { cause });
}
