import type { Timestamp } from './timestamp';

/** Null is a missing reading, which includes one outside `SENSOR_RANGES`. */
export interface SensorValues {
  rpm: number | null;
  /** Null while the throttle is uncalibrated. */
  tpsPct: number | null;
  afr: number | null;
  coolantC: number | null;
  intakeC: number | null;
  batteryV: number | null;
  /** A reading that is too lean to measure, for which `afr` is null. */
  overRangeAfr?: number | null;
}

export interface Telemetry extends SensorValues {
  /** Controller uptime, if the firmware sends it. Restarts at a reboot. */
  uptimeMs: number | null;
  receivedAt: Timestamp;
}

/** The displayed fields of `Telemetry` and `Sample`. */
export const CHANNEL_KEYS = ['rpm', 'tpsPct', 'afr', 'coolantC', 'intakeC'] as const;

export type ChannelKey = (typeof CHANNEL_KEYS)[number];

export type WidebandState = 'polling' | 'idle' | 'unknown';

/** `stopped` means RPM 0 in every frame of the last second; `unknown`, that there is no fresh RPM. */
export type SettledEngineState = 'stopped' | 'running' | 'unknown';

/** `checking` is the first second of RPM 0 after `unknown`. */
export type EngineState = SettledEngineState | 'checking';

/** Data is stale from this age, which leaves the display 100 ms to be grey by 1 s. */
export const STALE_AGE_MS = 900;
