/** Exhaust gas reaches the sensor after `rpmMilliseconds / rpm`. */
const TYPICAL_DELAY = { rpmMilliseconds: 750_000, minMs: 80, maxMs: 600 };

/** The delay of the slowest supported sensor. */
export const MAX_SENSOR_DELAY_MS = 1000;

/** The time from a combustion to its AFR reading, with a typical sensor. */
export function getSensorDelayMs(rpm: number): number {
  const { rpmMilliseconds, minMs, maxMs } = TYPICAL_DELAY;
  return Math.min(Math.max(rpmMilliseconds / rpm, minMs), maxMs);
}
