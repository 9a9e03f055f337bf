import { sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { listVersions, type MapRecord } from '../../domain/backup/mapRecord';
import { mergeMaps } from '../../domain/backup/mergeMaps';
import type { Orm, QueryRunner } from '../database';
import { fuelMaps, mapDrafts, mapVersions, trimTables } from '../schema';
import { copyRows, upsertRows } from './rowTransfer';

export async function readMapRecords(orm: Orm): Promise<MapRecord[]> {
  const maps = await orm
    .select()
    .from(fuelMaps)
    .orderBy(sql`rowid`);
  const versions = await orm.select().from(mapVersions).orderBy(mapVersions.versionNumber);
  const versionsByMapId = groupBy(versions, 'mapId');
  const draftsByMapId = keyBy(await orm.select().from(mapDrafts), 'mapId');
  return maps.map((map) => ({
    map,
    versions: versionsByMapId[map.id] ?? [],
    draft: draftsByMapId[map.id] ?? null,
  }));
}

const listMaps = (records: MapRecord[]) => records.map(({ map }) => map);

function omitUnchangedRows<Row extends { id: string }>(rows: Row[], storedRows: Row[]) {
  const storedRowsById = keyBy(storedRows, 'id');
  return rows.filter((row) => !isEqual(row, storedRowsById[row.id]));
}

export async function restoreMaps(
  { read, write }: QueryRunner,
  backupRecords: MapRecord[],
  createUuid: () => string,
) {
  // The backup's tables match their hashes, so a stored one that differs is damaged.
  const onConflict = sql`do update set json = excluded.json where json != excluded.json`;
  await write('trimTables', (orm) => copyRows(orm, trimTables, { onConflict }));

  const stored = await read(readMapRecords);
  const merged = mergeMaps(stored, backupRecords, createUuid);
  const maps = omitUnchangedRows(listMaps(merged), listMaps(stored));
  const versions = omitUnchangedRows(listVersions(merged), listVersions(stored));
  await write('fuelMaps', async (orm) => {
    await upsertRows(orm, fuelMaps, maps, [
      'name',
      'isOriginal',
      'source',
      'versionNumber',
      'updatedAt',
    ]);
    // A table is named after the first inserted version that has it.
    await upsertRows(orm, mapVersions, sortBy(versions, 'createdAt'), ['note']);
  });
  for (const draft of merged.flatMap((record) => record.draft ?? [])) {
    await write('mapDrafts', (orm) => orm.insert(mapDrafts).values(draft).onConflictDoNothing());
  }

  const wasOriginal = (id: string) => stored.some(({ map }) => map.id === id && map.isOriginal);
  return {
    mapCount: merged.length - stored.length,
    versionCount: listVersions(merged).length - listVersions(stored).length,
    formerOriginalNames: maps
      .filter(({ id, isOriginal }) => !isOriginal && wasOriginal(id))
      .map(({ name }) => name),
  };
}
