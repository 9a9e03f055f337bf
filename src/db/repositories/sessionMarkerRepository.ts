import { eq } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { sessionMarkers } from '../schema';

export function createSessionMarkerRepository({ read, write }: QueryRunner) {
  return {
    /** In ascending order. */
    async listTimesMs(sessionId: string): Promise<number[]> {
      const rows = await read((orm) =>
        orm
          .select()
          .from(sessionMarkers)
          .where(eq(sessionMarkers.sessionId, sessionId))
          .orderBy(sessionMarkers.t),
      );
      return rows.map(({ t }) => t);
    },

    insert: (sessionId: string, t: number) =>
      write('sessionMarkers', (orm) =>
        orm.insert(sessionMarkers).values({ sessionId, t }).onConflictDoNothing(),
      ),
  };
}
