import memoize from 'lodash/memoize';
import { interpolateTarget, type StoredTarget } from '../trimSuggestion/rowTargets';

/** The rider's target AFR at a throttle. Null without a throttle reading, or for a disabled row. */
export type TargetLookup = (tpsPct: number | null) => number | null;

/** Memoized, because it runs on every sample and a throttle has few distinct readings. */
export function createTargetLookup(storedTargets: StoredTarget[]): TargetLookup {
  return memoize((tpsPct: number | null) => {
    const target = tpsPct === null ? null : interpolateTarget(storedTargets, tpsPct);
    return target?.isEnabled ? target.afr : null;
  });
}
