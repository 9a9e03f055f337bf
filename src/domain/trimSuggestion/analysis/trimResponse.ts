import difference from 'lodash/difference';
import partition from 'lodash/partition';
import { getElement } from '../../../utils/getElement';
import { OWN_DATA } from '../thresholds';
import type { CellGrid } from './cellGrid';
import { groupBySession, selectRecent, summarizeReadings, type CellReadings } from './cellReadings';
import type { Observation } from './observations';

/** The deviation of the difference between two rides that weather and fuel cause. */
const BETWEEN_SESSION_DEVIATION_PCT = 1.5;
const SIGNIFICANT_Z_SCORE = 2.5;
/** Rides whose fuel differs by less are on the same map. */
const MIN_FUEL_CHANGE_PCT = 1.5;
/** An AFR that moved by less than this fraction of a change of fuel did not follow it. */
const MIN_RESPONSE_FRACTION = 0.4;
const MIN_REMAINING_ERROR_PCT = 1.5;

/** The z-score of the difference between `latest` and what `earlier` predicts for it. */
function computeDiscrepancy(latest: CellReadings, earlier: CellReadings): number {
  const deviation = Math.hypot(
    latest.standardErrorPct,
    earlier.standardErrorPct,
    BETWEEN_SESSION_DEVIATION_PCT,
  );
  return Math.abs(latest.errorPct - earlier.errorPct) / deviation;
}

/** The highest z-score of a change of fuel that a cell's AFR did not follow; 0 if there is none. */
export function scoreMissingResponse(observations: Observation[]): number {
  const sessions = groupBySession(observations).flatMap((sessionObservations) => {
    const readings = summarizeReadings(sessionObservations);
    return readings ? [{ sessionObservations, readings }] : [];
  });
  const getFuelChangePct = ({ addedFuelPct }: CellReadings) =>
    addedFuelPct - getElement(sessions, 0).readings.addedFuelPct;
  const [sameMap, otherMaps] = partition(
    sessions,
    ({ readings }) => Math.abs(getFuelChangePct(readings)) < MIN_FUEL_CHANGE_PCT,
  );
  const latest = summarizeReadings(sameMap.flatMap((session) => session.sessionObservations));
  if (!latest) return 0;

  const scores = otherMaps.map(({ readings: earlier }) => {
    const fuelChangePct = getFuelChangePct(earlier);
    const responseFraction = 1 - (latest.errorPct - earlier.errorPct) / fuelChangePct;
    const needsMore = latest.errorPct * Math.sign(fuelChangePct) >= MIN_REMAINING_ERROR_PCT;
    const isMissing = needsMore && responseFraction < MIN_RESPONSE_FRACTION;
    return isMissing ? computeDiscrepancy(latest, earlier) : 0;
  });
  return Math.max(0, ...scores);
}

/**
 * The cells that are still off target because their AFR did not follow a change of trim. A cell
 * with too little data to prove it is included if it adjoins one that does.
 */
export function findUnresponsiveCells(scores: number[], grid: CellGrid): Set<number> {
  return grid.growRegions(
    (index) => getElement(scores, index) >= SIGNIFICANT_Z_SCORE,
    (index) => getElement(scores, index) > 0,
  );
}

/** Drops the rides that the latest readings of a cell contradict, since the engine has changed. */
export function dropOutdatedSessions(observations: Observation[]): Observation[] {
  const recent = selectRecent(observations, OWN_DATA.reliableWeight);
  const latest = summarizeReadings(recent);
  const consistent = groupBySession(difference(observations, recent)).filter((session) => {
    const earlier = summarizeReadings(session);
    return !latest || !earlier || computeDiscrepancy(latest, earlier) < SIGNIFICANT_Z_SCORE;
  });
  return recent.concat(...consistent);
}
