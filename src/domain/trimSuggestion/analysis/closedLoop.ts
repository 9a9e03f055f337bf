import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { getElement } from '../../../utils/getElement';
import { interpolateTrim } from '../../fuelMap/interpolation';
import { HIGH_LOAD_TPS_PCT, type OperatingPoint, type TrimTable } from '../../fuelMap/trimTable';
import type { Bin } from '../condense/condensedSession';
import { groupBySession, summarizeReadings } from './cellReadings';
import type { Observation } from './observations';
import { STOICHIOMETRIC_AFR } from '../../engine/engineConstants';

/** The deviations of a bin's mean from 14.7: in closed loop after one second and at best, and otherwise. */
const DEVIATION_AFR = { oneSecond: 0.3, systematic: 0.07, openLoop: 0.8 };
/** Bounds the influence of one bin. A bin at the bound is never in closed loop. */
const MIN_SCORE = -5;
const STEP = { rpm: 250, tpsPct: 2.5 };
/** A stock ECU regulates from idle up. An exhaust leak can hide the part below this throttle. */
const MAX_START_TPS_PCT = 12.5;
const MARGIN = { rowCount: 1, columnCount: 3 };
/** Shares of the light-load riding. An open-loop engine also crosses 14.7, but in a narrow area. */
const AREA_SHARE = { major: 0.25, conclusive: 0.5 };
const MIN_WEIGHT = 3;
const MAX_FLAT_DEVIATION_AFR = 0.05;
/** The smoothed AFR of an open-loop engine drifts, and is at 14.7 for less of the time. */
const STOICHIOMETRIC_SHARE = { min: 0.75, openLoop: 0.55, oneSecondMargin: 1.5 };
/** An area that is still at 14.7 with this mean trim has had its first round of fuel. */
const CONCLUSIVE_TRIM = 5;
/** In open loop, this change of fuel would move the AFR by four times the tolerance. */
const ACROSS_MAPS = { minFuelChangePct: 4, toleranceAfr: 0.15 };

/** The log likelihood ratio of closed to open loop. */
function computeScore({ steadyAfr, weight }: Bin): number {
  const closedVariance = DEVIATION_AFR.oneSecond ** 2 / weight + DEVIATION_AFR.systematic ** 2;
  const openVariance = closedVariance + DEVIATION_AFR.openLoop ** 2;
  const getLogDensity = (variance: number) =>
    -((steadyAfr - STOICHIOMETRIC_AFR) ** 2 / variance + Math.log(variance)) / 2;
  return Math.max(MIN_SCORE, getLogDensity(closedVariance) - getLogDensity(openVariance));
}

const getColumn = ({ rpm }: OperatingPoint) => Math.floor(rpm / STEP.rpm);
const getRow = ({ tpsPct }: OperatingPoint) => Math.floor(tpsPct / STEP.tpsPct);

/** Inclusive ranges of `getRow` and `getColumn`. */
const EMPTY_AREA = { score: 0, firstRow: 0, lastRow: -1, firstColumn: 0, lastColumn: -1 };

type Area = typeof EMPTY_AREA;

function isInArea(area: Area, point: OperatingPoint): boolean {
  const row = getRow(point);
  const column = getColumn(point);
  return (
    row >= area.firstRow &&
    row <= area.lastRow &&
    column >= area.firstColumn &&
    column <= area.lastColumn
  );
}

/** The rectangle with the highest total score, by Kadane's algorithm. */
function findBestArea(bins: Bin[]): Area {
  const columnCount = 1 + bins.reduce((max, bin) => Math.max(max, getColumn(bin)), 0);
  const rows = times(HIGH_LOAD_TPS_PCT / STEP.tpsPct, () => new Float64Array(columnCount));
  for (const bin of bins) {
    const row = getElement(rows, getRow(bin));
    row[getColumn(bin)] = getElement(row, getColumn(bin)) + computeScore(bin);
  }

  let best = EMPTY_AREA;
  for (let firstRow = 0; firstRow <= MAX_START_TPS_PCT / STEP.tpsPct; firstRow++) {
    const columnScores = new Float64Array(columnCount);
    for (let lastRow = firstRow; lastRow < rows.length; lastRow++) {
      let score = 0;
      let firstColumn = 0;
      getElement(rows, lastRow).forEach((rowScore, lastColumn) => {
        const columnScore = getElement(columnScores, lastColumn) + rowScore;
        columnScores[lastColumn] = columnScore;
        if (score <= 0) firstColumn = lastColumn;
        score = Math.max(0, score) + columnScore;
        if (score > best.score) best = { score, firstRow, lastRow, firstColumn, lastColumn };
      });
    }
  }
  return best;
}

const computeMean = (bins: Bin[], getValue: (bin: Bin) => number) =>
  sumBy(bins, (bin) => bin.weight * getValue(bin)) / sumBy(bins, 'weight');

/** Counts well-measured bins, so that a long idle or cruise does not outweigh the rest. */
const measureExtent = (bins: Bin[]) => sumBy(bins, ({ weight }) => Math.min(weight, MIN_WEIGHT));

/** True if the AFR differs from 14.7 across the area by no more than its noise explains. */
function isFlat(bins: Bin[]): boolean {
  const blocks = Object.values(
    groupBy(bins, ({ rpm, tpsPct }) => [Math.floor(rpm / 1000), Math.floor(Math.sqrt(tpsPct) / 2)]),
  );
  const excessScatter = sumBy(blocks, (block) => {
    const offsetAfr = computeMean(block, ({ steadyAfr }) => steadyAfr) - STOICHIOMETRIC_AFR;
    const noiseVariance = DEVIATION_AFR.oneSecond ** 2 / sumBy(block, 'weight');
    return measureExtent(block) * (offsetAfr ** 2 - noiseVariance);
  });
  return excessScatter / measureExtent(bins) <= MAX_FLAT_DEVIATION_AFR ** 2;
}

function isRegulated(areaBins: Bin[], lightLoadBins: Bin[], latestTable: TrimTable): boolean {
  const weight = sumBy(areaBins, 'weight');
  const share = measureExtent(areaBins) / measureExtent(lightLoadBins);
  if (weight < MIN_WEIGHT) return false;

  // A minor area is one of many candidates, so it must also be beyond what chance gives.
  const { min, openLoop, oneSecondMargin } = STOICHIOMETRIC_SHARE;
  const isMajor = Math.max(share, weight / sumBy(lightLoadBins, 'weight')) >= AREA_SHARE.major;
  const chanceShare = isMajor ? 0 : openLoop + oneSecondMargin / Math.sqrt(weight);
  if (sumBy(areaBins, 'stoichiometricWeight') / weight >= Math.max(min, chanceShare)) return true;

  const meanTrim = computeMean(areaBins, (bin) =>
    interpolateTrim(latestTable, bin.rpm, bin.tpsPct),
  );
  const minShare = meanTrim >= CONCLUSIVE_TRIM ? AREA_SHARE.major : AREA_SHARE.conclusive;
  return share >= minShare && isFlat(areaBins);
}

/** True if two rides with different amounts of fuel both read 14.7. */
function isConstantAcrossMaps(observations: Observation[]): boolean {
  const addedFuelPcts = groupBySession(observations).flatMap((session) => {
    const offsetAfr = computeMean(map(session, 'bin'), (bin) => bin.steadyAfr) - STOICHIOMETRIC_AFR;
    const readings = summarizeReadings(session, MIN_WEIGHT);
    return readings && Math.abs(offsetAfr) <= ACROSS_MAPS.toleranceAfr ? readings.addedFuelPct : [];
  });
  return Math.max(...addedFuelPcts) - Math.min(...addedFuelPcts) >= ACROSS_MAPS.minFuelChangePct;
}

export interface ClosedLoopArea {
  /** Without those in the area that are clearly not at 14.7. */
  bins: Set<Bin>;
  /** True in the area and just beside it, where it probably goes on. */
  isNearPoint: (point: OperatingPoint) => boolean;
}

/** Finds the light-load area in which the stock ECU holds the AFR at 14.7. It may be empty. */
export function findClosedLoopArea(
  observations: Observation[],
  latestTable: TrimTable,
): ClosedLoopArea {
  const lightLoad = observations.filter(
    ({ bin }) => bin.kind === 'usable' && bin.tpsPct < HIGH_LOAD_TPS_PCT,
  );
  const lightLoadBins = map(lightLoad, 'bin');
  const area = findBestArea(lightLoadBins);
  const areaBins = lightLoadBins.filter(
    (bin) => isInArea(area, bin) && computeScore(bin) > MIN_SCORE,
  );
  const isClosedLoop =
    isRegulated(areaBins, lightLoadBins, latestTable) ||
    isConstantAcrossMaps(lightLoad.filter(({ bin }) => isInArea(area, bin)));
  if (!isClosedLoop) return { bins: new Set(), isNearPoint: () => false };

  const widenedArea = {
    ...area,
    lastRow: area.lastRow + MARGIN.rowCount,
    firstColumn: area.firstColumn - MARGIN.columnCount,
    lastColumn: area.lastColumn + MARGIN.columnCount,
  };
  // An exhaust leak can leave an area that is no rectangle.
  const nearbyBins = lightLoadBins.filter(
    (bin) => isInArea({ ...widenedArea, firstRow: 0 }, bin) && computeScore(bin) > 0,
  );
  return {
    bins: new Set([...areaBins, ...nearbyBins]),
    isNearPoint: (point) => isInArea(widenedArea, point),
  };
}
