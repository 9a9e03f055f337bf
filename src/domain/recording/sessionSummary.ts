import { z } from 'zod';
import { CHANNEL_KEYS } from '../ecu/telemetry';
import { createMergeableBucket } from './charts/buckets';
import { createFuelCutClassifier } from './charts/fuelCutClassifier';
import { createTileWriter } from './charts/levels';
import type { Condenser, EmitPart, SampleReducer } from './condenser';

const statisticsSchema = z.object({ min: z.number(), mean: z.number(), max: z.number() });

const summarySchema = z.object({
  /** The `t` of the first sample. */
  firstSampleMs: z.number(),
  /** The `t` of the last sample. */
  durationMs: z.number(),
  /** Over every sample. A channel that has no value in the whole ride is absent. */
  channels: z.partialRecord(z.enum(CHANNEL_KEYS), statisticsSchema),
  /** The AFR of the running engine outside fuel cuts, which sets the chart's axis. */
  fuelledAfr: statisticsSchema.optional(),
});

export type SessionSummary = z.infer<typeof summarySchema>;

function createAccumulator() {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let count = 0;
  return {
    addValue: (value: number | null) => {
      if (value === null) return;
      if (value < min) min = value;
      if (value > max) max = value;
      sum += value;
      count++;
    },
    getStatistics: () => (count > 0 ? { min, mean: sum / count, max } : undefined),
  };
}

function createSummarizer(emitPart: EmitPart): SampleReducer<SessionSummary> {
  const accumulators = CHANNEL_KEYS.map((channelKey) => ({ channelKey, ...createAccumulator() }));
  const fuelledAfr = createAccumulator();
  const tileWriter = createTileWriter(emitPart);
  let firstSampleMs: number | undefined;
  let durationMs = 0;

  const classifier = createFuelCutClassifier((sample, isInFuelCut) => {
    if (!isInFuelCut && sample.rpm) fuelledAfr.addValue(sample.afr);
    tileWriter.add(createMergeableBucket(sample, isInFuelCut));
  });

  return {
    add(sample) {
      firstSampleMs ??= sample.t;
      durationMs = sample.t;
      for (const { channelKey, addValue } of accumulators) addValue(sample[channelKey]);
      classifier.add(sample);
    },
    finish() {
      classifier.flush();
      tileWriter.flush();
      const channels: SessionSummary['channels'] = {};
      for (const { channelKey, getStatistics } of accumulators) {
        channels[channelKey] = getStatistics();
      }
      firstSampleMs ??= 0;
      return { firstSampleMs, durationMs, channels, fuelledAfr: fuelledAfr.getStatistics() };
    },
  };
}

/** Its parts are the tiles of the charts' levels. */
export const SUMMARY_CONDENSER: Condenser<SessionSummary> = {
  name: 'summary',
  getInputKey: () => [1],
  schema: summarySchema,
  createReducer: (_inputs, emitPart) => createSummarizer(emitPart),
};
