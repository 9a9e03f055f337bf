import { z } from 'zod';
import type { MapDraftRow } from '../../db/repositories/mapDraftRepository';
import { hasTrimTable, type FuelMap } from '../../domain/fuelMap/fuelMap';
import { listTrimChanges } from '../../domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../domain/fuelMap/trimTableRules';
import { getIsoDateTime } from '../../platform/clock';
import { AppError, type UserMessage } from '../../utils/appError';
import { parseStoredJson } from '../../utils/storedJson';
import type { ServiceContext } from '../serviceContext';
import { getSourceName, hasUnsavedEdits, type DraftStep, type MapDraft } from './mapDraftStore';

/** The unsaved edits that an editor left behind. */
export interface StoredDraft extends DraftStep {
  savedMap: FuelMap;
  changeCount: number;
}

const cellsSchema = z.array(z.array(z.number()));

const STORAGE_FAILURE_MESSAGE: UserMessage = {
  title: 'Closing Mainjet would lose your edits',
  detail: 'Your phone’s storage may be full. Free some space, then save the map.',
};

/** Null if `row` is damaged, changes nothing, or was made from a table that `savedMap` has replaced. */
function decodeDraft(row: MapDraftRow | undefined, savedMap: FuelMap): StoredDraft | null {
  if (row?.baseTableHash !== savedMap.tableHash) return null;
  const cells = parseStoredJson(cellsSchema, row.cells);
  if (!cells || findTrimTableViolation({ ...savedMap, cells })) return null;
  const changeCount = listTrimChanges(savedMap.cells, cells).length;
  return changeCount > 0 ? { savedMap, cells, sourceName: row.sourceName, changeCount } : null;
}

/** Mirrors unsaved edits to the database, so that they survive a kill. */
export function createDraftStorage({ repositories, clock, backgroundErrors }: ServiceContext) {
  const { mapDrafts, fuelMaps } = repositories;
  let hasLastWriteFailed = false;

  function writeDraft(draft: MapDraft): Promise<unknown> {
    const { savedMap, history } = draft;
    if (!hasUnsavedEdits(draft)) return mapDrafts.delete(savedMap.id);
    return mapDrafts.save({
      mapId: savedMap.id,
      cells: JSON.stringify(history.present.cells),
      sourceName: getSourceName(draft),
      updatedAt: getIsoDateTime(clock),
    });
  }

  return {
    /** Never rejects. Of consecutive failures, only the first is reported. */
    async storeDraft(draft: MapDraft) {
      try {
        await writeDraft(draft);
        hasLastWriteFailed = false;
      } catch (cause) {
        if (hasLastWriteFailed) return;
        hasLastWriteFailed = true;
        const message = `the draft of map ${draft.savedMap.id} was not stored`;
        backgroundErrors.emit(new AppError(message, STORAGE_FAILURE_MESSAGE, { cause }));
      }
    },

    findStoredDraft: async (savedMap: FuelMap) =>
      decodeDraft(await mapDrafts.find(savedMap.id), savedMap),

    listStoredDrafts: async () => {
      const drafts = await Promise.all(
        (await mapDrafts.list()).map(async (row) => {
          const savedMap = await fuelMaps.find(row.mapId);
          return savedMap && hasTrimTable(savedMap) ? decodeDraft(row, savedMap) : null;
        }),
      );
      return drafts.filter((draft) => draft !== null);
    },
  };
}
