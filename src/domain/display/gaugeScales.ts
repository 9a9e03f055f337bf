import clamp from 'lodash/clamp';

export interface GaugeRange {
  min: number;
  max: number;
}

export interface RpmScale extends GaugeRange {
  /** The RPM between two numbered ticks. `max` is a multiple of it. */
  labelStepRpm: number;
}

export const AFR_RANGE: GaugeRange = { min: 10, max: 18 };
export const THROTTLE_RANGE: GaugeRange = { min: 0, max: 100 };

/** Applies until a map has been read. */
export const DEFAULT_TOP_RPM = 12_000;
const MIN_TOP_RPM = 4000;
const MAX_LABEL_STEP_COUNT = 8;
/** Finer than a rider can see, and coarse enough that sensor noise redraws little. */
const POSITION_STEP_PCT = 0.25;

/** The smallest scale in whole thousands that reaches `topRpm`, the map's last breakpoint. */
export function getRpmScale(topRpm: number): RpmScale {
  const requiredRpm = Math.max(topRpm, MIN_TOP_RPM);
  const labelStepRpm = Math.ceil(requiredRpm / MAX_LABEL_STEP_COUNT / 1000) * 1000;
  return { min: 0, max: Math.ceil(requiredRpm / labelStepRpm) * labelStepRpm, labelStepRpm };
}

/** The position of `value` on a gauge, from 0 to 100. A value outside `range` is at its end. */
export function getGaugePositionPct(value: number, { min, max }: GaugeRange): number {
  const positionPct = clamp(((value - min) / (max - min)) * 100, 0, 100);
  return Math.round(positionPct / POSITION_STEP_PCT) * POSITION_STEP_PCT;
}
