import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { createRevLimiterDetector } from '../engine/revLimiter';
import { getSensorDelayMs } from '../engine/sensorDelay';
import {
  createOperatingPointHistory,
  type TimedOperatingPoint,
} from '../engine/operatingPointHistory';
import type { Condenser, SampleReducer } from './condenser';
import { getChannelValue } from './session';

const MIN_THROTTLE_PCT = 80;
const MIN_DURATION_MS = 1000;
const MIN_RPM_GAIN = 750;
/** A fall to this fraction of the highest RPM is a gear change, which starts another pull. */
const GEAR_CHANGE_RPM_FRACTION = 0.92;
/** An opening throttle or a gear change reads lean for this long, whatever the map. */
const SETTLING_MS = 600;
const CURVE_STEP_RPM = 250;
/** The pulls with the largest RPM gain are kept. */
const MAX_PULL_COUNT = 20;

const pullSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  /** The `t` of the leanest reading, or `startMs` if there is none. */
  focusMs: z.number(),
  startRpm: z.number(),
  endRpm: z.number(),
  /** Means over each RPM step, ascending. `rpm` and `tpsPct` precede `afr` by the sensor delay. */
  curve: z.array(z.object({ rpm: z.number(), tpsPct: z.number(), afr: z.number() })),
});

/** An acceleration at full throttle in one gear. */
export type Pull = z.infer<typeof pullSchema>;

interface Reading extends TimedOperatingPoint {
  afr: number;
}

interface PullCandidate {
  start: TimedOperatingPoint;
  peak: TimedOperatingPoint;
  readings: Reading[];
}

function createPull({ start, peak, readings }: PullCandidate): Pull {
  const steps = groupBy(readings, ({ rpm }) => Math.floor(rpm / CURVE_STEP_RPM));
  return {
    startMs: Math.round(start.t),
    endMs: Math.round(Math.max(peak.t, readings.at(-1)?.t ?? 0)),
    focusMs: maxBy(readings, 'afr')?.t ?? Math.round(start.t),
    startRpm: Math.round(start.rpm),
    endRpm: Math.round(peak.rpm),
    curve: Object.values(steps).map((step) => ({
      rpm: round(meanBy(step, 'rpm')),
      tpsPct: round(meanBy(step, 'tpsPct')),
      afr: round(meanBy(step, 'afr'), 2),
    })),
  };
}

function createPullDetector(): SampleReducer<Pull[]> {
  const history = createOperatingPointHistory();
  const revLimiter = createRevLimiterDetector();
  let pulls: Pull[] = [];
  let candidate: PullCandidate | null = null;

  function endCandidate() {
    if (!candidate) return;
    const { start, peak } = candidate;
    if (peak.t - start.t >= MIN_DURATION_MS && peak.rpm - start.rpm >= MIN_RPM_GAIN) {
      // A rev limiter reads lean whatever the map.
      const readings = candidate.readings.filter(({ rpm }) => !revLimiter.isAtLimit(rpm));
      pulls.push(createPull({ start, peak, readings }));
      pulls = sortBy(pulls, (pull) => pull.startRpm - pull.endRpm).slice(0, MAX_PULL_COUNT);
    }
    candidate = null;
  }

  return {
    add(sample) {
      const { t, rpm, tpsPct } = sample;
      revLimiter.add(sample);
      if (rpm === null || tpsPct === null) return;
      history.add({ t, rpm, tpsPct });
      const point = history.interpolateAt(t - getSensorDelayMs(rpm));
      if (!point || Math.min(point.tpsPct, tpsPct) < MIN_THROTTLE_PCT) {
        endCandidate();
        return;
      }
      if (candidate && point.rpm < candidate.peak.rpm * GEAR_CHANGE_RPM_FRACTION) endCandidate();
      candidate ??= { start: point, peak: point, readings: [] };

      if (point.rpm > candidate.peak.rpm) candidate.peak = point;
      const afr = getChannelValue(sample, 'afr');
      if (afr !== null && point.t - candidate.start.t >= SETTLING_MS) {
        candidate.readings.push({ ...point, t, afr });
      }
    },
    finish() {
      endCandidate();
      return sortBy(pulls, 'startMs');
    },
  };
}

export const PULL_CONDENSER: Condenser<Pull[]> = {
  name: 'pulls',
  getInputKey: () => [1],
  schema: z.array(pullSchema),
  createReducer: createPullDetector,
};
