import {
  formatVersionName,
  ORIGINAL_MAP_NAME,
  type MapVersion,
  type TableReference,
} from '../../domain/fuelMap/fuelMap';
import { diffTables } from '../../domain/fuelMap/tableDiff';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { ServiceContext } from '../serviceContext';

export interface VersionRecord extends MapVersion {
  mapName: string;
  /** The controller that the map belongs to. */
  serial: string | null;
  reference: TableReference;
  /** Of the sessions that were recorded with its table. */
  sessionCount: number;
  /** Newest first. */
  writes: WriteLogEntry[];
}

export interface LogRecord extends WriteLogEntry {
  /** The table that was sent or found. Null for other subjects, and for an invalid table. */
  reference: TableReference | null;
  /** The table that a corrupted write left on the controller. */
  corruptedReference: TableReference | null;
}

export type MapHistory = ReturnType<typeof createMapHistory>;

const CORRUPTED_TABLE_NAME = 'Damaged map';

const createReference = (tableHash: string, name: string, versionId: string | null = null) => ({
  tableHash,
  name,
  versionId,
});

/** Every stored table, by the versions and log entries that lead to it. */
export function createMapHistory({ repositories }: ServiceContext) {
  const { mapVersions, trimTables, writeHistory } = repositories;

  const isCorruptedTable = async (tableHash: string) =>
    (await writeHistory.listCorruptedHashes(tableHash)).length > 0;

  /** What the rider knows a table of the controller `serial` as, also after its map is deleted. */
  async function identifyTable(serial: string, tableHash: string): Promise<TableReference> {
    if (await isCorruptedTable(tableHash)) return createReference(tableHash, CORRUPTED_TABLE_NAME);
    const label = await mapVersions.findLabel(serial, tableHash);
    const named = label ?? (await writeHistory.findLoggedName(serial, tableHash));
    if (named) {
      const name = formatVersionName(named.mapName, named.versionNumber);
      return createReference(tableHash, name, label?.versionId);
    }
    const isOriginal = (await writeHistory.findFirstHash(serial)) === tableHash;
    return createReference(tableHash, isOriginal ? ORIGINAL_MAP_NAME : 'Unnamed map');
  }

  async function createLogRecord(entry: WriteLogEntry): Promise<LogRecord> {
    const { serial, valueAfter, valueReadBack, mapName, versionNumber, versionId } = entry;
    const record: LogRecord = { ...entry, reference: null, corruptedReference: null };
    if (entry.subject !== 'map') return record;
    if (entry.outcome === 'corrupted' && valueReadBack !== null) {
      record.corruptedReference = createReference(valueReadBack, CORRUPTED_TABLE_NAME);
    }
    // Format version 2 stored only the read-back of an unverified write.
    const tableHash = valueAfter ?? (record.corruptedReference ? null : valueReadBack);
    if (tableHash === null) return record;
    record.reference =
      mapName === null
        ? await identifyTable(serial, tableHash)
        : createReference(tableHash, formatVersionName(mapName, versionNumber), versionId);
    return record;
  }

  return {
    identifyTable,
    isCorruptedTable,
    saveNote: mapVersions.saveNote,
    listCorruptedHashes: () => writeHistory.listCorruptedHashes(),

    /** `table` is null if it is unreadable, and `version` if no saved map has it. */
    loadTable: async ({ tableHash, versionId }: TableReference) => ({
      table: await trimTables.find(tableHash),
      version: versionId === null ? null : await mapVersions.find(versionId),
    }),

    /** A controller that has held the table; `preferredSerial` if that is one of them. */
    async findHolderSerial(tableHash: string, preferredSerial: string | null) {
      const serials = await writeHistory.listHolderSerials(tableHash);
      return serials.find((serial) => serial === preferredSerial) ?? serials[0];
    },

    /** Null if either table is unreadable. */
    async compareTables(oldHash: string, newHash: string) {
      const [oldTable, newTable] = await Promise.all([oldHash, newHash].map(trimTables.find));
      return oldTable && newTable ? diffTables(oldTable, newTable) : null;
    },

    /** Newest first. */
    async listVersions(mapId: string, offset: number, limit: number): Promise<VersionRecord[]> {
      const versions = await mapVersions.list(mapId, offset, limit);
      const writes = await writeHistory.listVersionWrites(versions.map(({ id }) => id));
      return versions.map((version) => {
        const { id, tableHash, mapName, versionNumber } = version;
        return {
          ...version,
          reference: createReference(tableHash, formatVersionName(mapName, versionNumber), id),
          writes: writes.filter(({ versionId }) => versionId === id),
        };
      });
    },

    /** The write log of one controller, newest first. */
    listLog: async (serial: string, offset: number, limit: number) =>
      Promise.all((await writeHistory.list(serial, offset, limit)).map(createLogRecord)),
  };
}
