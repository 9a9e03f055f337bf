/** Behaviours of real engines and sensors that can mislead a tuner. */
export interface EngineBehaviors {
  /** The stock ECU holds AFR 14.7 up to 22 % throttle and 6,000 rpm, whatever the trim. */
  hasClosedLoop: boolean;
  /** Cuts fuel at 9,500 rpm. */
  hasRevLimiter: boolean;
  /** The fuel supply saturates, at full throttle from about 6,500 rpm, whatever the trim. */
  hasFuelStarvation: boolean;
  /** At low airflow the sensor reads lean and hardly follows the trim. */
  hasExhaustLeak: boolean;
  /** What the closed throttle reads. */
  restingThrottlePct: number;
  /** Added to the exhaust's transport delay, up to `MAX_SENSOR_DELAY_MS`. */
  sensorDelayMs: number;
  /** The resolution of a filtered, digital wideband output; 0 for an analogue one. */
  afrStep: number;
}

export const DEFAULT_BEHAVIORS: EngineBehaviors = {
  hasClosedLoop: false,
  hasRevLimiter: false,
  hasFuelStarvation: false,
  hasExhaustLeak: false,
  restingThrottlePct: 0,
  sensorDelayMs: 0,
  afrStep: 0,
};
