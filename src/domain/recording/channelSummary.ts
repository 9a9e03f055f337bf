import sortBy from 'lodash/sortBy';

/** Samples that are further apart than this have a gap between them. */
export const CHART_GAP_THRESHOLD_MS = 1500;

type ValuePoint = [t: number, value: number];

/** A null value breaks the line. */
type ChartPoint = [t: number, value: number | null];

export interface ChannelSummary {
  min: number;
  max: number;
  mean: number;
  /** In time order: the first and last value, and each bucket's extremes and longest gap. */
  points: ChartPoint[];
}

interface Bucket {
  index: number;
  min: ValuePoint;
  max: ValuePoint;
  longestGap: { start: ValuePoint; end: ValuePoint; durationMs: number } | null;
}

function getBucketPoints({ min, max, longestGap: gap }: Bucket): ChartPoint[] {
  if (!gap) return [min, max];
  return [min, max, gap.start, [gap.start[0] + gap.durationMs / 2, null], gap.end];
}

/** Reduces one channel's values, added in time order, in memory proportional to the bucket count. */
export function createChannelSummarizer(bucketDurationMs: number) {
  const buckets: Bucket[] = [];
  let bucket: Bucket | undefined;
  let firstPoint: ValuePoint | undefined;
  let lastPoint: ValuePoint | undefined;
  let isAfterNull = false;
  let valueSum = 0;
  let valueCount = 0;

  function addValue(t: number, value: number | null): void {
    if (value === null) {
      isAfterNull = true;
      return;
    }
    const point: ValuePoint = [t, value];
    const index = Math.floor(t / bucketDurationMs);
    if (bucket?.index !== index) {
      bucket = { index, min: point, max: point, longestGap: null };
      buckets.push(bucket);
    }
    if (value < bucket.min[1]) bucket.min = point;
    if (value > bucket.max[1]) bucket.max = point;

    if (lastPoint) {
      const durationMs = t - lastPoint[0];
      const isGap = isAfterNull || durationMs > CHART_GAP_THRESHOLD_MS;
      if (isGap && durationMs > (bucket.longestGap?.durationMs ?? 0)) {
        bucket.longestGap = { start: lastPoint, end: point, durationMs };
      }
    }
    firstPoint ??= point;
    lastPoint = point;
    isAfterNull = false;
    valueSum += value;
    valueCount++;
  }

  /** Null if every value was null. */
  function getSummary(): ChannelSummary | null {
    if (!firstPoint || !lastPoint) return null;
    return {
      min: Math.min(...buckets.map(({ min }) => min[1])),
      max: Math.max(...buckets.map(({ max }) => max[1])),
      mean: valueSum / valueCount,
      points: sortBy([firstPoint, ...buckets.flatMap(getBucketPoints), lastPoint], ([t]) => t),
    };
  }

  return { addValue, getSummary };
}
