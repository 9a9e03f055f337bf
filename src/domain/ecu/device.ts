import type { SpoofSettings } from '../tps/spoofSettings';
import type { TpsRange } from '../tps/tpsCalibration';

/** What a connected controller reports about itself. */
export interface ControllerInfo {
  name: string;
  model: string;
  serial: string;
  firmwareVersion: string;
  tpsCalibration: TpsRange | null;
  /** Null on unsupported firmware. */
  spoofSettings: SpoofSettings | null;
}

/** A controller as of its last connection. */
export interface Device {
  id: string;
  name: string;
  firmwareVersion: string;
  serial: string;
  lastConnectedAt: string;
  tpsCalibrated: boolean;
}

/** Identifies a controller by its BLE id, until it connects and reports a serial. */
export const getPlaceholderSerial = (deviceId: string) => `unknown:${deviceId}`;

/** All controllers with an empty serial would otherwise share one write log. */
export const resolveSerial = (info: ControllerInfo, deviceId: string) =>
  info.serial.trim() === '' ? getPlaceholderSerial(deviceId) : info.serial;
