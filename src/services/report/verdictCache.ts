import isEqual from 'lodash/isEqual';
import type { Repositories } from '../../db/createRepositories';
import { VERDICT_VERSION, type StoredVerdict } from '../../domain/report/verdict';

/** The verdicts of one controller's rides that hold for its present targets and hot limit. */
export async function openVerdictCache(repositories: Repositories, serial: string) {
  const { devices, rowTargets, sessionVerdicts } = repositories;
  const hotLimitC = (await devices.find(serial))?.hotLimitC;
  const inputKey = JSON.stringify([VERDICT_VERSION, await rowTargets.list(serial), hotLimitC]);
  const list = (sessionIds: string[]) => sessionVerdicts.list(sessionIds, inputKey);
  const find = async (sessionId: string) => (await list([sessionId])).get(sessionId) ?? null;

  return {
    list,
    find,
    async save(sessionId: string, storedVerdict: StoredVerdict) {
      if (isEqual(await find(sessionId), storedVerdict)) return;
      await sessionVerdicts.save(sessionId, inputKey, storedVerdict);
    },
  };
}
