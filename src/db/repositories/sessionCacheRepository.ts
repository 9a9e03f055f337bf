import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { sessionCaches } from '../schema';

/** A condenser's result, or one of its parts. `content` is JSON text that may be damaged. */
export type CacheEntry = Omit<typeof sessionCaches.$inferSelect, 'sessionId'>;

const { name } = sessionCaches;
/** An entry's name up to any slash. */
const CONDENSER_NAME = sql`substr(${name}, 1, instr(${name} || '/', '/') - 1)`;

export const getPartEntryName = (condenserName: string, partName: string) =>
  `${condenserName}/${partName}`;

const matchSession = (sessionId: string) => eq(sessionCaches.sessionId, sessionId);

export function createSessionCacheRepository({ read, write }: QueryRunner) {
  return {
    list: (sessionId: string, entryNames: string[]): Promise<CacheEntry[]> =>
      read((orm) =>
        orm
          .select()
          .from(sessionCaches)
          .where(and(matchSession(sessionId), inArray(name, entryNames))),
      ),

    /** Replaces the results and all the parts of the condensers that `entries` come from. */
    replace: (sessionId: string, entries: CacheEntry[]) =>
      write('sessionCaches', async (orm) => {
        const entryNames = entries.map((entry) => entry.name);
        await orm
          .delete(sessionCaches)
          .where(and(matchSession(sessionId), inArray(CONDENSER_NAME, entryNames)));
        await orm.insert(sessionCaches).values(entries.map((entry) => ({ ...entry, sessionId })));
      }),
  };
}
