import at from 'lodash/at';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import { getElement } from '../../../utils/getElement';
import type { YieldControl } from '../batching';
import type { LockReason } from '../cellAnalysis';
import { AREA_STEP_COUNT, type CellGrid } from './cellGrid';
import { computeMaxTrim, computeMinTrim, findLockReason } from './cellLimits';
import { summarizeReadings, sumWeights, type CellReadings } from './cellReadings';
import {
  confirmFaultyCells,
  findFuelingCells,
  selectLeanUnderLoad,
  sumSaturatedWeight,
} from './faultyCells';
import { inspectCell, type InspectionContext } from './inspectCell';
import type { Observation } from './observations';
import { checkResponse } from './trimResponse';

/** What the rides say about one cell before the fit. A reading belongs to its nearest cell. */
export interface CellSummary {
  /** The latest ride's trim; fractional if its map had other breakpoints. */
  appliedTrim: number;
  /** No fuel is removed beyond this. It can be above `appliedTrim`. */
  minTrim: number;
  /** No fuel is added beyond this. It can be below `appliedTrim`. */
  maxTrim: number;
  targetAfr: number | null;
  isHighLoad: boolean;
  coverageSeconds: number;
  /** True if the cell has readings of any kind. */
  hasObservations: boolean;
  readings: CellReadings | null;
  /** The observations to fit. Empty if the cell is locked. */
  observations: Observation[];
  lockReason: LockReason | null;
  isLeanUnderLoad: boolean;
  /** True if its trim sets the fuel of readings that were lean under load, here or nearby. */
  isFuelingLeanReadings: boolean;
  isRichPastMeasuring: boolean;
}

/** The result is in row-major order. */
export async function summarizeCells(
  observations: Observation[],
  { grid, ...context }: InspectionContext & { grid: CellGrid },
  yieldControl: YieldControl,
): Promise<CellSummary[]> {
  async function mapWithYields<Item, Result>(
    items: Item[],
    convert: (item: Item, index: number) => Result,
  ) {
    const results = [];
    for (const [index, item] of items.entries()) {
      await yieldControl();
      results.push(convert(item, index));
    }
    return results;
  }

  const observationsByCell = groupBy(observations, ({ cellIndex }) => cellIndex);
  const inspections = await mapWithYields(context.appliedTable.cells.flat(), (_trim, index) =>
    inspectCell(grid.getPosition(index), observationsByCell[index] ?? [], context),
  );
  const flagSaturatedCells = async (kind: 'tooLean' | 'tooRich') =>
    confirmFaultyCells(
      await mapWithYields(inspections, ({ selected }) => sumSaturatedWeight(selected, kind)),
      grid,
    );

  const tooLeanFlags = await flagSaturatedCells('tooLean');
  const tooRichFlags = await flagSaturatedCells('tooRich');
  const histories = map(inspections, 'history');
  const cells = await mapWithYields(inspections, (cell, index) => {
    const response = checkResponse(
      cell.history,
      at(histories, grid.listNearby(index, AREA_STEP_COUNT)),
    );
    const lockReason = findLockReason(cell, response, getElement(tooLeanFlags, index));
    const isRichPastMeasuring = getElement(tooRichFlags, index);
    return {
      ...cell,
      minTrim: computeMinTrim(cell, response),
      maxTrim: isRichPastMeasuring ? cell.appliedTrim : computeMaxTrim(cell, response),
      hasObservations: cell.selected.length > 0,
      // Where the AFR does not follow the trim, a ride on an older map predicts nothing.
      readings: lockReason ? cell.latestReadings : summarizeReadings(cell.observations),
      observations: lockReason ? [] : cell.observations,
      lockReason,
      isRichPastMeasuring,
    };
  });

  const hasClosedLoop = cells.some(({ lockReason }) => lockReason === 'closedLoop');
  const leanByCell = await mapWithYields(inspections, ({ selected }) =>
    selectLeanUnderLoad(selected, hasClosedLoop),
  );
  const leanFlags = confirmFaultyCells(leanByCell.map(sumWeights), grid);
  const fuelingCells = findFuelingCells(
    leanByCell.filter((_lean, index) => leanFlags[index]).flat(),
  );
  return cells.map((cell, index) => ({
    ...cell,
    isLeanUnderLoad: getElement(leanFlags, index),
    isFuelingLeanReadings: fuelingCells.has(index),
  }));
}
