import { STALE_AGE_MS, type Telemetry } from '../ecu/telemetry';
import { getElapsedMs } from '../ecu/timestamp';

const ENGINE_WARNINGS = ['leanUnderLoad', 'coolantHot'] as const;

export type EngineWarning = (typeof ENGINE_WARNINGS)[number];

/** An AFR above this is lean. */
export const LEAN_AFR = 15;
const MIN_LOAD_TPS_PCT = 60;
const MIN_LEAN_DURATION_MS = 500;
const HOT_COOLANT_C = 110;
/** Caps what one frame adds to the lean duration, so that two transients around a gap raise nothing. */
const MAX_COUNTED_INTERVAL_MS = 250;
/** A warning outlasts its cause, so that it does not flicker and is still there at the next glance. */
const HOLD_DURATION_MS = 2000;

export interface WarningDetectorState {
  previousReading: Telemetry | null;
  /** Null unless `previousReading` was lean under load. */
  leanDurationMs: number | null;
  remainingHoldMs: Record<EngineWarning, number>;
}

export const INITIAL_DETECTOR_STATE: WarningDetectorState = {
  previousReading: null,
  leanDurationMs: null,
  remainingHoldMs: { leanUnderLoad: 0, coolantHot: 0 },
};

/** With the engine stopped the wideband reads fresh air, whatever the throttle. */
function isLeanUnderLoad({ rpm, tpsPct, afr }: Telemetry): boolean {
  return (
    (rpm ?? 0) > 0 &&
    tpsPct !== null &&
    tpsPct >= MIN_LOAD_TPS_PCT &&
    afr !== null &&
    afr > LEAN_AFR
  );
}

/** Uptime keeps the true spacing of frames that arrive in a burst. A reboot is an unbounded gap. */
function getFrameIntervalMs(previous: Telemetry | null, current: Telemetry): number {
  if (previous === null) return Infinity;
  if (previous.uptimeMs === null || current.uptimeMs === null) {
    return getElapsedMs(previous.receivedAt, current.receivedAt);
  }
  return current.uptimeMs < previous.uptimeMs ? Infinity : current.uptimeMs - previous.uptimeMs;
}

function extendLeanDuration(durationMs: number | null, intervalMs: number): number {
  if (durationMs === null || intervalMs >= STALE_AGE_MS) return 0;
  return durationMs + Math.min(intervalMs, MAX_COUNTED_INTERVAL_MS);
}

/** Returns the state after `reading`. It must be given every frame, in order. */
export function advanceDetector(
  state: WarningDetectorState,
  reading: Telemetry,
): WarningDetectorState {
  const intervalMs = getFrameIntervalMs(state.previousReading, reading);
  const leanDurationMs = isLeanUnderLoad(reading)
    ? extendLeanDuration(state.leanDurationMs, intervalMs)
    : null;
  const isLean = leanDurationMs !== null && leanDurationMs >= MIN_LEAN_DURATION_MS;
  const isHot = reading.coolantC !== null && reading.coolantC >= HOT_COOLANT_C;
  const { leanUnderLoad, coolantHot } = state.remainingHoldMs;
  return {
    previousReading: reading,
    leanDurationMs,
    remainingHoldMs: {
      leanUnderLoad: isLean ? HOLD_DURATION_MS : Math.max(0, leanUnderLoad - intervalMs),
      coolantHot: isHot ? HOLD_DURATION_MS : Math.max(0, coolantHot - intervalMs),
    },
  };
}

export function getActiveWarnings({ remainingHoldMs }: WarningDetectorState): EngineWarning[] {
  return ENGINE_WARNINGS.filter((warning) => remainingHoldMs[warning] > 0);
}
