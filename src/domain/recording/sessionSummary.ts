import type { Sample } from './session';
import { CHANNEL_KEYS, type ChannelKey } from '../ecu/telemetry';
import { createChannelSummarizer, type ChannelSummary } from './channelSummary';

/** At two points per bucket, this is about one point per pixel of a phone's chart. */
const BUCKET_COUNT = 150;

/** Everything that the charts and statistics need. Its size does not depend on the ride's length. */
export interface SessionSummary {
  /** The `t` of the last sample. */
  durationMs: number;
  /** A channel that has no value in the whole ride is absent. */
  channels: Partial<Record<ChannelKey, ChannelSummary>>;
}

/** Builds a summary from pages of samples, added in time order. */
export function createSessionSummarizer(durationMs: number) {
  const summarizers = CHANNEL_KEYS.map((channelKey) => ({
    channelKey,
    ...createChannelSummarizer((durationMs + 1) / BUCKET_COUNT),
  }));

  function addSamples(samples: Sample[]): void {
    for (const { channelKey, addValue } of summarizers) {
      for (const sample of samples) addValue(sample.t, sample[channelKey]);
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

  return { addSamples, getSummary };
}

/** The first sample's position in the ride, from 0 to 1. Every sample has an RPM. */
export function getFirstSampleFraction({ channels, durationMs }: SessionSummary): number {
  return (channels.rpm?.points[0]?.[0] ?? 0) / Math.max(durationMs, 1);
}
