export const STEP_MS = 10;
export const IDLE_RPM = 1250;

export interface OperatingPoint {
  rpm: number;
  throttlePct: number;
}

/** Yields the operating point of every `STEP_MS` of an endless ride. */
export type Rider = Generator<OperatingPoint, never>;
