import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { sessionCaches } from '../schema';

/** A condenser's result, or one of its parts. `content` is JSON text that may be damaged. */
export type CacheEntry = Omit<typeof sessionCaches.$inferSelect, 'sessionId'>;

const { name } = sessionCaches;

export const getPartEntryName = (condenserName: string, partName: string) =>
  `${condenserName}/${partName}`;

export function createSessionCacheRepository({ read, write }: QueryRunner) {
  return {
    list: (sessionId: string, entryNames: string[]): Promise<CacheEntry[]> =>
      read((orm) =>
        orm
          .select()
          .from(sessionCaches)
          .where(and(eq(sessionCaches.sessionId, sessionId), inArray(name, entryNames))),
      ),

    save: (sessionId: string, entries: CacheEntry[]) =>
      write('sessionCaches', (orm) =>
        orm
          .insert(sessionCaches)
          .values(entries.map((entry) => ({ ...entry, sessionId })))
          .onConflictDoUpdate({
            target: [sessionCaches.sessionId, name],
            set: { inputKey: sql`excluded.input_key`, content: sql`excluded.content` },
          }),
      ),
  };
}
