import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import { CELL_WEIGHT_LIMITS } from '../thresholds';
import { groupBySession, selectRecent, summarizeReadings, type CellReadings } from './cellReadings';
import type { Observation } from './observations';

/** The deviation of the difference between two rides that weather and fuel cause. */
const BETWEEN_SESSION_DEVIATION_PCT = 1.5;
/** Rides whose fuel differs by less are on the same map. */
const MIN_FUEL_CHANGE_PCT = 1.5;

export const SIGNIFICANT_Z_SCORE = 2.5;

interface Comparison {
  /** The fuel that was added between the earlier and the latest readings. */
  fuelChangePct: number;
  /** The latest AFR minus its prediction: 0 for a full response, and `fuelChangePct` for none. */
  residualPct: number;
  /** Of `residualPct`, from the noise within the rides. */
  variance: number;
  /** Of the earlier readings. */
  weight: number;
}

export interface SessionComparison extends Comparison {
  sessionIndex: number;
}

export interface CellHistory {
  /** The readings on the newest map on which the cell was ridden. */
  latest: CellReadings | null;
  /** Of `latest` with each ride, newest first. */
  comparisons: SessionComparison[];
}

const compareReadings = (latest: CellReadings, earlier: CellReadings): Comparison => ({
  fuelChangePct: earlier.addedFuelPct - latest.addedFuelPct,
  residualPct: 100 * ((100 + latest.errorPct) / (100 + earlier.errorPct) - 1),
  variance: latest.standardErrorPct ** 2 + earlier.standardErrorPct ** 2,
  weight: earlier.weight,
});

export const hasFuelChanged = ({ fuelChangePct }: Comparison) =>
  Math.abs(fuelChangePct) >= MIN_FUEL_CHANGE_PCT;

/** The distance of the residual from `expectedPct`, in standard deviations. */
export const computeZScore = ({ residualPct, variance }: Comparison, expectedPct = 0) =>
  Math.abs(residualPct - expectedPct) / Math.sqrt(variance + BETWEEN_SESSION_DEVIATION_PCT ** 2);

const isConsistent = (comparison: Comparison) => computeZScore(comparison) < SIGNIFICANT_Z_SCORE;

/** `observations` are those of one cell. */
export function compareSessions(observations: Observation[]): CellHistory {
  const newest = summarizeReadings(selectRecent(observations, CELL_WEIGHT_LIMITS.minWeight));
  if (!newest) return { latest: null, comparisons: [] };

  const sessions = groupBySession(observations).flatMap((group) => {
    const readings = summarizeReadings(group, Number.MIN_VALUE);
    return readings ? [{ group, readings }] : [];
  });
  const onNewestMap = sessions.flatMap(({ group, readings }) => {
    const comparison = compareReadings(newest, readings);
    return !hasFuelChanged(comparison) && isConsistent(comparison) ? group : [];
  });
  const latest = summarizeReadings(onNewestMap) ?? newest;
  const comparisons = sessions.map(({ group, readings }) => ({
    ...compareReadings(latest, readings),
    sessionIndex: getElement(group, 0).sessionIndex,
  }));
  return { latest, comparisons };
}

/** Merges the comparisons of several cells by ride, with inverse-variance weights. Newest first. */
export function poolComparisons(comparisons: SessionComparison[]): SessionComparison[] {
  const groups = groupBy(comparisons, (item) => `${item.sessionIndex} ${hasFuelChanged(item)}`);
  const pooled = Object.values(groups).map((group) => {
    const variance = 1 / sumBy(group, (item) => 1 / item.variance);
    return {
      sessionIndex: getElement(group, 0).sessionIndex,
      fuelChangePct: variance * sumBy(group, (item) => item.fuelChangePct / item.variance),
      residualPct: variance * sumBy(group, (item) => item.residualPct / item.variance),
      variance,
      weight: sumBy(group, 'weight'),
    };
  });
  return sortBy(pooled, ({ sessionIndex }) => -sessionIndex);
}

/** Drops the rides that the latest readings of a cell contradict, since the engine has changed. */
export function dropOutdatedSessions(observations: Observation[]): Observation[] {
  const recent = selectRecent(observations, CELL_WEIGHT_LIMITS.reliableWeight);
  const latest = summarizeReadings(recent);
  const consistent = groupBySession(difference(observations, recent)).filter((session) => {
    const earlier = summarizeReadings(session);
    return !latest || !earlier || isConsistent(compareReadings(latest, earlier));
  });
  return recent.concat(...consistent);
}
