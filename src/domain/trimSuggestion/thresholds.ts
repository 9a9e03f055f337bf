/** The values that several parts of the trim suggestion share. */

/** Common widebands clip at 10, and at 18 to 22. The limits themselves count as clipped. */
export const MEASURABLE_AFR = { richLimit: 10, leanLimit: 18 };

/** Readings from this AFR are judged apart, so that richer ones cannot average them out. */
export const VERY_LEAN_AFR = 16;

/** Trim points, relative to the latest ride's map. */
export const CHANGE_LIMITS = {
  maxIncrease: 15,
  maxDecrease: 8,
  /** For a cell with under a second of its own data. */
  maxTaperedChange: 7,
  /** Between the changes of adjacent cells. */
  maxStep: 8,
};

/** The weight of a cell's own readings, in seconds at a steady throttle. */
export const CELL_WEIGHT_LIMITS = {
  /** With less, the cell has no measured AFR. */
  minWeight: 0.2,
  /** With less, a slow sensor may have shown only the gas of the previous cell. */
  reliableWeight: 1,
  /** A single pass under load must last this long to remove fuel. */
  singlePassWeight: 8,
};

/** An AFR within this percentage of its target is on target. */
export const ON_TARGET_TOLERANCE_PCT = 2.5;

/** The targets that a rider may set. A lean mixture under load overheats the engine. */
export const TARGET_AFR_LIMITS = { min: 11, max: 15, highLoadMax: 14 };

/** Earlier rides stay usable after a recalibration that moves readings by half the finest row step. */
export const MAX_RECALIBRATION_SHIFT_PCT = 1;
