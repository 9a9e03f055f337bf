import {
  CONTROLLER_IDENTITY,
  DEFAULT_OPTIONS,
  type SimulatorOptions,
} from '../../dev/simulator/options';
import type { MapWriteSource } from '../../src/domain/fuelMap/fuelMap';
import { pickTrimTable, type TrimTable } from '../../src/domain/fuelMap/trimTable';
import { startConnectedApp, type TestApp } from './testApp';

export function replaceFirstTrim(table: TrimTable, trim: number): TrimTable {
  const [firstRow, ...otherRows] = table.cells;
  return { ...pickTrimTable(table), cells: [[trim, ...firstRow.slice(1)], ...otherRows] };
}

export const EDITED_TABLE = replaceFirstTrim(DEFAULT_OPTIONS.trimTable, 7);

export const getControllerRecord = (app: TestApp) =>
  app.services.controllerRegistry.getMapRecord(CONTROLLER_IDENTITY.serial);

/** Starts a write workflow, and waits until its review has loaded or failed. */
export async function openReview(app: TestApp, request: MapWriteSource) {
  const workflow = app.services.createWriteWorkflow(request);
  const stop = workflow.start();
  const { getState } = workflow.store;
  const waitForReview = () => app.time.advanceUntil(() => getState().status !== 'reading');

  function getReview() {
    const state = getState();
    if (state.status !== 'reviewing')
      throw new Error(`status is ${state.status}, expected reviewing`);
    return state.review;
  }

  /** Confirms the current review and returns the outcome. */
  async function confirmReview() {
    await app.time.waitFor(workflow.confirm(getReview()));
    const state = getState();
    if (state.status !== 'finished')
      throw new Error(`status is ${state.status}, expected finished`);
    return state.outcome;
  }

  await waitForReview();
  return { ...workflow, stop, getState, getReview, waitForReview, confirmReview };
}

export async function writeMap(app: TestApp, request: MapWriteSource) {
  const workflow = await openReview(app, request);
  return workflow.confirmReview().finally(workflow.stop);
}

/** Edits the Original map, with the engine off, into `EDITED_TABLE` and opens its review. */
export async function reviewEditedMap(options?: Partial<SimulatorOptions>) {
  const app = await startConnectedApp({ engineMode: 'off', ...options });
  const { mapLibrary, mapEditor } = app.services;
  mapEditor.open((await mapLibrary.list())[0], 'draft');
  mapEditor.applyCells(EDITED_TABLE.cells);
  return { app, workflow: await openReview(app, { source: 'editor' }) };
}
