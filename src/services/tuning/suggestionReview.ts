import { ECU_MAP_NAME, hasTrimTable, type FuelMap } from '../../domain/fuelMap/fuelMap';
import type { CoreServices } from '../createCoreServices';
import type { StoredDraft } from '../fuelMap/draftStorage';
import { assertNoConflict } from './assertNoConflict';
import type { SessionSuggester, SessionSuggestion } from './sessionSuggester';

/** Finds the saved map on which the editor shows one ride's suggestion. */
export interface SuggestionReview {
  /**
   * Ensures that a saved map has the table on the bike, and has no stored draft, which the review
   * would overwrite. Resolves to false if `confirmSave` declines to save that draft as a version.
   */
  prepareMap: (
    sessionId: string,
    confirmSave: (draft: StoredDraft) => Promise<boolean>,
  ) => Promise<boolean>;
  /** `fuelMap` is at the version on the bike, which need not be its latest. */
  load: (sessionId: string) => Promise<{ fuelMap: FuelMap; suggestion: SessionSuggestion } | null>;
}

export function createSuggestionReview(
  { createUuid, mapEditor, mapLibrary, repositories }: CoreServices,
  sessionSuggester: SessionSuggester,
): SuggestionReview {
  /** Another controller's map never qualifies, since its next version must suit that bike. */
  async function findOwnMap({ session, tableHash }: SessionSuggestion) {
    const label = await mapLibrary.findLabel(session.serial, tableHash);
    const ownMaps = (await mapLibrary.list()).filter(
      ({ serial }) => serial === null || serial === session.serial,
    );
    const labelledMap = ownMaps.find(({ id }) => id === label?.mapId);
    if (label && labelledMap) return { latestMap: labelledMap, version: label };
    const latestMap = ownMaps.find((fuelMap) => fuelMap.tableHash === tableHash);
    return latestMap && { latestMap, version: latestMap };
  }

  async function addInstalledMap({ session, tableHash, request }: SessionSuggestion) {
    const logged = await repositories.writeHistory.findLoggedName(session.serial, tableHash);
    return mapLibrary.addMap(
      request.trimTable,
      logged?.mapName ?? ECU_MAP_NAME,
      'As on the bike',
      session.serial,
    );
  }

  async function saveStoredDraft(draft: StoredDraft) {
    const draftId = createUuid();
    mapEditor.open(draft.savedMap, draftId, draft);
    await mapEditor.save().finally(() => mapEditor.close(draftId));
  }

  return {
    async prepareMap(sessionId, confirmSave) {
      const suggestion = await sessionSuggester.load(sessionId);
      assertNoConflict(sessionId, suggestion ? suggestion.conflict : 'noTrimTable');
      if (!suggestion) return false;
      const latestMap =
        (await findOwnMap(suggestion))?.latestMap ?? (await addInstalledMap(suggestion));
      const draft = hasTrimTable(latestMap) && (await mapEditor.findStoredDraft(latestMap));
      if (!draft) return true;
      const isConfirmed = await confirmSave(draft);
      if (isConfirmed) await saveStoredDraft(draft);
      return isConfirmed;
    },

    async load(sessionId) {
      const suggestion = await sessionSuggester.load(sessionId);
      const ownMap = suggestion && (await findOwnMap(suggestion));
      if (!ownMap) return null;
      const { tableHash, request } = suggestion;
      const { versionId, versionNumber } = ownMap.version;
      const version = { ...request.trimTable, tableHash, versionId, versionNumber };
      return { fuelMap: { ...ownMap.latestMap, ...version }, suggestion };
    },
  };
}
