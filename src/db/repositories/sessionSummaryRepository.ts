import { and, eq } from 'drizzle-orm';
import type { SessionSummary } from '../../domain/recording/sessionSummary';
import type { QueryRunner } from '../database';
import { sessionCaches } from '../schema';

const CACHE_ID = { name: 'summary', inputKey: '1' };

export function createSessionSummaryRepository({ read, write }: QueryRunner) {
  return {
    async find(sessionId: string) {
      const row = await read((orm) =>
        orm
          .select()
          .from(sessionCaches)
          .where(and(eq(sessionCaches.sessionId, sessionId), eq(sessionCaches.name, CACHE_ID.name)))
          .get(),
      );
      return row ? (JSON.parse(row.content) as SessionSummary) : null;
    },

    insert: (sessionId: string, summary: SessionSummary) =>
      write('sessionSummaries', (orm) =>
        orm
          .insert(sessionCaches)
          .values({ sessionId, ...CACHE_ID, content: JSON.stringify(summary) }),
      ),
  };
}
