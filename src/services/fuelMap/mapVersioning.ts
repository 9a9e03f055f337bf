import type { Transaction } from '../../db/createRepositories';
import {
  MAX_MAP_NAME_LENGTH,
  ORIGINAL_COPY_NAME,
  type FuelMap,
} from '../../domain/fuelMap/fuelMap';
import {
  hashTrimTable,
  listTrimChanges,
  pickTrimTable,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import { createUniqueName, isNameInUse } from '../../domain/input/nameInput';
import { getIsoDateTime } from '../../platform/clock';
import { AppError } from '../../utils/appError';
import { formatCount } from '../../utils/format';
import type { ServiceContext } from '../serviceContext';

export interface NewMap extends Pick<FuelMap, 'serial' | 'source'> {
  table: TrimTable;
  /** Truncated so that it fits with `nameSuffix`, and numbered if that name is in use. */
  baseName: string;
  nameSuffix?: string;
  /** The note of version 1. */
  note: string;
  isOriginal?: boolean;
}

interface MapEdits {
  savedMap: FuelMap;
  cells: number[][];
  /** The sessions whose suggestion `cells` includes, for the version's note. */
  sourceName?: string | null;
}

/** Adds maps and versions within the caller's transaction. It stores no invalid table. */
export interface MapVersioning {
  /** Rejects if a map other than `ownMapId` has `name`, ignoring case. */
  assertNameUnused: (transaction: Transaction, name: string, ownMapId?: string) => Promise<void>;
  insertMap: (transaction: Transaction, newMap: NewMap) => Promise<FuelMap>;
  /** Adds a version; for an Original, a new map. A deleted map is created again. */
  saveEdits: (transaction: Transaction, edits: MapEdits) => Promise<FuelMap>;
}

export const findUnusedName = async (
  { fuelMaps }: Pick<Transaction, 'fuelMaps'>,
  baseName: string,
  suffix = '',
) => createUniqueName(baseName, suffix, await fuelMaps.listNames(), MAX_MAP_NAME_LENGTH);

export function createMapVersioning({ clock, createUuid }: ServiceContext): MapVersioning {
  function createVersionFields(table: TrimTable, versionNumber: number) {
    const violation = findTrimTableViolation(table);
    if (violation) {
      throw new AppError(`table is invalid at ${violation.path.join('.')}`, {
        title: 'This map cannot be saved',
        detail: violation.message,
      });
    }
    return {
      ...pickTrimTable(table),
      versionId: createUuid(),
      versionNumber,
      tableHash: hashTrimTable(table),
      updatedAt: getIsoDateTime(clock),
    };
  }

  const insertMap: MapVersioning['insertMap'] = async (transaction, newMap) => {
    const { table, serial, source, baseName, nameSuffix, note, isOriginal = false } = newMap;
    const version = createVersionFields(table, 1);
    const fuelMap: FuelMap = {
      ...version,
      id: createUuid(),
      name: await findUnusedName(transaction, baseName, nameSuffix),
      serial,
      source,
      isOriginal,
      createdAt: version.updatedAt,
      lastWrittenAt: null,
      ecuHash: source === 'ecu' ? version.tableHash : null,
    };
    await transaction.fuelMaps.saveVersion(fuelMap, note);
    return fuelMap;
  };

  return {
    insertMap,

    async assertNameUnused({ fuelMaps }, name, ownMapId) {
      if (!isNameInUse(name, await fuelMaps.listNames(ownMapId))) return;
      throw new AppError('name equals that of another map', {
        title: 'A map already has this name',
        detail: 'Choose another.',
      });
    },

    async saveEdits(transaction, { savedMap, cells, sourceName }) {
      const table = { ...savedMap, cells };
      const cellCountText = formatCount(listTrimChanges(savedMap.cells, cells).length, 'cell');
      const note = sourceName ? `${cellCountText}, from ${sourceName}` : cellCountText;
      if (savedMap.isOriginal) {
        const { serial } = savedMap;
        return insertMap(transaction, {
          table,
          serial,
          source: 'edited',
          baseName: ORIGINAL_COPY_NAME,
          note,
        });
      }

      const storedMap = await transaction.fuelMaps.find(savedMap.id);
      const fuelMap: FuelMap = {
        ...(storedMap ?? { ...savedMap, name: await findUnusedName(transaction, savedMap.name) }),
        ...createVersionFields(table, (storedMap?.versionNumber ?? 0) + 1),
        source: 'edited',
      };
      await transaction.fuelMaps.saveVersion(fuelMap, note);
      return fuelMap;
    },
  };
}
