import { z } from 'zod';

const episodeShape = {
  /** When the readings left their normal range, which is before the warning. */
  startMs: z.number(),
  endMs: z.number(),
  /** `caution` needs tuning or attention; `danger` can damage the engine. */
  severity: z.enum(['caution', 'danger']),
  /** The sustained AFR over the target, or °C over the limit. Ranks episodes of one severity. */
  excess: z.number(),
  /** The `t` of the worst sample, which the fields of each kind describe. */
  focusMs: z.number(),
};

const leanEpisodeSchema = z.object({
  ...episodeShape,
  kind: z.literal('lean'),
  rpm: z.number(),
  tpsPct: z.number(),
  /** Null for a reading above the sensor's range. */
  afr: z.number().nullable(),
  targetAfr: z.number(),
});

const hotEpisodeSchema = z.object({
  ...episodeShape,
  kind: z.literal('hot'),
  coolantC: z.number(),
});

export const warningEpisodeSchema = z.discriminatedUnion('kind', [
  leanEpisodeSchema,
  hotEpisodeSchema,
]);

export type WarningEpisode = z.infer<typeof warningEpisodeSchema>;
export type WarningKind = WarningEpisode['kind'];

/** True if `episode` has the higher severity, or the same and more than `minExcessGain` more excess. */
export function isWorseThan(
  episode: WarningEpisode,
  other: WarningEpisode,
  minExcessGain = 0,
): boolean {
  if (episode.severity !== other.severity) return episode.severity === 'danger';
  return episode.excess > other.excess + minExcessGain;
}
