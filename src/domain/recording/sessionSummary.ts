import { z } from 'zod';
import type { Condenser } from './condenser';
import type { Sample } from './session';
import { CHANNEL_KEYS, type ChannelKey } from '../ecu/telemetry';
import { createChannelSummarizer, type ChannelSummary } from './channelSummary';

const BUCKET_DURATION_MS = 8000;

/** Everything that the charts and statistics need. */
export interface SessionSummary {
  /** The `t` of the last sample. */
  durationMs: number;
  /** A channel that has no value in the whole ride is absent. */
  channels: Partial<Record<ChannelKey, ChannelSummary>>;
}

function createSessionSummarizer() {
  let durationMs = 0;
  const summarizers = CHANNEL_KEYS.map((channelKey) => ({
    channelKey,
    ...createChannelSummarizer(BUCKET_DURATION_MS),
  }));

  function addSample(sample: Sample): void {
    durationMs = sample.t;
    for (const { channelKey, addValue } of summarizers) {
      addValue(sample.t, sample[channelKey]);
    }
  }

  function getSummary(): SessionSummary {
    const channels: SessionSummary['channels'] = {};
    for (const summarizer of summarizers) {
      const channelSummary = summarizer.getSummary();
      if (channelSummary) channels[summarizer.channelKey] = channelSummary;
    }
    return { durationMs, channels };
  }

  return { add: addSample, finish: getSummary };
}

const channelSchema = z.object({
  min: z.number(),
  max: z.number(),
  mean: z.number(),
  points: z.array(z.tuple([z.number(), z.number().nullable()])),
});

export const SUMMARY_CONDENSER: Condenser<SessionSummary> = {
  name: 'summary',
  getInputKey: () => [1],
  schema: z.object({
    durationMs: z.number(),
    channels: z.partialRecord(z.enum(CHANNEL_KEYS), channelSchema),
  }),
  createReducer: createSessionSummarizer,
};

/** The first sample's position in the ride, from 0 to 1. Every sample has an RPM. */
export function getFirstSampleFraction({ channels, durationMs }: SessionSummary): number {
  return (channels.rpm?.points[0]?.[0] ?? 0) / Math.max(durationMs, 1);
}
