import type { OperatingPoint } from '../fuelMap/trimTable';

export interface TimedOperatingPoint extends OperatingPoint {
  t: number;
}

/** A longer interval between samples is a gap. One lost sample at 2 Hz is not. */
const MAX_INTERVAL_MS = 1200;
const HISTORY_DURATION_MS = 2000;

/** The recent operating points of one ride, back to the last gap. */
export function createOperatingPointHistory() {
  let points: TimedOperatingPoint[] = [];

  /** The index of the last point at or before `t`, or -1. */
  function findIndexAt(t: number): number {
    let index = points.length - 1;
    while (index >= 0 && (points[index]?.t ?? t) > t) index--;
    return index;
  }

  return {
    /** Returns the interval since the previous point in ms, or null after a gap. */
    add(point: TimedOperatingPoint): number | null {
      const intervalMs = point.t - (points.at(-1)?.t ?? -Infinity);
      const isContinuous = intervalMs > 0 && intervalMs <= MAX_INTERVAL_MS;
      if (!isContinuous) points = [];
      points.push(point);
      while ((points[1]?.t ?? Infinity) <= point.t - HISTORY_DURATION_MS) points.shift();
      return isContinuous ? intervalMs : null;
    },

    /** Returns null if `t` is outside the history. */
    interpolateAt(t: number): TimedOperatingPoint | null {
      const earlierIndex = findIndexAt(t);
      const earlier = points[earlierIndex];
      const later = points[earlierIndex + 1];
      if (!earlier || !later) return null;
      const fraction = (t - earlier.t) / (later.t - earlier.t);
      return {
        t,
        rpm: earlier.rpm + (later.rpm - earlier.rpm) * fraction,
        tpsPct: earlier.tpsPct + (later.tpsPct - earlier.tpsPct) * fraction,
      };
    },

    /** The extremes of the throttle over the points that enclose `startMs` to `endMs`. */
    getThrottleRange(startMs: number, endMs: number) {
      const range = { minPct: Infinity, maxPct: -Infinity };
      let index = Math.max(0, findIndexAt(startMs));
      for (let point = points[index]; point; point = points[++index]) {
        if (point.tpsPct < range.minPct) range.minPct = point.tpsPct;
        if (point.tpsPct > range.maxPct) range.maxPct = point.tpsPct;
        if (point.t >= endMs) break;
      }
      return range;
    },
  };
}
