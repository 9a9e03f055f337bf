import groupBy from 'lodash/groupBy';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import { STOICHIOMETRIC_AFR, UNDER_LOAD_TPS_PCT } from '../../engine/engineConstants';
import { HIGH_LOAD_TPS_PCT } from '../../fuelMap/trimTable';
import { VERY_LEAN_AFR } from '../thresholds';
import { AREA_STEP_COUNT, type CellGrid } from './cellGrid';
import { selectRecent, summarizeReadings, sumWeights } from './cellReadings';
import type { Observation } from './observations';

const MIN_LEAN_ERROR_PCT = 6;
/** One bin alone must exceed that by this many standard errors. */
const MIN_BIN_Z_SCORE = 2;
/** Below half throttle, stock engines cruise at 14.7 without harm. */
const MIN_PART_LOAD_AFR = { openLoop: STOICHIOMETRIC_AFR, closedLoop: 15.2 };
/** The spikes of gear changes add up over a long ride, but stay below this share of a cell. */
const MIN_LEAN_SHARE = 0.02;
/** With this share beyond the sensor's range, the mean of the other readings is meaningless. */
const MIN_SATURATED_SHARE = 1 / 3;
/** A pull crosses a cell in a fraction of a second, so nearby cells are counted together. */
const MIN_WEIGHT = { cell: 0.1, area: 0.8 };
/** With a smaller bilinear weight, a cell's largest removal is under one point of fuel. */
const MIN_FUEL_SHARE = 0.125;

function isLean(observations: Observation[], minPartLoadAfr: number): boolean {
  const readings = summarizeReadings(observations, MIN_WEIGHT.cell);
  if (!readings || readings.errorPct < MIN_LEAN_ERROR_PCT) return false;
  return isHighLoad(getElement(observations, 0)) || readings.afr >= minPartLoadAfr;
}

const isHighLoad = ({ bin }: Observation) => bin.tpsPct >= HIGH_LOAD_TPS_PCT;
const isLeanRun = ({ bin }: Observation) => bin.kind === 'leanRun';

function isClearlyLean(observation: Observation): boolean {
  const readings = summarizeReadings([observation]);
  const minErrorPct = readings
    ? readings.errorPct - MIN_BIN_Z_SCORE * readings.standardErrorPct
    : 0;
  return observation.bin.afr >= VERY_LEAN_AFR || minErrorPct >= MIN_LEAN_ERROR_PCT;
}

/** The observations of a cell, of any kind, that were lean under load. */
export function selectLeanUnderLoad(observations: Observation[], hasClosedLoop: boolean) {
  const underLoad = selectRecent(
    observations.filter(({ bin }) => bin.tpsPct >= UNDER_LOAD_TPS_PCT),
  );
  // Each group is judged alone, so that the mean of the others cannot hide it.
  const groups = groupBy(underLoad, (observation) => [
    observation.bin.kind,
    isClearlyLean(observation),
    isHighLoad(observation),
  ]);
  const minPartLoadAfr = MIN_PART_LOAD_AFR[hasClosedLoop ? 'closedLoop' : 'openLoop'];
  const lean = Object.values(groups).flatMap((group) =>
    isLean(group, minPartLoadAfr) ? group : [],
  );
  const isFrequent = sumWeights(lean) >= MIN_LEAN_SHARE * sumWeights(underLoad);
  return isFrequent || lean.some(isLeanRun) ? lean : [];
}

/** The indices of the cells from which the controller interpolates the fuel of `observations`. */
export function findFuelingCells(observations: Observation[]): Set<number> {
  const cellWeights = observations.flatMap((observation) => observation.cellWeights);
  return new Set(
    cellWeights.flatMap(({ index, weight }) => (weight >= MIN_FUEL_SHARE ? index : [])),
  );
}

/** The weight of a cell's readings beyond the sensor's range; 0 if they are the exception. */
export function sumSaturatedWeight(
  observations: Observation[],
  kind: 'tooLean' | 'tooRich',
): number {
  const recent = selectRecent(reject(observations, isLeanRun));
  const saturatedWeight = sumWeights(recent.filter(({ bin }) => bin.kind === kind));
  return saturatedWeight >= MIN_SATURATED_SHARE * sumWeights(recent) ? saturatedWeight : 0;
}

/** For each cell, whether its faulty readings and those nearby are more than a momentary spike. */
export function confirmFaultyCells(faultWeights: number[], grid: CellGrid): boolean[] {
  const getAreaWeight = (index: number) =>
    sumBy(grid.listNearby(index, AREA_STEP_COUNT), (nearby) => getElement(faultWeights, nearby));
  return faultWeights.map(
    (weight, index) => weight >= MIN_WEIGHT.cell && getAreaWeight(index) >= MIN_WEIGHT.area,
  );
}
