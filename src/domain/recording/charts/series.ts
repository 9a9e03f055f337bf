import { CHANNEL_KEYS, type ChannelKey } from '../../ecu/telemetry';
import type { TargetLookup } from '../targetLookup';
import type { Bucket } from './buckets';
import type { TimeWindow } from './timeWindow';

/** Samples that are further apart than this have a gap between them. */
export const CHART_GAP_THRESHOLD_MS = 1500;

export interface ChartPoint {
  t: number;
  value: number;
}

/** In time order. Null breaks the line. */
export type Series = (ChartPoint | null)[];

const hasGap = (earlier: Bucket | undefined, later: Bucket | undefined) =>
  !earlier || !later || later.startMs - earlier.endMs > CHART_GAP_THRESHOLD_MS;

function buildSeries(
  buckets: Bucket[],
  channelKey: ChannelKey,
  selectPoints: (min: ChartPoint, max: ChartPoint, bucket: Bucket) => Series,
): Series {
  const channelIndex = CHANNEL_KEYS.indexOf(channelKey);
  const series: Series = [];
  buckets.forEach((bucket, index) => {
    const extremes = bucket.extremes[channelIndex];
    if (!extremes || hasGap(buckets[index - 1], bucket)) series.push(null);
    if (!extremes) return;
    const min = { t: bucket.startMs + extremes[0], value: extremes[1] };
    const max = { t: bucket.startMs + extremes[2], value: extremes[3] };
    series.push(...selectPoints(min, max, bucket));
  });
  return series;
}

/** Every point is the time and value of a stored sample. */
export function buildChannelSeries(buckets: Bucket[], channelKey: ChannelKey): Series {
  return buildSeries(buckets, channelKey, (min, max) => {
    if (min.t === max.t) return [min];
    return min.t < max.t ? [min, max] : [max, min];
  });
}

/** Each bucket's mean AFR, or the mean throttle of the same samples. */
export function buildMeanSeries(buckets: Bucket[], channelKey: 'afr' | 'tpsPct'): Series {
  return buildSeries(buckets, channelKey, (_min, _max, { startMs, endMs, mixtureSums }) => {
    const [sampleCount, afr, tpsPct] = mixtureSums;
    const value = { afr, tpsPct }[channelKey] / sampleCount;
    return [sampleCount > 0 ? { t: (startMs + endMs) / 2, value } : null];
  });
}

export function buildTargetSeries(throttleSeries: Series, getTargetAfr: TargetLookup): Series {
  return throttleSeries.map((point) => {
    const value = point && getTargetAfr(point.value);
    return point && value !== null ? { t: point.t, value } : null;
  });
}

/** The runs of buckets that are mostly fuel cut. Each extends to the start of the next bucket. */
export function listFuelCutWindows(buckets: Bucket[]): TimeWindow[] {
  const windows: TimeWindow[] = [];
  buckets.forEach((bucket, index) => {
    if (bucket.fuelCutCount * 2 < bucket.sampleCount) return;
    const nextBucket = buckets[index + 1];
    const endMs = nextBucket && !hasGap(bucket, nextBucket) ? nextBucket.startMs : bucket.endMs;
    const lastWindow = windows.at(-1);
    if (lastWindow?.endMs === bucket.startMs) lastWindow.endMs = endMs;
    else windows.push({ startMs: bucket.startMs, endMs });
  });
  return windows;
}
