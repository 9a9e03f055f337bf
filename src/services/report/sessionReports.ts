import { groupEpisodes } from '../../domain/report/episodeGroups';
import { judgeSession } from '../../domain/report/judgeSession';
import type { SessionReport } from '../../domain/report/sessionReport';
import { findUntestedRange } from '../../domain/report/untestedRange';
import { getSession } from '../recording/getSession';
import { listSessionEvents } from '../recording/listSessionEvents';
import type { Recorder } from '../recording/recorder';
import type { SessionLibrary } from '../recording/sessionLibrary';
import { buildSessionItems } from './sessionItems';
import { loadTuneReport, type TuneReportDependencies } from './loadTuneReport';
import { openVerdictCache } from './verdictCache';

type Dependencies = TuneReportDependencies & { recorder: Recorder; sessionLibrary: SessionLibrary };

/** Tells what happened on a ride. It needs no controller. */
export function createSessionReports(services: Dependencies) {
  const {
    logger,
    recorder,
    repositories,
    sessionCache,
    sessionLibrary,
    sessionSuggester,
    onDispose,
  } = services;

  /** Also stores the verdict. */
  async function load(sessionId: string): Promise<SessionReport> {
    const session = await getSession(repositories, sessionId);
    // The key is read first, so that a change during the analysis leaves the verdict outdated.
    const verdictCache = await openVerdictCache(services, session.serial, [sessionId]);
    const [{ storedTargets }, tune, events] = await Promise.all([
      sessionCache.loadInputs(session.serial),
      session.sampleCount > 0 ? loadTuneReport(services, session) : null,
      listSessionEvents(repositories, sessionCache, session),
    ]);
    const episodeGroups = groupEpisodes(events.filter((event) => 'severity' in event));

    const inputs = { session, episodeGroups, tune };
    const { verdict, advice } = judgeSession(inputs);
    const untestedRange = tune && findUntestedRange(tune.cells.flat());
    await verdictCache
      .save(sessionId, { verdict, untestedRange })
      .catch((error: unknown) => logger.logError('verdictCache.save', error));
    return { ...inputs, verdict, advice, untestedRange, events, storedTargets };
  }

  // The verdict is then ready by the time that the rider has named the ride.
  onDispose(
    recorder.store.subscribe(({ sessionId }, { sessionId: previousId }) => {
      if (sessionId !== null || previousId === null) return;
      // An empty session has been deleted.
      repositories.sessions
        .find(previousId)
        .then((session) => session && load(previousId))
        .catch((error: unknown) => logger.logError('sessionReports.load', error));
    }),
  );

  return {
    progressStore: sessionSuggester.progressStore,
    load,
    /** Newest first. */
    list: async (offset: number, limit: number) =>
      buildSessionItems(services, await sessionLibrary.list(offset, limit)),
  };
}
