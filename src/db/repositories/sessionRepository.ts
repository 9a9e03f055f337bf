import { and, desc, eq, gt, inArray, isNotNull, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import omit from 'lodash/omit';
import {
  UNKNOWN_SNAPSHOT,
  type ControllerSnapshot,
  type NewSession,
  type Session,
  type SessionHeader,
} from '../../domain/recording/session';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import type { Orm, QueryRunner } from '../database';
import { DAMAGED } from '../jsonColumn';
import { samples, sessions, trimTables } from '../schema';
import { SAMPLE_PAGE_SIZE } from './sampleRepository';
import { decodeTrimTable, storeTrimTable } from './trimTableRepository';

const { id, startedAt, state, isDeleted } = sessions;
const MAX_ROW_COUNT = 2 ** 31 - 1;
const NEWEST_FIRST = [desc(startedAt), desc(sql`rowid`)];
const HAS_UNSEEN_STOP = and(isNotNull(sessions.unseenStopReason), not(isDeleted));

/** `trimTable` is null if the row refers to none, or to an absent or damaged one. */
function decodeSession(row: typeof sessions.$inferSelect, trimTable: TrimTable | null): Session {
  const { tableHash, tpsCalibration, spoofSettings } = row;
  const fields = omit(row, 'isDeleted', 'unseenStopReason');
  if (
    tpsCalibration === DAMAGED ||
    spoofSettings === DAMAGED ||
    (tableHash !== null && !trimTable)
  ) {
    return { ...fields, ...UNKNOWN_SNAPSHOT, isDamaged: true };
  }
  return { ...fields, trimTable, tpsCalibration, spoofSettings, isDamaged: false };
}

async function encodeSnapshot(orm: Orm, snapshot: ControllerSnapshot) {
  const { trimTable, tpsCalibration, spoofSettings } = snapshot;
  const tableHash = trimTable && (await storeTrimTable(orm, trimTable));
  return { tableHash, tpsCalibration, spoofSettings };
}

/** No query but `listHidden` returns a session that is being deleted. */
export function createSessionRepository({ read, write }: QueryRunner) {
  /** Newest first. Many sessions share a table, so each distinct one is verified once. */
  const selectSessions = (condition?: SQL, offset = 0, limit = MAX_ROW_COUNT) =>
    read(async (orm) => {
      const rows = await orm
        .select()
        .from(sessions)
        .where(and(not(isDeleted), condition))
        .orderBy(...NEWEST_FIRST)
        .limit(limit)
        .offset(offset);
      if (rows.length === 0) return [];
      const hashesJson = JSON.stringify(rows.map(({ tableHash }) => tableHash));
      const tableRows = await orm
        .select()
        .from(trimTables)
        .where(inArray(trimTables.hash, sql`(select value from json_each(${hashesJson}))`));
      const tablesByHash = new Map<string | null, TrimTable | null>(
        tableRows.map((row) => [row.hash, decodeTrimTable(row)]),
      );
      return rows.map((row) => decodeSession(row, tablesByHash.get(row.tableHash) ?? null));
    });

  return {
    list: (offset: number, limit: number): Promise<SessionHeader[]> =>
      selectSessions(undefined, offset, limit),

    listAll: () => selectSessions(),

    listUnfinished: (): Promise<SessionHeader[]> => selectSessions(eq(state, 'recording')),

    listHidden: () => read((orm) => orm.select({ id }).from(sessions).where(eq(isDeleted, true))),

    find: async (sessionId: string) => (await selectSessions(eq(id, sessionId)))[0] ?? null,

    /** The controller's latest ended session that has samples. */
    findLatestRecorded: async (serial: string) => {
      const isRecorded = and(ne(state, 'recording'), gt(sessions.sampleCount, 0));
      return (await selectSessions(and(eq(sessions.serial, serial), isRecorded), 0, 1))[0] ?? null;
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

    deleteEmpty: (sessionId: string) =>
      write('sessions', (orm) =>
        orm.delete(sessions).where(and(eq(id, sessionId), eq(sessions.sampleCount, 0))),
      ),

    /** Deletes one page of samples. After the last, also deletes the session and returns true. */
    deleteBatch: (sessionId: string) =>
      write('samples', async (orm) => {
        // A restore can bring the session back between two batches.
        if ((await orm.$count(sessions, and(eq(id, sessionId), not(isDeleted)))) > 0) return true;
        const isOwnSample = eq(samples.sessionId, sessionId);
        const lastOfPage = await orm
          .select({ t: samples.t })
          .from(samples)
          .where(isOwnSample)
          .orderBy(samples.t)
          .limit(1)
          .offset(SAMPLE_PAGE_SIZE - 1)
          .get();
        if (lastOfPage)
          await orm.delete(samples).where(and(isOwnSample, lte(samples.t, lastOfPage.t)));
        else await orm.delete(sessions).where(eq(id, sessionId));
        return lastOfPage === undefined;
      }),
  };
}
