import { eq } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import { mergeWriteLog } from '../../domain/backup/mergeWriteLog';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { Orm } from '../database';
import { controllerMaps, writeLog } from '../schema';
import { upsertRows } from './rowTransfer';

export const readWriteLog = (orm: Orm) => orm.select().from(writeLog).orderBy(writeLog.sequence);

/** Renumbers the log of each controller that gains entries, since they can precede stored ones. */
export async function restoreWriteLog(orm: Orm, backupLog: WriteLogEntry[]): Promise<void> {
  const storedLog = await readWriteLog(orm);
  let sequence = storedLog.at(-1)?.sequence ?? 0;
  // The backup may have a placeholder for a serial that this phone knows.
  const serialsById = new Map(storedLog.map(({ id, serial }) => [id, serial]));
  const backupLogs = groupBy(backupLog, ({ id, serial }) => serialsById.get(id) ?? serial);

  for (const [serial, backupEntries] of Object.entries(backupLogs)) {
    const storedEntries = storedLog.filter((entry) => entry.serial === serial);
    // Every connection writes this row, and no restore does.
    const hasConnected = (await orm.$count(controllerMaps, eq(controllerMaps.serial, serial))) > 0;
    const entries = mergeWriteLog(storedEntries, backupEntries, hasConnected);
    if (entries.length === storedEntries.length) continue;
    const rows = entries.map((entry) => ({ ...entry, sequence: ++sequence }));
    await upsertRows(orm, writeLog, rows, ['sequence', 'origin']);
  }
}
