import { eq, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';
import type { QueryRunner } from '../database';
import { samples, sessionMarkers, sessions } from '../schema';
import { copyRows } from './rowTransfer';

const BATCH_SESSION_COUNT = 10;

/** In key order, so that samples fill one page after another. */
const SELECT_MISSING_IDS = sql`
  select id from backup.sessions
  where not is_deleted and id not in (select id from main.sessions where not is_deleted)
  order by id`;

async function copySessions({ write }: QueryRunner, sessionIds: string[]) {
  const ids = sql`(select value from json_each(${JSON.stringify(sessionIds)}))`;
  const matchIds = sql`id in ${ids}`;
  const ownRows = { where: sql`session_id in ${ids}` };
  await write('sessions', async (orm) => {
    // The remainder of a deletion that is still running.
    await orm.delete(sessions).where(matchIds);
    await copyRows(orm, sessions, { where: matchIds });
  });
  await write('sessionMarkers', (orm) => copyRows(orm, sessionMarkers, ownRows));
  await write('samples', async (orm) => {
    await copyRows(orm, samples, ownRows);
    const sampleCount = orm.$count(samples, eq(samples.sessionId, sessions.id));
    await orm.update(sessions).set({ sampleCount, unseenStopReason: null }).where(matchIds);
  });
}

/** Returns the number of added sessions. Their caches are computed when they are first opened. */
export async function restoreSessions(
  runner: QueryRunner,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const sessionIds = (await runner.read((orm) => orm.values<[string]>(SELECT_MISSING_IDS))).flat();
  const batches = chunk(sessionIds, BATCH_SESSION_COUNT);
  for (const [index, batch] of batches.entries()) {
    await copySessions(runner, batch);
    onProgress((index + 1) / batches.length);
  }
  return sessionIds.length;
}
