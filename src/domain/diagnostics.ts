import type { DiagnosticReading } from './protocol/commands';

const isRawThrottle = ({ key, unit }: DiagnosticReading) => key === 'tps' && unit === 'count';

/** Returns the throttle sensor's counts, or null if `readings` has none. */
export function findTpsRaw(readings: DiagnosticReading[] | null): number | null {
  return readings?.find(isRawThrottle)?.value ?? null;
}
