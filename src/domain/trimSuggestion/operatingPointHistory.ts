import { MAX_SENSOR_DELAY_MS } from '../engine/sensorDelay';
import { PAIRING_GAP_THRESHOLD_MS, TRANSIENT } from './thresholds';

export interface OperatingPoint {
  t: number;
  rpm: number;
  tpsPct: number;
}

/** The recent operating points of one ride, back to the last gap. */
export function createOperatingPointHistory() {
  let points: OperatingPoint[] = [];

  return {
    add(point: OperatingPoint) {
      const intervalMs = point.t - (points.at(-1)?.t ?? -Infinity);
      if (intervalMs <= 0 || intervalMs > PAIRING_GAP_THRESHOLD_MS) points = [];
      points.push(point);
      while ((points[1]?.t ?? Infinity) <= point.t - MAX_SENSOR_DELAY_MS) points.shift();
    },

    /** Returns null if `t` is before the history. */
    interpolateAt(t: number): OperatingPoint | null {
      const laterIndex = points.findIndex((point) => point.t > t);
      const earlier = points[laterIndex - 1];
      const later = points[laterIndex];
      if (!earlier || !later) return null;
      const fraction = (t - earlier.t) / (later.t - earlier.t);
      return {
        t,
        rpm: earlier.rpm + (later.rpm - earlier.rpm) * fraction,
        tpsPct: earlier.tpsPct + (later.tpsPct - earlier.tpsPct) * fraction,
      };
    },

    /** Compares `latest`, the point last added, with its predecessor and the transient window. */
    isThrottleMoving(latest: OperatingPoint): boolean {
      return points.some(
        (point, index) =>
          (point.t >= latest.t - TRANSIENT.windowMs || index === points.length - 2) &&
          Math.abs(point.tpsPct - latest.tpsPct) > TRANSIENT.maxChangePct,
      );
    },
  };
}
