/** Every tunable value of the trim suggestion. */

/** A longer interval between samples is a gap. One lost sample at 5 Hz is not. */
export const PAIRING_GAP_THRESHOLD_MS = 450;

export const WARM_UP = {
  /** Below this the engine is stopped or cranking. */
  minRunningRpm: 500,
  afterStartMs: 20_000,
  minCoolantC: 60,
  /** Replaces `minCoolantC` on a bike without a coolant sensor. */
  minRunningMs: 300_000,
};

export const TRANSIENT = {
  /** The throttle is moving if it changes by more than `maxChangePct` within `windowMs`. */
  maxChangePct: 2.5,
  windowMs: 250,
  settlingMs: 400,
};

export const OVERRUN = {
  closedThrottlePct: 1.5,
  minRpm: 2000,
  /** Some engines cut fuel with the throttle slightly open, which only the AFR reveals. */
  fuelCutThrottlePct: 10,
  fuelCutAfr: 17.5,
  /** The AFR rises for this long before it reaches `fuelCutAfr`. */
  onsetMs: 500,
  recoveryMs: 1000,
};

export const AFR_READING = {
  /** Common widebands clip at 10, and at 18 to 22. The limits themselves count as saturated. */
  richLimit: 10,
  leanLimit: 18,
  /** A sensor that is heating or has failed repeats one value. */
  constantMs: 2000,
};

/** Seconds of usable riding that a cell needs, weighted by its share of the interpolation. */
export const COVERAGE = {
  minSeconds: 0.2,
  /** The sum over the cell and its eight neighbours, which the fit pools with it. */
  minNeighborhoodSeconds: 3,
  /** Needed to remove fuel under load. */
  minRemovalSeconds: 8,
};

/** Trim points, relative to the latest ride's map. */
export const CHANGE_LIMITS = { maxIncrease: 15, maxDecrease: 8 };

/** The targets that a rider may set. A lean mixture under load overheats the engine. */
export const TARGET_AFR_LIMITS = { min: 11, max: 15, highLoadMax: 14 };

/** Earlier rides stay usable after a recalibration that moves readings by half the finest row step. */
export const MAX_RECALIBRATION_SHIFT_PCT = 1;

export const FIT = {
  /** Noise is correlated for about this long, so shorter observations add no information. */
  maxObservationSeconds: 1,
  /** The standard deviation, in trim points, of a one-second observation is at least this. */
  minNoiseTrim: 1,
  /** Residuals beyond this many standard deviations lose weight (Huber's function). */
  outlierThreshold: 1.5,
  reweightingCount: 4,
  /** Penalty weights in seconds of data. The marginal likelihood selects the smoothness. */
  ridgeWeight: 0.01,
  smoothnessWeights: [0.002, 0.006, 0.02, 0.06, 0.2, 0.6, 3],
  initialSmoothness: { rpm: 0.02, tps: 0.06 },
  curvatureToSlopeRatio: 5,
  /** Smoothness is measured on these scales. Airflow changes fastest at small throttle openings. */
  getRpmPosition: (rpm: number) => rpm / 1000,
  getTpsPosition: (tpsPct: number) => Math.sqrt(tpsPct + 5),
};
