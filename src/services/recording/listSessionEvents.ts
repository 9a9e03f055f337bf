import sortBy from 'lodash/sortBy';
import type { Repositories } from '../../db/createRepositories';
import { PULL_CONDENSER } from '../../domain/recording/pulls';
import type { SessionEvent } from '../../domain/recording/sessionEvent';
import { WARNING_CONDENSER } from '../../domain/warnings/warningDetector';
import type { SessionCache, SessionKey } from './sessionCache';

const MAX_MARKER_DISTANCE_MS = 1000;

/** In the order of their `focusMs`. */
export async function listSessionEvents(
  { samples, sessionMarkers }: Repositories,
  sessionCache: SessionCache,
  session: SessionKey,
): Promise<SessionEvent[]> {
  const pulls = await sessionCache.load(session, PULL_CONDENSER);
  const events: SessionEvent[] = pulls.map((pull) => ({ kind: 'pull', ...pull }));
  events.push(...(await sessionCache.load(session, WARNING_CONDENSER)));
  for (const t of await sessionMarkers.listTimesMs(session.id)) {
    const sample = await samples.findNearest(session.id, t, MAX_MARKER_DISTANCE_MS);
    events.push({ kind: 'marker', startMs: t, endMs: t, focusMs: t, sample });
  }
  return sortBy(events, 'focusMs');
}
