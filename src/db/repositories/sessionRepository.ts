import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import pick from 'lodash/pick';
import type {
  ControllerSnapshot,
  NewSession,
  Session,
  SessionHeader,
} from '../../domain/recording/session';
import type { SessionCandidate } from '../../domain/trimSuggestion/sessionConflict';
import type { Orm, QueryRunner } from '../database';
import { sessions, trimTables } from '../schema';
import { decodeTrimTable, storeTrimTable } from './trimTableRepository';

const { id, startedAt, state } = sessions;
const HEADER_COLUMNS = pick(sessions, [
  'id',
  'name',
  'serial',
  'deviceId',
  'startedAt',
  'endedAt',
  'sampleRateHz',
  'sampleCount',
  'state',
  'tableHash',
]);
const CANDIDATE_COLUMNS = {
  ...HEADER_COLUMNS,
  tpsCalibration: sessions.tpsCalibration,
  spoofSettings: sessions.spoofSettings,
  hasTrimTable: isNotNull(sessions.tableHash).mapWith(Boolean),
};
const NEWEST_FIRST = [desc(startedAt), desc(sql`rowid`)];
const HAS_UNSEEN_STOP = isNotNull(sessions.unseenStopReason);

async function encodeSnapshot(orm: Orm, snapshot: ControllerSnapshot) {
  const { trimTable, tpsCalibration, spoofSettings } = snapshot;
  const tableHash = trimTable && (await storeTrimTable(orm, trimTable));
  return { tableHash, tpsCalibration, spoofSettings };
}

export function createSessionRepository({ read, write }: QueryRunner) {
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

    find: async (sessionId: string): Promise<Session | null> => {
      const row = await read((orm) =>
        orm
          .select({ session: sessions, table: trimTables })
          .from(sessions)
          .leftJoin(trimTables, eq(trimTables.hash, sessions.tableHash))
          .where(eq(id, sessionId))
          .get(),
      );
      return row ? { ...row.session, trimTable: decodeTrimTable(row.table) } : null;
    },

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

    insert: (session: NewSession) =>
      write('sessions', async (orm) =>
        orm.insert(sessions).values({ ...session, ...(await encodeSnapshot(orm, session)) }),
      ),

    saveSnapshot: (sessionId: string, snapshot: ControllerSnapshot) =>
      write('sessions', async (orm) =>
        orm
          .update(sessions)
          .set(await encodeSnapshot(orm, snapshot))
          .where(eq(id, sessionId)),
      ),

    update: (sessionId: string, changes: Partial<Omit<typeof sessions.$inferInsert, 'id'>>) =>
      write('sessions', (orm) => orm.update(sessions).set(changes).where(eq(id, sessionId))),

    /** Also deletes the session's samples and summary. */
    delete: (sessionId: string) =>
      write('sessions', (orm) => orm.delete(sessions).where(eq(id, sessionId))),
  };
}
