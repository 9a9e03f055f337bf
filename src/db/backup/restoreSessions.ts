import { eq, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { samples, sessionMarkers, sessions } from '../schema';
import { copyRows } from './rowTransfer';

const SELECT_MISSING_IDS = sql`
  select id from backup.sessions
  where not is_deleted and id not in (select id from main.sessions where not is_deleted)
  order by rowid`;

async function copySession({ write }: QueryRunner, sessionId: string) {
  const matchId = eq(sessions.id, sessionId);
  const ownRows = { where: sql`session_id = ${sessionId}` };
  await write('sessions', async (orm) => {
    // The remainder of a deletion that is still running.
    await orm.delete(sessions).where(matchId);
    await copyRows(orm, sessions, { where: matchId });
  });
  await write('sessionMarkers', (orm) => copyRows(orm, sessionMarkers, ownRows));
  await write('samples', async (orm) => {
    await copyRows(orm, samples, ownRows);
    await orm
      .update(sessions)
      .set({ sampleCount: sql`changes()`, unseenStopReason: null })
      .where(matchId);
  });
}

/** Returns the number of added sessions. Their caches are computed when they are first opened. */
export async function restoreSessions(
  runner: QueryRunner,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const rows = await runner.read((orm) => orm.values<[string]>(SELECT_MISSING_IDS));
  for (const [index, [sessionId]] of rows.entries()) {
    await copySession(runner, sessionId);
    onProgress((index + 1) / rows.length);
  }
  return rows.length;
}
