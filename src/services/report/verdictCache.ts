import isEqual from 'lodash/isEqual';
import {
  VERDICT_VERSION,
  type StoredVerdict,
  type VerdictState,
} from '../../domain/report/verdict';
import { CONDENSERS } from '../recording/condensers';
import type { TuningDependencies } from '../tuning/loadSessions';

/**
 * The verdicts of some of one controller's rides. A verdict also depends on the earlier rides, so
 * its key has their total sample count, which a deletion or a restore changes.
 */
export async function openVerdictCache(
  { repositories: { sessionVerdicts }, sessionCache }: TuningDependencies,
  serial: string,
  sessionIds: string[],
) {
  const inputs = await sessionCache.loadInputs(serial);
  const condenserKeys = CONDENSERS.map(({ getInputKey }) => getInputKey(inputs));
  const rows = new Map(
    (await sessionVerdicts.list(serial, sessionIds)).map((row) => [row.sessionId, row]),
  );
  const getInputKey = (sessionId: string) =>
    JSON.stringify([
      VERDICT_VERSION,
      inputs,
      condenserKeys,
      rows.get(sessionId)?.cumulativeSampleCount,
    ]);

  function getState(sessionId: string): VerdictState {
    const { inputKey = null, storedVerdict = null } = rows.get(sessionId) ?? {};
    return storedVerdict && inputKey === getInputKey(sessionId)
      ? { storedVerdict, isVerdictOutdated: false }
      : { storedVerdict: null, isVerdictOutdated: inputKey !== null };
  }

  return {
    getState,
    async save(sessionId: string, storedVerdict: StoredVerdict) {
      if (isEqual(getState(sessionId).storedVerdict, storedVerdict)) return;
      await sessionVerdicts.save(sessionId, getInputKey(sessionId), storedVerdict);
    },
  };
}
