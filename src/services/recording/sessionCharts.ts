import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from '../../domain/engine/sensorDelay';
import type { OperatingPoint } from '../../domain/fuelMap/trimTable';
import { bucketSamples, mergeBuckets, type Bucket } from '../../domain/recording/charts/buckets';
import { FUEL_CUT_CONTEXT_MS } from '../../domain/recording/charts/fuelCutClassifier';
import {
  listTileNames,
  selectBucketDurationMs,
  tileSchema,
} from '../../domain/recording/charts/levels';
import { CHART_GAP_THRESHOLD_MS } from '../../domain/recording/charts/series';
import type { TimeWindow } from '../../domain/recording/charts/timeWindow';
import type { Sample } from '../../domain/recording/session';
import { SUMMARY_CONDENSER } from '../../domain/recording/sessionSummary';
import { createTargetLookup, type TargetLookup } from '../../domain/recording/targetLookup';
import { createOperatingPointHistory } from '../../domain/engine/operatingPointHistory';
import type { ServiceContext } from '../serviceContext';
import type { SessionCache } from './sessionCache';

/** A line continues to a sample outside the window, whose class needs its own neighbours. */
const SAMPLE_MARGIN_MS = CHART_GAP_THRESHOLD_MS + FUEL_CUT_CONTEXT_MS;

export interface ChartData {
  window: TimeWindow;
  /** They extend slightly beyond `window`. */
  buckets: Bucket[];
  /** 0 if each bucket is one sample. */
  bucketDurationMs: number;
}

/** The queries behind a session's charts. The cost of each is independent of the ride's length. */
export interface SessionCharts {
  /** `window` lies within the session, whose summary has been loaded. */
  loadData: (sessionId: string, window: TimeWindow) => Promise<ChartData>;
  loadTargets: (serial: string) => Promise<TargetLookup>;
  /** The sample nearest to `timeMs`, or null inside a gap. */
  findSampleAt: (sessionId: string, timeMs: number) => Promise<Sample | null>;
  findAdjacentSample: (
    sessionId: string,
    timeMs: number,
    direction: 1 | -1,
  ) => Promise<Sample | null>;
  /** Where the engine ran when it produced the AFR of `sample`. Null without RPM or throttle. */
  findOperatingPoint: (sessionId: string, sample: Sample) => Promise<OperatingPoint | null>;
}

export function createSessionCharts(
  { repositories: { rowTargets, samples } }: ServiceContext,
  sessionCache: SessionCache,
): SessionCharts {
  async function loadBuckets(sessionId: string, window: TimeWindow, durationMs: number) {
    const marginMs = durationMs + SAMPLE_MARGIN_MS;
    const [startMs, endMs] = [window.startMs - marginMs, window.endMs + marginMs];
    const tileNames = listTileNames(window, durationMs);
    if (!tileNames) {
      return bucketSamples(await samples.listBetween(sessionId, startMs, endMs), durationMs);
    }
    const tiles = await sessionCache.loadParts(sessionId, SUMMARY_CONDENSER, tileNames, tileSchema);
    const isInRange = (bucket: Bucket) => bucket.endMs >= startMs && bucket.startMs <= endMs;
    return mergeBuckets(tiles.flat().filter(isInRange), durationMs);
  }

  return {
    async loadData(sessionId, window) {
      const bucketDurationMs = selectBucketDurationMs(window);
      const buckets = await loadBuckets(sessionId, window, bucketDurationMs);
      return { window, buckets, bucketDurationMs };
    },

    loadTargets: async (serial) => createTargetLookup(await rowTargets.list(serial)),

    findSampleAt: (sessionId, timeMs) =>
      samples.findNearest(sessionId, timeMs, CHART_GAP_THRESHOLD_MS / 2),

    findAdjacentSample: samples.findAdjacent,

    async findOperatingPoint(sessionId, sample) {
      if (sample.rpm === null || sample.tpsPct === null) return null;
      const history = createOperatingPointHistory();
      const startMs = sample.t - MAX_SENSOR_DELAY_MS;
      for (const { t, rpm, tpsPct } of await samples.listBetween(sessionId, startMs, sample.t)) {
        if (rpm !== null && tpsPct !== null) history.add({ t, rpm, tpsPct });
      }
      // Just after a gap, the sample's own values are the nearest that are known.
      const point = history.interpolateAt(sample.t - getSensorDelayMs(sample.rpm));
      return { rpm: point?.rpm ?? sample.rpm, tpsPct: point?.tpsPct ?? sample.tpsPct };
    },
  };
}
