import { eq } from 'drizzle-orm';
import type { SessionSummary } from '../../domain/recording/sessionSummary';
import type { Database } from '../database';
import { sessionSummaries } from '../schema';

export function createSessionSummaryRepository({ read, write }: Database) {
  return {
    find: async (sessionId: string): Promise<SessionSummary | null> => {
      const row = await read((orm) =>
        orm.select().from(sessionSummaries).where(eq(sessionSummaries.sessionId, sessionId)).get(),
      );
      return row?.summary ?? null;
    },

    insert: (sessionId: string, summary: SessionSummary) =>
      write('sessionSummaries', (orm) =>
        orm.insert(sessionSummaries).values({ sessionId, summary }),
      ),
  };
}
