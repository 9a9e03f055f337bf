import map from 'lodash/map';
import memoize from 'lodash/memoize';
import type { SessionHeader } from '../../domain/recording/session';
import type { Verdict } from '../../domain/report/verdict';
import type { CoreServices } from '../createCoreServices';
import { openVerdictCache } from './verdictCache';

export interface SessionListItem extends SessionHeader {
  mapName: string | null;
  /** Null until the ride's report has been computed with the present targets and hot limit. */
  verdict: Verdict | null;
}

/** It reads stored verdicts only, and analyses no ride. */
export async function buildSessionItems(
  { mapHistory, repositories }: CoreServices,
  sessions: SessionHeader[],
): Promise<SessionListItem[]> {
  const listVerdicts = memoize(async (serial: string) =>
    (await openVerdictCache(repositories, serial)).list(map(sessions, 'id')),
  );
  const identifyTable = memoize(mapHistory.identifyTable, (serial, hash) => serial + hash);

  return Promise.all(
    sessions.map(async (session) => {
      const { id, serial, tableHash } = session;
      return {
        ...session,
        mapName: tableHash && (await identifyTable(serial, tableHash)).name,
        verdict: (await listVerdicts(serial)).get(id)?.verdict ?? null,
      };
    }),
  );
}
