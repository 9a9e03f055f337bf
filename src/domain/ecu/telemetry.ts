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

/** `unknown` means that there is no fresh RPM. It never counts as stopped. */
export type EngineState = 'stopped' | 'running' | 'unknown';

/** Data is stale from this age, which leaves the display 100 ms to be grey by 1 s. */
export const STALE_AGE_MS = 900;

export function deriveEngineState(telemetry: Telemetry | null, isStale: boolean): EngineState {
  if (telemetry === null || telemetry.rpm === null || isStale) return 'unknown';
  return telemetry.rpm === 0 ? 'stopped' : 'running';
}
