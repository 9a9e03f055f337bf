import type { StoreApi } from 'zustand/vanilla';
import type { SpoofSettings } from '../../src/domain/tps/spoofSettings';
import type { TpsRange } from '../../src/domain/tps/tpsCalibration';
import type { TrimTable } from '../../src/domain/fuelMap/trimTable';
import type { Advertisement } from '../../src/platform/ecuTransport';
import { DEFAULT_BEHAVIORS, type EngineBehaviors } from './engine/engineBehaviors';

export interface SensorReadings {
  rpm: number;
  tpsRaw: number;
  afr: number | null;
  coolantC: number | null;
  intakeC: number | null;
  batteryV: number;
}

export interface SimulatorOptions extends EngineBehaviors {
  engineMode: 'off' | 'idle' | 'ride';
  riderStyle: 'rollOn' | 'steady';
  /** Exact values, without noise. Replaced as a whole. */
  sensorOverrides: Partial<SensorReadings>;
  isWidebandPolling: boolean;

  serial: string;
  firmwareVersion: string;
  trimTable: TrimTable;
  tpsCalibration: TpsRange | null;
  spoofSettings: SpoofSettings;
  /** `reset` erases map, calibration and spoof settings; `newGrid` leaves an empty 12 × 8 map. */
  updateEffect: 'none' | 'reset' | 'newGrid';
  /** From a reset until the controller advertises again. */
  bootDurationMs: number;

  telemetryRateHz: number;
  /** False omits `uptimeMs` and `batteryV` from `tele` frames. */
  hasOptionalFields: boolean;
  mtu: number;
  connectionIntervalMs: number;
  /** False stops `tele` and `status` frames. */
  isStreaming: boolean;
  /** False stops replies. Commands are still executed. */
  isResponding: boolean;
  /** False drops the link and refuses connections. */
  isReachable: boolean;
  /** True replies `ok` to a write but stores one wrong value, and keeps the old firmware. */
  shouldCorruptWrites: boolean;
  /** True answers every `id` that it has ever received from its cache, also on a later connection. */
  shouldKeepReplyCache: boolean;
  /** The failure of every write, as after a refused pairing prompt. */
  pairingFailure: 'pairingRefused' | 'staleBond' | null;
  /** Further controllers that advertise but accept no connection. */
  otherAdvertisements: Advertisement[];

  permissionState: 'granted' | 'denied' | 'undetermined';
  bluetoothState: 'on' | 'off' | 'unsupported';
  /** False fails a scan, as on Android 11 and older. */
  isLocationOn: boolean;
  phoneBatteryFraction: number;
  isPhoneCharging: boolean;
}

export type OptionsStore = StoreApi<SimulatorOptions>;

export const CONTROLLER_IDENTITY = { name: 'MJ-2041', model: 'MJ1', serial: 'MJ1-002041' };
export const CONTROLLER_DEVICE_ID = 'D4:3A:2C:20:41:01';

/** The raw counts of the simulated throttle at its two stops. */
export const THROTTLE_SENSOR_RANGE: TpsRange = { closedRaw: 200, openRaw: 900 };

export function convertThrottleToRaw(throttlePct: number): number {
  const { closedRaw, openRaw } = THROTTLE_SENSOR_RANGE;
  return closedRaw + ((openRaw - closedRaw) * throttlePct) / 100;
}

/** A generic exhaust map: slightly less fuel at low load, more in the midrange. */
function createFactoryTrimTable(): TrimTable {
  const rpmBreakpoints = [
    1000, 1500, 2000, 2500, 3000, 3500, 4000, 4500, 5000, 6000, 7000, 8000, 9000, 10000, 11000,
    12000,
  ];
  const tpsBreakpoints = [0, 2, 5, 10, 15, 20, 40, 60, 80, 100];
  const cells = tpsBreakpoints.map((tpsPct) =>
    rpmBreakpoints.map((rpm) => {
      const midrange = Math.min(1, tpsPct / 50) * Math.exp(-(((rpm - 6000) / 2500) ** 2));
      const lowLoad = Math.exp(-(((tpsPct - 4) / 8) ** 2) - ((rpm - 3200) / 1600) ** 2);
      return Math.round(10 * midrange - 5 * lowLoad) + 0;
    }),
  );
  return { rpmBreakpoints, tpsBreakpoints, cells };
}

export const DEFAULT_OPTIONS: SimulatorOptions = {
  ...DEFAULT_BEHAVIORS,
  engineMode: 'ride',
  riderStyle: 'rollOn',
  sensorOverrides: {},
  isWidebandPolling: true,
  serial: CONTROLLER_IDENTITY.serial,
  firmwareVersion: '0.42.0',
  trimTable: createFactoryTrimTable(),
  tpsCalibration: THROTTLE_SENSOR_RANGE,
  spoofSettings: { enabled: false, throttleCap: 80, rpmCorrection: [] },
  updateEffect: 'none',
  bootDurationMs: 1500,
  telemetryRateHz: 20,
  hasOptionalFields: true,
  mtu: 247,
  connectionIntervalMs: 15,
  isStreaming: true,
  isResponding: true,
  isReachable: true,
  shouldCorruptWrites: false,
  shouldKeepReplyCache: false,
  pairingFailure: null,
  otherAdvertisements: [],
  permissionState: 'granted',
  bluetoothState: 'on',
  isLocationOn: true,
  phoneBatteryFraction: 0.8,
  isPhoneCharging: false,
};

/** The options that a real controller keeps in flash memory. */
export const PERSISTENT_OPTION_NAMES = [
  'firmwareVersion',
  'trimTable',
  'tpsCalibration',
  'spoofSettings',
] as const;
