import round from 'lodash/round';
import { hasWidebandInStatus } from '../../../src/domain/firmware/firmwareVersion';
import type { DiagnosticReading } from '../../../src/domain/protocol/commands';
import { computeTpsPct } from '../../../src/domain/tps/tpsCalibration';
import type { SensorReadings, SimulatorOptions } from '../options';

const MILLIVOLTS_PER_COUNT = 5000 / 1023;

const roundNullable = (value: number | null, decimalPlaces: number) =>
  value === null ? null : round(value, decimalPlaces);

export function buildTelemetryFrame(
  readings: SensorReadings,
  uptimeMs: number,
  { tpsCalibration, hasOptionalFields }: SimulatorOptions,
): object {
  return {
    type: 'tele',
    rpm: readings.rpm,
    // Uncalibrated, `tps` carries raw counts, which exposes an app that shows it as a percentage.
    tps: round(computeTpsPct(readings.tpsRaw, tpsCalibration) ?? readings.tpsRaw, 2),
    afr: roundNullable(readings.afr, 2),
    clt: roundNullable(readings.coolantC, 1),
    iat: roundNullable(readings.intakeC, 1),
    ...(hasOptionalFields && { uptimeMs: Math.round(uptimeMs), batteryV: readings.batteryV }),
  };
}

export function buildStatusFrame({ firmwareVersion, isWidebandPolling }: SimulatorOptions): object {
  // Before 0.42 `wb` is always 0, which exposes an app that does not ignore it.
  const wb = hasWidebandInStatus(firmwareVersion) && isWidebandPolling ? 1 : 0;
  return { type: 'status', wb, fw: firmwareVersion };
}

export function buildDiagnosticRows(readings: SensorReadings): DiagnosticReading[] {
  const { rpm, tpsRaw, afr, coolantC, intakeC, batteryV } = readings;
  const rows: [key: string, label: string, value: number | null, unit: string][] = [
    ['rpm', 'Engine speed', rpm, 'rpm'],
    ['tps', 'Throttle position', round(tpsRaw), 'count'],
    ['tpsVoltage', 'Throttle sensor', round(tpsRaw * MILLIVOLTS_PER_COUNT), 'mV'],
    ['widebandVoltage', 'Wideband sensor', round(Math.max(0, ((afr ?? 0) - 7.35) * 332)), 'mV'],
    ['battery', 'Battery', round(batteryV * 1000), 'mV'],
    ['coolant', 'Coolant', roundNullable(coolantC, 1), 'C'],
    ['intake', 'Intake air', roundNullable(intakeC, 1), 'C'],
  ];
  return rows.map(([key, label, value, unit]) => ({ key, label, value, unit }));
}
