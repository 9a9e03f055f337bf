import sortBy from 'lodash/sortBy';
import type { WarningEpisode } from '../warnings/warningEpisode';

/** About two cells to each side of a group's worst episode. */
const AREA_RADIUS = { rpm: 1250, tpsPct: 25 };

export interface EpisodeGroup {
  worst: WarningEpisode;
  episodeCount: number;
}

/** Heat builds up over minutes, so hot episodes belong to no area. */
function isSameArea(first: WarningEpisode, second: WarningEpisode): boolean {
  if (first.kind === 'hot' || second.kind === 'hot') return first.kind === second.kind;
  return (
    Math.abs(first.rpm - second.rpm) <= AREA_RADIUS.rpm &&
    Math.abs(first.tpsPct - second.tpsPct) <= AREA_RADIUS.tpsPct
  );
}

/** Groups `episodes` by area of the map. The worst comes first; at one severity, lean before hot. */
export function groupEpisodes(episodes: WarningEpisode[]): EpisodeGroup[] {
  const worstFirst = sortBy(episodes, [
    ({ severity }) => severity !== 'danger',
    ({ kind }) => kind !== 'lean',
    ({ excess }) => -excess,
  ]);
  const groups: EpisodeGroup[] = [];
  for (const episode of worstFirst) {
    const group = groups.find(({ worst }) => isSameArea(worst, episode));
    if (group) group.episodeCount++;
    else groups.push({ worst: episode, episodeCount: 1 });
  }
  return groups;
}
