import { z } from 'zod';
import { TEMPERATURE_UNITS } from '../display/units';
import type { Condenser, CondenserInputs } from '../recording/condenser';
import type { Sample } from '../recording/session';
import { createEpisodeTracker } from './episodeTracker';
import { createHotCheck } from './hotCheck';
import { DEFAULT_HOT_LIMIT_C } from './hotLimit';
import { createLeanCheck } from './leanCheck';
import { warningEpisodeSchema, type WarningEpisode } from './warningEpisode';

export type WarningSettings = Pick<CondenserInputs, 'storedTargets' | 'hotLimitC' | 'tempUnit'>;

/**
 * Takes every sample in time order, and returns the episodes that are warning after it. `kind` and
 * `startMs` identify an episode from one call to the next.
 */
export type WarningDetector = (sample: Sample) => WarningEpisode[];

export function createWarningDetector(settings: WarningSettings): WarningDetector {
  const { storedTargets, hotLimitC, tempUnit } = settings;
  const trackers = [
    createLeanCheck(storedTargets),
    createHotCheck(hotLimitC ?? DEFAULT_HOT_LIMIT_C, TEMPERATURE_UNITS[tempUnit]),
  ].map(createEpisodeTracker);

  return (sample) => {
    const episodes = [];
    for (const trackEpisode of trackers) {
      const episode = trackEpisode(sample);
      if (episode) episodes.push(episode);
    }
    return episodes;
  };
}

/** The episodes of a session, in the order in which they warned. */
export const WARNING_CONDENSER: Condenser<WarningEpisode[]> = {
  name: 'warnings',
  getInputKey: ({ storedTargets, hotLimitC, tempUnit }) => [1, storedTargets, hotLimitC, tempUnit],
  schema: z.array(warningEpisodeSchema),
  createReducer(settings) {
    const detectWarnings = createWarningDetector(settings);
    const episodes = new Map<string, WarningEpisode>();
    return {
      add(sample) {
        for (const episode of detectWarnings(sample)) {
          episodes.set(`${episode.kind} ${episode.startMs}`, episode);
        }
      },
      finish: () => [...episodes.values()],
    };
  },
};
