import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { EVENT_KINDS } from '../../../constants/sessionEvents';
import { formatInUnit, type DisplayUnit } from '../../../domain/display/units';
import type { Sample } from '../../../domain/recording/session';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import type { EpisodeGroup } from '../../../domain/report/episodeGroups';
import type { WarningEpisode } from '../../../domain/warnings/warningEpisode';
import { formatCount } from '../../../utils/format';
import type { RowContent } from './ReportRow';

interface Units {
  mixture: DisplayUnit;
  temperature: DisplayUnit;
}

const describePoint = ({ rpm, tpsPct }: Pick<Sample, 'rpm' | 'tpsPct'>) =>
  compact([
    rpm !== null && `${Math.round(rpm)} rpm`,
    tpsPct !== null && `${Math.round(tpsPct)} % throttle`,
  ]).join(', ');

function describeEpisode(episode: WarningEpisode, { mixture, temperature }: Units): string {
  if (episode.kind === 'hot') {
    return `Up to ${formatInUnit(episode.coolantC, temperature)} ${temperature.symbol}`;
  }
  const { afr } = episode;
  const reading =
    afr === null ? 'Off the scale' : `${mixture.symbol} ${formatInUnit(afr, mixture)}`;
  return `${reading} at ${describePoint(episode)}`;
}

export function buildEpisodeRow({ worst, episodeCount }: EpisodeGroup, units: Units): RowContent {
  const { label } = EVENT_KINDS[worst.kind];
  const countText = episodeCount === 2 ? 'twice' : `${episodeCount} times`;
  return {
    title: episodeCount === 1 ? label : `${label}, ${countText}`,
    detail: describeEpisode(worst, units),
    tone: worst.severity === 'danger' ? 'danger' : 'warning',
    event: worst,
  };
}

export function buildMarkerRows(events: SessionEvent[]): RowContent[] {
  const { label, tone } = EVENT_KINDS.marker;
  return events
    .filter((event) => event.kind === 'marker')
    .map((event) => {
      const pointText = event.sample ? describePoint(event.sample) : '';
      return { title: label, detail: pointText || 'No readings at that moment', tone, event };
    });
}

/** One row for all pulls, which opens the leanest. Null without pulls. */
export function buildPullRow(events: SessionEvent[], { mixture }: Units): RowContent | null {
  const pulls = events.filter((event) => event.kind === 'pull');
  const leanest = maxBy(pulls, ({ curve }) => Math.max(0, ...curve.map(({ afr }) => afr)));
  if (!leanest) return null;
  const afrs = pulls.flatMap(({ curve }) => curve.map(({ afr }) => afr));
  const extremes = [Math.min(...afrs), Math.max(...afrs)].map((afr) => formatInUnit(afr, mixture));
  return {
    title: formatCount(pulls.length, 'full-throttle pull'),
    detail:
      afrs.length > 0 ? `${mixture.symbol} ${uniq(extremes).join(' to ')}` : 'No mixture reading',
    tone: EVENT_KINDS.pull.tone,
    event: leanest,
  };
}
