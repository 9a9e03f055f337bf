import memoize from 'lodash/memoize';
import { UNDER_LOAD_TPS_PCT } from '../../engine/engineConstants';
import { computeLeanLimits } from '../../warnings/leanLimits';
import type { Reading } from '../filter/sampleFilter';

/** A normal reading does not end a run, but reduces it by `recoveryFactor` times its seconds. */
const RUN_WEIGHT = { min: 0.8, recoveryFactor: 2 };

const getLimitAfr = memoize((tpsPct: number) => computeLeanLimits([], tpsPct).limitAfr);

/**
 * Returns a function that takes each reading. It passes to `onReading` those that stay above the
 * default limit of the lean warning for longer than a spike does.
 */
export function createLeanRunFilter(onReading: (reading: Reading) => void) {
  const pending: Reading[] = [];
  let runWeight = 0;

  return (reading: Reading) => {
    const { tpsPct, afr, weight, seconds } = reading;
    const isLean = tpsPct >= UNDER_LOAD_TPS_PCT && afr > getLimitAfr(Math.round(tpsPct));
    if (isLean) {
      pending.push(reading);
      runWeight = Math.min(runWeight + weight, RUN_WEIGHT.min);
      if (runWeight === RUN_WEIGHT.min) pending.splice(0).forEach(onReading);
    } else {
      runWeight = Math.max(runWeight - RUN_WEIGHT.recoveryFactor * seconds, 0);
      if (runWeight === 0) pending.length = 0;
    }
  };
}
