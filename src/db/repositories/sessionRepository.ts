import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Session, SessionHeader } from '../../domain/recording/session';
import type { SessionCandidate } from '../../domain/trimSuggestion/sessionConflict';
import type { Database } from '../database';
import { sessions } from '../schema';

const { id, name, deviceId, startedAt, endedAt, sampleRateHz, sampleCount, state } = sessions;
const HEADER_COLUMNS = { id, name, deviceId, startedAt, endedAt, sampleRateHz, sampleCount, state };
const CANDIDATE_COLUMNS = {
  ...HEADER_COLUMNS,
  tpsCalibration: sessions.tpsCalibration,
  spoofSettings: sessions.spoofSettings,
  hasTrimTable: isNotNull(sessions.trimTable).mapWith(Boolean),
};
const NEWEST_FIRST = [desc(startedAt), desc(sql`rowid`)];
const HAS_UNSEEN_STOP = isNotNull(sessions.unseenStopReason);

export function createSessionRepository({ read, write }: Database) {
  return {
    /** Newest first. */
    list: (offset: number, limit: number): Promise<SessionHeader[]> =>
      read((orm) =>
        orm
          .select(HEADER_COLUMNS)
          .from(sessions)
          .orderBy(...NEWEST_FIRST)
          .limit(limit)
          .offset(offset),
      ),

    /** Newest first. */
    listTuningCandidates: (): Promise<SessionCandidate[]> =>
      read((orm) =>
        orm
          .select(CANDIDATE_COLUMNS)
          .from(sessions)
          .orderBy(...NEWEST_FIRST),
      ),

    listUnfinished: (): Promise<SessionHeader[]> =>
      read((orm) => orm.select(HEADER_COLUMNS).from(sessions).where(eq(state, 'recording'))),

    find: async (sessionId: string): Promise<Session | null> =>
      (await read((orm) => orm.select().from(sessions).where(eq(id, sessionId)).get())) ?? null,

    /** The reason for the latest automatic stop that the rider has not acknowledged. */
    findUnseenStopReason: async () => {
      const row = await read((orm) =>
        orm
          .select({ reason: sessions.unseenStopReason })
          .from(sessions)
          .where(HAS_UNSEEN_STOP)
          .orderBy(...NEWEST_FIRST)
          .get(),
      );
      return row?.reason ?? null;
    },

    markStopsSeen: () =>
      write('sessions', (orm) =>
        orm.update(sessions).set({ unseenStopReason: null }).where(HAS_UNSEEN_STOP),
      ),

    insert: (session: Session) => write('sessions', (orm) => orm.insert(sessions).values(session)),

    update: (sessionId: string, changes: Partial<Omit<typeof sessions.$inferInsert, 'id'>>) =>
      write('sessions', (orm) => orm.update(sessions).set(changes).where(eq(id, sessionId))),

    /** Also deletes the session's samples and summary. */
    delete: (sessionId: string) =>
      write('sessions', (orm) => orm.delete(sessions).where(eq(id, sessionId))),
  };
}
