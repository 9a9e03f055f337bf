import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { Session } from '../../domain/recording/session';
import type { TuningSession } from '../../domain/trimSuggestion/analysis/observations';
import { TUNING_CONDENSER } from '../../domain/trimSuggestion/condense/tuningCondenser';
import { findSessionConflict } from '../../domain/trimSuggestion/sessionConflict';
import { getElement } from '../../utils/getElement';
import type { CoreServices } from '../createCoreServices';
import { getSession } from '../recording/getSession';
import type { SessionCache } from '../recording/sessionCache';
import { assertNoConflict } from './assertNoConflict';
import { loadControllerSetup } from './controllerSetup';

export type TuningDependencies = CoreServices & { sessionCache: SessionCache };

/** The oldest maps differ most from the present one, so they stay in the check for good. */
const EARLIER_MAP_COUNT = { oldest: 3, newest: 5 };

/** Returns the rides oldest first. Throws if they cannot be combined. */
async function getSelectedSessions(dependencies: TuningDependencies, sessionIds: string[]) {
  const { repositories } = dependencies;
  const sessions = await Promise.all(sessionIds.map((id) => getSession(repositories, id)));
  const setup = await loadControllerSetup(dependencies, getElement(sessions, 0).serial);
  for (const session of sessions) {
    assertNoConflict(session.id, findSessionConflict(session, setup, sessions[0]));
  }
  return sortBy(sessions, 'startedAt');
}

/** The longest compatible ride on each other map before the last of `selected`, oldest first. */
function listEarlierSessions(allSessions: Session[], selected: Session[]) {
  const latest = getElement(selected, selected.length - 1);
  const candidates = allSessions.filter(
    (candidate) =>
      candidate.startedAt < latest.startedAt &&
      candidate.tableHash !== latest.tableHash &&
      !selected.some(({ id }) => id === candidate.id) &&
      findSessionConflict(candidate, latest) === null,
  );
  const longestByMap = uniqBy(sortBy(candidates, 'sampleCount').reverse(), 'tableHash');
  const { oldest, newest } = EARLIER_MAP_COUNT;
  return sortBy(longestByMap, 'startedAt').filter(
    (_candidate, index) => index < oldest || index >= longestByMap.length - newest,
  );
}

interface LoadOptions {
  signal?: AbortSignal;
  /** Receives the share of the samples that has been condensed. */
  onProgress: (progressPct: number) => void;
}

/** Loads the condensed rides of an analysis, without a check for conflicts. */
export async function loadCondensedSessions(
  dependencies: TuningDependencies,
  selected: Session[],
  allSessions: Session[],
  { signal, onProgress }: LoadOptions,
) {
  const earlier = listEarlierSessions(allSessions, selected);
  const totalSampleCount = Math.max(1, sumBy([...selected, ...earlier], 'sampleCount'));
  let loadedSampleCount = 0;

  async function loadCondensed(sessions: Session[]) {
    const results: TuningSession[] = [];
    for (const session of sessions) {
      const { trimTable, sampleCount } = session;
      if (!trimTable || signal?.aborted) continue;
      const reportProgress = (progressPct: number) =>
        onProgress(
          Math.floor((100 * loadedSampleCount + progressPct * sampleCount) / totalSampleCount),
        );
      const condensed = await dependencies.sessionCache.load(
        session,
        TUNING_CONDENSER,
        reportProgress,
      );
      reportProgress(100);
      loadedSampleCount += sampleCount;
      results.push({ trimTable, condensed });
    }
    return results;
  }

  return {
    sessions: await loadCondensed(selected),
    earlierSessions: await loadCondensed(earlier),
  };
}

/** `session` is the latest of the rides. Throws if they cannot be combined. */
export async function loadSessions(
  dependencies: TuningDependencies,
  sessionIds: string[],
  options: LoadOptions,
) {
  const selected = await getSelectedSessions(dependencies, sessionIds);
  const session = getElement(selected, selected.length - 1);
  const allSessions = await dependencies.repositories.sessions.listAll();
  return {
    session,
    ...(await loadCondensedSessions(dependencies, selected, allSessions, options)),
  };
}
