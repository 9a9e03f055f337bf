import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  lt,
  ne,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { QueryRunner } from '../database';
import { fuelMaps, mapVersions, writeLog } from '../schema';

const NEWEST_FIRST = desc(writeLog.sequence);

/** The queries that browse the write log. */
export function createWriteHistoryRepository({ read }: QueryRunner) {
  return {
    /** Newest first. A map that still exists has its current name. */
    list: (serial: string, offset: number, limit: number): Promise<WriteLogEntry[]> =>
      read((orm) =>
        orm
          .select({
            ...getTableColumns(writeLog),
            mapName: sql<string | null>`coalesce(${fuelMaps.name}, ${writeLog.mapName})`,
          })
          .from(writeLog)
          .leftJoin(mapVersions, eq(mapVersions.id, writeLog.versionId))
          .leftJoin(fuelMaps, eq(fuelMaps.id, mapVersions.mapId))
          .where(eq(writeLog.serial, serial))
          .orderBy(NEWEST_FIRST)
          .limit(limit)
          .offset(offset),
      ),

    /** Newest first. */
    listVersionWrites: (versionIds: string[]): Promise<WriteLogEntry[]> =>
      read((orm) =>
        orm
          .select()
          .from(writeLog)
          .where(inArray(writeLog.versionId, versionIds))
          .orderBy(NEWEST_FIRST),
      ),

    /** The controllers that have held the table. */
    async listHolderSerials(tableHash: string): Promise<string[]> {
      const rows = await read((orm) =>
        orm
          .select({ serial: writeLog.serial })
          .from(writeLog)
          .where(eq(writeLog.valueReadBack, tableHash)),
      );
      return rows.map(({ serial }) => serial);
    },

    /** That of the first table that was read from the controller `serial`. */
    async findFirstHash(serial: string) {
      const row = await read((orm) =>
        orm
          .select({ hash: writeLog.valueReadBack })
          .from(writeLog)
          .where(and(eq(writeLog.serial, serial), eq(writeLog.subject, 'map')))
          .orderBy(writeLog.sequence)
          .limit(1)
          .get(),
      );
      return row?.hash;
    },

    /** The name under which the controller `serial` last held the table. */
    findLoggedName: (serial: string, tableHash: string) =>
      read((orm) =>
        orm
          .select({
            mapName: sql<string>`${writeLog.mapName}`,
            versionNumber: writeLog.versionNumber,
          })
          .from(writeLog)
          .where(
            and(
              eq(writeLog.valueReadBack, tableHash),
              eq(writeLog.valueAfter, tableHash),
              eq(writeLog.serial, serial),
              isNotNull(writeLog.mapName),
            ),
          )
          .orderBy(NEWEST_FIRST)
          .limit(1)
          .get(),
      ),

    /**
     * The tables that were read back after a corrupted write; at most `tableHash`, if it is given.
     * Omits a table that the rider chose independently: it was verified earlier, or as the result of
     * an edit. A copy of the read-back is always version 1.
     */
    async listCorruptedHashes(tableHash?: string): Promise<string[]> {
      const other = alias(writeLog, 'other');
      const isVerification = and(
        eq(other.valueReadBack, writeLog.valueReadBack),
        eq(other.outcome, 'verified'),
        ne(other.origin, 'backup'),
        or(lt(other.sequence, writeLog.sequence), gt(other.versionNumber, 1)),
      );
      const rows = await read((orm) =>
        orm
          .select({ hash: writeLog.valueReadBack })
          .from(writeLog)
          .where(
            and(
              tableHash === undefined ? undefined : eq(writeLog.valueReadBack, tableHash),
              eq(writeLog.outcome, 'corrupted'),
              eq(writeLog.subject, 'map'),
              notExists(orm.select({ id: other.id }).from(other).where(isVerification)),
            ),
          ),
      );
      return rows.flatMap(({ hash }) => hash ?? []);
    },
  };
}
