import difference from 'lodash/difference';
import partition from 'lodash/partition';
import { ON_TARGET_TOLERANCE_PCT, OWN_DATA } from '../thresholds';
import type { CellGrid } from './cellGrid';
import { groupBySession, selectRecent, summarizeReadings, type CellReadings } from './cellReadings';
import type { Observation } from './observations';

/** The deviation of the difference between two rides that weather and fuel cause. */
const BETWEEN_SESSION_DEVIATION_PCT = 1.5;
const SIGNIFICANT_Z_SCORE = 2.5;
const SUSPECT_Z_SCORE = 0.5;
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

/** `suspect`: off target, with neither a response nor enough data to expect one. */
export type ResponseStatus = 'missing' | 'suspect' | 'normal';

/** Judges whether the AFR of one cell followed the changes of its fuel between rides. */
export function checkResponse(observations: Observation[]): ResponseStatus {
  const sessions = groupBySession(observations).flatMap((sessionObservations) => {
    const readings = summarizeReadings(sessionObservations, Number.MIN_VALUE);
    return readings ? [{ sessionObservations, readings }] : [];
  });
  const newest = summarizeReadings(selectRecent(observations, OWN_DATA.minWeight));
  if (!newest) return 'normal';
  const getFuelChangePct = ({ addedFuelPct }: CellReadings) => addedFuelPct - newest.addedFuelPct;
  const [sameMap, otherMaps] = partition(
    sessions,
    ({ readings }) => Math.abs(getFuelChangePct(readings)) < MIN_FUEL_CHANGE_PCT,
  );
  const latest =
    summarizeReadings(sameMap.flatMap((session) => session.sessionObservations)) ?? newest;

  const discrepancies = otherMaps.flatMap(({ readings: earlier }) => {
    const fuelChangePct = getFuelChangePct(earlier);
    const responseFraction = 1 - (latest.errorPct - earlier.errorPct) / fuelChangePct;
    const needsMore = latest.errorPct * Math.sign(fuelChangePct) >= MIN_REMAINING_ERROR_PCT;
    const isMissing = needsMore && responseFraction < MIN_RESPONSE_FRACTION;
    return isMissing ? computeDiscrepancy(latest, earlier) : [];
  });
  const zScore = Math.max(0, ...discrepancies);
  if (zScore >= SIGNIFICANT_Z_SCORE) return 'missing';
  const isBrieflyLean =
    latest.errorPct > ON_TARGET_TOLERANCE_PCT && latest.weight < OWN_DATA.reliableWeight;
  return zScore >= SUSPECT_Z_SCORE || isBrieflyLean ? 'suspect' : 'normal';
}

/** The cells whose response is missing, and the suspect cells that are connected to them. */
export function findUnresponsiveCells(statuses: ResponseStatus[], grid: CellGrid): Set<number> {
  return grid.growRegions(
    (index) => statuses[index] === 'missing',
    (index) => statuses[index] === 'suspect',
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
