import map from 'lodash/map';
import memoize from 'lodash/memoize';
import type { SessionHeader } from '../../domain/recording/session';
import type { Verdict, VerdictState } from '../../domain/report/verdict';
import type { TuningDependencies } from '../tuning/loadSessions';
import { openVerdictCache } from './verdictCache';

export interface SessionListItem extends SessionHeader, Pick<VerdictState, 'isVerdictOutdated'> {
  mapName: string | null;
  /** Null until the ride's report has been computed with the present inputs. */
  verdict: Verdict | null;
}

/** It reads stored verdicts only, and analyses no ride. */
export async function buildSessionItems(
  services: TuningDependencies,
  sessions: SessionHeader[],
): Promise<SessionListItem[]> {
  const openCache = memoize((serial: string) =>
    openVerdictCache(services, serial, map(sessions, 'id')),
  );
  const identifyTable = memoize(services.mapHistory.identifyTable, (serial, hash) => serial + hash);

  return Promise.all(
    sessions.map(async (session) => {
      const { id, serial, tableHash } = session;
      const { storedVerdict, isVerdictOutdated } = (await openCache(serial)).getState(id);
      return {
        ...session,
        mapName: tableHash && (await identifyTable(serial, tableHash)).name,
        verdict: storedVerdict?.verdict ?? null,
        isVerdictOutdated,
      };
    }),
  );
}
