import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import type { Session } from '../../domain/recording/session';
import type { TuningSession } from '../../domain/trimSuggestion/analysis/observations';
import { TUNING_CONDENSER } from '../../domain/trimSuggestion/condense/tuningCondenser';
import { findSessionConflict } from '../../domain/trimSuggestion/sessionConflict';
import { AppError } from '../../utils/appError';
import { getElement } from '../../utils/getElement';
import type { CoreServices } from '../createCoreServices';
import { getSession } from '../recording/getSession';
import type { SessionCache } from '../recording/sessionCache';

export type TuningDependencies = CoreServices & { sessionCache: SessionCache };

/** The oldest maps differ most from the present one, so they stay in the check for good. */
const EARLIER_MAP_COUNT = { oldest: 3, newest: 5 };

/** Returns the rides oldest first. Throws if they cannot be combined. */
async function getSelectedSessions(
  { repositories, connection }: TuningDependencies,
  sessionIds: string[],
) {
  const sessions = await Promise.all(sessionIds.map((id) => getSession(repositories, id)));
  const { controller } = connection.store.getState();
  for (const session of sessions) {
    const candidate = { ...session, hasTrimTable: session.trimTable !== null };
    const conflict = findSessionConflict(candidate, controller, sessions[0]);
    if (conflict) {
      const userMessage = SESSION_CONFLICT_MESSAGES[conflict];
      throw new AppError(`session ${session.id} has conflict ${conflict}`, userMessage);
    }
  }
  return sortBy(sessions, 'startedAt');
}

/** The longest compatible ride on each other map before the last of `selected`, oldest first. */
async function listEarlierSessions({ repositories }: TuningDependencies, selected: Session[]) {
  const latest = getElement(selected, selected.length - 1);
  const candidates = (await repositories.sessions.listTuningCandidates()).filter(
    (candidate) =>
      candidate.startedAt < latest.startedAt &&
      candidate.tableHash !== latest.tableHash &&
      !selected.some(({ id }) => id === candidate.id) &&
      findSessionConflict(candidate, latest) === null,
  );
  const longestByMap = uniqBy(sortBy(candidates, 'sampleCount').reverse(), 'tableHash');
  const { oldest, newest } = EARLIER_MAP_COUNT;
  return Promise.all(
    sortBy(longestByMap, 'startedAt')
      .filter((_candidate, index) => index < oldest || index >= longestByMap.length - newest)
      .map(({ id }) => getSession(repositories, id)),
  );
}

interface LoadOptions {
  signal?: AbortSignal;
  /** Receives the share of the samples that has been condensed. */
  onProgress: (percent: number) => void;
}

/** Loads the condensed rides of an analysis, without a check for conflicts. */
export async function loadCondensedSessions(
  dependencies: TuningDependencies,
  selected: Session[],
  { signal, onProgress }: LoadOptions,
) {
  const earlier = await listEarlierSessions(dependencies, selected);
  const totalSampleCount = Math.max(1, sumBy([...selected, ...earlier], 'sampleCount'));
  let loadedSampleCount = 0;

  async function loadCondensed(sessions: Session[]) {
    const results: TuningSession[] = [];
    for (const { id, trimTable, sampleCount } of sessions) {
      if (!trimTable || signal?.aborted) continue;
      const reportProgress = (percent: number) =>
        onProgress(
          Math.floor((100 * loadedSampleCount + percent * sampleCount) / totalSampleCount),
        );
      const condensed = await dependencies.sessionCache.load(id, TUNING_CONDENSER, reportProgress);
      reportProgress(100);
      loadedSampleCount += sampleCount;
      results.push({ trimTable, condensed });
    }
    return results;
  }

  return {
    serial: getElement(selected, 0).serial,
    sessions: await loadCondensed(selected),
    earlierSessions: await loadCondensed(earlier),
  };
}

/** Throws if the rides cannot be combined. */
export async function loadSessions(
  dependencies: TuningDependencies,
  sessionIds: string[],
  options: LoadOptions,
) {
  const selected = await getSelectedSessions(dependencies, sessionIds);
  return loadCondensedSessions(dependencies, selected, options);
}
