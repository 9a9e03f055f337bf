import { CHANNEL_KEYS } from '../../ecu/telemetry';
import { isOverrun } from '../../engine/fuelCut';
import { getChannelValue, type Sample } from '../session';
import { createFuelCutClassifier } from './fuelCutClassifier';

/** Each offset is from the bucket's `startMs` to the first sample with that value. */
type Extremes = [minOffsetMs: number, min: number, maxOffsetMs: number, max: number];

type MixtureSums = [sampleCount: number, afrSum: number, tpsPctSum: number];

/** Consecutive samples, reduced to what a chart draws of them. */
export interface Bucket {
  /** The `t` of the first sample. */
  startMs: number;
  /** The `t` of the last sample. */
  endMs: number;
  sampleCount: number;
  fuelCutCount: number;
  /** In the order of `CHANNEL_KEYS`. Null for a channel without a value. */
  extremes: (Extremes | null)[];
  /** Over the samples of a running engine, outside fuel cuts and engine braking. */
  mixtureSums: MixtureSums;
}

function getMixtureSums({ rpm, tpsPct, afr }: Sample): MixtureSums {
  const isCounted = rpm && tpsPct !== null && afr !== null && !isOverrun({ rpm, tpsPct });
  return isCounted ? [1, afr, tpsPct] : [0, 0, 0];
}

function createSampleBucket(sample: Sample, isInFuelCut: boolean): Bucket {
  return {
    startMs: sample.t,
    endMs: sample.t,
    sampleCount: 1,
    fuelCutCount: Number(isInFuelCut),
    extremes: CHANNEL_KEYS.map((channelKey) => {
      const value = getChannelValue(sample, channelKey);
      return value === null ? null : [0, value, 0, value];
    }),
    mixtureSums: getMixtureSums(sample),
  };
}

/** Omits the AFR of a fuel cut, which would otherwise be the maximum of nearly every merged bucket. */
export function createMergeableBucket(sample: Sample, isInFuelCut: boolean): Bucket {
  const values = isInFuelCut ? { ...sample, afr: null, overRangeAfr: null } : sample;
  return createSampleBucket(values, isInFuelCut);
}

function mergeBucket(target: Bucket, source: Bucket) {
  const offsetMs = source.startMs - target.startMs;
  target.endMs = source.endMs;
  target.sampleCount += source.sampleCount;
  target.fuelCutCount += source.fuelCutCount;
  target.mixtureSums[0] += source.mixtureSums[0];
  target.mixtureSums[1] += source.mixtureSums[1];
  target.mixtureSums[2] += source.mixtureSums[2];
  source.extremes.forEach((extremes, index) => {
    if (!extremes) return;
    const merged = (target.extremes[index] ??= [0, Infinity, 0, -Infinity]);
    if (extremes[1] < merged[1]) {
      merged[0] = extremes[0] + offsetMs;
      merged[1] = extremes[1];
    }
    if (extremes[3] > merged[3]) {
      merged[2] = extremes[2] + offsetMs;
      merged[3] = extremes[3];
    }
  });
}

/** Merges buckets, added in time order, into one for each multiple of `durationMs`. */
export function createBucketMerger(durationMs: number, onBucket: (bucket: Bucket) => void) {
  let merged: Bucket | null = null;
  let limitMs = 0;

  function flush() {
    if (merged) onBucket(merged);
    merged = null;
  }

  function add(bucket: Bucket) {
    const { startMs } = bucket;
    if (startMs >= limitMs) flush();
    if (!merged) {
      merged = {
        startMs,
        endMs: startMs,
        sampleCount: 0,
        fuelCutCount: 0,
        extremes: CHANNEL_KEYS.map(() => null),
        mixtureSums: [0, 0, 0],
      };
      limitMs = (Math.floor(startMs / durationMs) + 1) * durationMs;
    }
    mergeBucket(merged, bucket);
  }

  return { add, flush };
}

export function mergeBuckets(buckets: Bucket[], durationMs: number): Bucket[] {
  const mergedBuckets: Bucket[] = [];
  const merger = createBucketMerger(durationMs, (bucket) => mergedBuckets.push(bucket));
  buckets.forEach(merger.add);
  merger.flush();
  return mergedBuckets;
}

/** A `durationMs` of 0 gives each sample its own bucket, with all its values. */
export function bucketSamples(samples: Sample[], durationMs: number): Bucket[] {
  const buckets: Bucket[] = [];
  const createBucket = durationMs === 0 ? createSampleBucket : createMergeableBucket;
  const classifier = createFuelCutClassifier((sample, isInFuelCut) =>
    buckets.push(createBucket(sample, isInFuelCut)),
  );
  for (const sample of samples) classifier.add(sample);
  classifier.flush();
  return durationMs === 0 ? buckets : mergeBuckets(buckets, durationMs);
}
