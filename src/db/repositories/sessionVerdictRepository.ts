import { and, eq, inArray } from 'drizzle-orm';
import { storedVerdictSchema, type StoredVerdict } from '../../domain/report/verdict';
import { parseStoredJson } from '../../utils/storedJson';
import type { QueryRunner } from '../database';
import { sessionCaches } from '../schema';

const ENTRY_NAME = 'verdict';

/** One of a session's caches. It has its own change event, since a recording writes the others. */
export function createSessionVerdictRepository({ read, write }: QueryRunner) {
  return {
    /** By session id. A verdict with another `inputKey` is absent, and a damaged one null. */
    async list(sessionIds: string[], inputKey: string) {
      const rows = await read((orm) =>
        orm
          .select()
          .from(sessionCaches)
          .where(
            and(
              inArray(sessionCaches.sessionId, sessionIds),
              eq(sessionCaches.name, ENTRY_NAME),
              eq(sessionCaches.inputKey, inputKey),
            ),
          ),
      );
      return new Map(
        rows.map((row) => [row.sessionId, parseStoredJson(storedVerdictSchema, row.content)]),
      );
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
