import type { Sample } from '../recording/session';
import { isWorseThan, type WarningEpisode } from './warningEpisode';

/** One lost sample at 2 Hz is not a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 1100;
/** A warning outlasts its cause, so that it does not flicker and is still there at the next glance. */
const HOLD_DURATION_MS = 2000;

/**
 * Takes every sample in time order, and returns an episode that ends at `sample` if that confirms
 * the fault. During an `activeEpisode`, its thresholds are lower.
 */
export type FaultCheck = (
  sample: Sample,
  activeEpisode: WarningEpisode | null,
) => WarningEpisode | null;

const getSampleScore = (episode: WarningEpisode) =>
  episode.kind === 'hot' ? episode.coolantC : (episode.afr ?? Infinity) - episode.targetAfr;

function extendEpisode(episode: WarningEpisode, finding: WarningEpisode): WarningEpisode {
  const worstSample = getSampleScore(finding) > getSampleScore(episode) ? finding : episode;
  const { severity, excess } = isWorseThan(finding, episode) ? finding : episode;
  return { ...worstSample, severity, excess, startMs: episode.startMs, endMs: finding.endMs };
}

/** Returns a function that takes every sample and gives the episode that is warning, if any. */
export function createEpisodeTracker(
  checkFault: FaultCheck,
): (sample: Sample) => WarningEpisode | null {
  let episode: WarningEpisode | null = null;
  let previousEndMs = -Infinity;

  return (sample) => {
    if (episode && sample.t - episode.endMs > HOLD_DURATION_MS) {
      previousEndMs = episode.endMs;
      episode = null;
    }
    const finding = checkFault(sample, episode);
    if (!finding) return episode;

    episode = episode
      ? extendEpisode(episode, finding)
      : { ...finding, startMs: Math.max(finding.startMs, previousEndMs) };
    return episode;
  };
}
