import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { storedVerdictSchema, type StoredVerdict } from '../../domain/report/verdict';
import { parseStoredJson } from '../../utils/storedJson';
import type { QueryRunner } from '../database';
import { sessionCaches, sessions } from '../schema';

const ENTRY_NAME = 'verdict';

/** One of a session's caches. It has its own change event, since a recording writes the others. */
export function createSessionVerdictRepository({ read, write }: QueryRunner) {
  return {
    /** One row for each of `sessionIds` that belongs to `serial`, also if it has no verdict. */
    async list(serial: string, sessionIds: string[]) {
      const rows = await read((orm) => {
        const totals = orm
          .select({
            id: sessions.id,
            cumulativeSampleCount:
              sql<number>`sum(${sessions.sampleCount}) over (order by ${sessions.startedAt}, rowid)`.as(
                'cumulative_sample_count',
              ),
          })
          .from(sessions)
          .where(and(eq(sessions.serial, serial), not(sessions.isDeleted)))
          .as('totals');
        return orm
          .select({
            sessionId: totals.id,
            cumulativeSampleCount: totals.cumulativeSampleCount,
            inputKey: sessionCaches.inputKey,
            content: sessionCaches.content,
          })
          .from(totals)
          .leftJoin(
            sessionCaches,
            and(eq(sessionCaches.sessionId, totals.id), eq(sessionCaches.name, ENTRY_NAME)),
          )
          .where(inArray(totals.id, sessionIds));
      });
      return rows.map(({ content, ...row }) => ({
        ...row,
        storedVerdict: content === null ? null : parseStoredJson(storedVerdictSchema, content),
      }));
    },

    save(sessionId: string, inputKey: string, storedVerdict: StoredVerdict) {
      const fields = { inputKey, content: JSON.stringify(storedVerdict) };
      return write('sessionVerdicts', (orm) =>
        orm
          .insert(sessionCaches)
          .values({ sessionId, name: ENTRY_NAME, ...fields })
          .onConflictDoUpdate({
            target: [sessionCaches.sessionId, sessionCaches.name],
            set: fields,
          }),
      );
    },
  };
}
