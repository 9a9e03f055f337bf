import { DEFAULT_OPTIONS } from '../../dev/simulator/options';
import { mapCells } from '../../src/domain/fuelMap/trimTable';
import { buildSamples } from '../../src/domain/trimSuggestion/__tests__/sessionBuilder';
import { insertSession } from './recording';
import { startConnectedApp } from './testApp';

export const createUniformTable = (trim: number) => ({
  ...DEFAULT_OPTIONS.trimTable,
  cells: mapCells(DEFAULT_OPTIONS.trimTable.cells, () => trim),
});

/** A connected app with a stopped engine and an all-zero map. */
export async function startReportApp(options = {}) {
  const trimTable = createUniformTable(0);
  const app = await startConnectedApp({ engineMode: 'off', trimTable, ...options });
  let sessionCount = 0;

  /** Stores a later ride of `[seconds, values]` segments, with the controller's present setup. */
  function addSession(segments, changes = {}) {
    const { serial, tpsCalibration, spoofSettings } =
      app.services.connection.store.getState().controller!;
    return insertSession(app, buildSamples(segments), {
      serial,
      tpsCalibration,
      spoofSettings,
      trimTable: app.simulator.getState().trimTable,
      startedAt: new Date(2027, 0, 8, ++sessionCount).toISOString(),
      ...changes,
    });
  }

  const loadReport = async (segments, changes = {}) =>
    app.services.sessionReports.load(await addSession(segments, changes));
  return { app, addSession, loadReport };
}
