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

/** Identifies a controller of which only the BLE id is stored, until it connects again. */
export const getPlaceholderSerial = (deviceId: string) => `unknown:${deviceId}`;
