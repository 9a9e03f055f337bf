import type { SensorValues } from './telemetry';

/**
 * What a working sensor can report, inclusive. Anything else is a fault code or a damaged frame,
 * such as 65535, or the -40 °C of an open circuit.
 */
const SENSOR_RANGES = {
  rpm: { min: 0, max: 25_000 },
  /** Wider than 0 to 100 by the tolerance of a calibration. */
  tpsPct: { min: -10, max: 110 },
  afr: { min: 7, max: 25 },
  /** Up to lambda 10, which is what a wideband reports for air. */
  overRangeAfr: { min: 25, max: 150 },
  /** High enough for the cylinder head of an air-cooled engine. */
  coolantC: { min: -35, max: 250 },
  intakeC: { min: -35, max: 150 },
  batteryV: { min: 1, max: 32 },
  tpsRaw: { min: 0, max: 65_534 },
  signalV: { min: 0, max: 32 },
};

export type SensorKey = keyof typeof SENSOR_RANGES;

/** Returns `value`, or null if the sensor cannot report it. */
export function keepIfPossible(key: SensorKey, value: number | null = null): number | null {
  const range = SENSOR_RANGES[key];
  return value !== null && value >= range.min && value <= range.max ? value : null;
}

/** Sets every impossible field of `values` to null. In place, because it runs on each stored sample. */
export function discardImpossibleValues<Values extends SensorValues>(values: Values): Values {
  const tpsPct = keepIfPossible('tpsPct', values.tpsPct);
  const afr = keepIfPossible('afr', values.afr);
  values.rpm = keepIfPossible('rpm', values.rpm);
  values.tpsPct = tpsPct === null ? null : Math.min(Math.max(tpsPct, 0), 100);
  values.overRangeAfr =
    afr === null ? keepIfPossible('overRangeAfr', values.overRangeAfr ?? values.afr) : null;
  values.afr = afr;
  values.coolantC = keepIfPossible('coolantC', values.coolantC);
  values.intakeC = keepIfPossible('intakeC', values.intakeC);
  values.batteryV = keepIfPossible('batteryV', values.batteryV);
  return values;
}
