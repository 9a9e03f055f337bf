import { keepIfPossible, type SensorKey } from './sensorRanges';

/** By "key unit", or by the unit alone. */
const SENSOR_KEYS = new Map<string, SensorKey>([
  ['tps count', 'tpsRaw'],
  ['tps pct', 'tpsPct'],
  ['battery mV', 'batteryV'],
  ['coolant C', 'coolantC'],
  ['intake C', 'intakeC'],
  ['mV', 'signalV'],
  ['rpm', 'rpm'],
]);

/** Applies `SENSOR_RANGES` to a `getDiag` row. A row of an unknown sensor is returned as it is. */
export function discardImpossibleDiagnostic<
  Row extends { key: string; unit: string; value: number | null },
>(row: Row): Row {
  const sensorKey = SENSOR_KEYS.get(`${row.key} ${row.unit}`) ?? SENSOR_KEYS.get(row.unit);
  if (!sensorKey || row.value === null) return row;
  const value = row.unit === 'mV' ? row.value / 1000 : row.value;
  return keepIfPossible(sensorKey, value) === null ? { ...row, value: null } : row;
}
