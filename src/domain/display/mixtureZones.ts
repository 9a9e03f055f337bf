import type { StoredTarget } from '../trimSuggestion/rowTargets';
import { ON_TARGET_TOLERANCE_PCT } from '../trimSuggestion/thresholds';
import { UNDER_LOAD_TPS_PCT } from '../engine/engineConstants';
import { computeLeanLimits } from '../warnings/leanLimits';

export interface MixtureZones {
  targetAfr: number;
  /** The AFR at which each zone starts. At light throttle the detector has no limits. */
  startAfrs: { onTarget: number; lean: number; caution?: number; danger?: number };
}

/** How the report and the warning detector judge each AFR at `tpsPct`. */
export function computeMixtureZones(storedTargets: StoredTarget[], tpsPct: number): MixtureZones {
  const { targetAfr, limitAfr, dangerAfr } = computeLeanLimits(storedTargets, tpsPct);
  const toleranceAfr = (targetAfr * ON_TARGET_TOLERANCE_PCT) / 100;
  // An AFR under the limit never warns, however lean the target is.
  const limits = { caution: limitAfr, danger: Math.max(limitAfr, dangerAfr) };
  return {
    targetAfr,
    startAfrs: {
      onTarget: targetAfr - toleranceAfr,
      lean: targetAfr + toleranceAfr,
      ...(tpsPct >= UNDER_LOAD_TPS_PCT && limits),
    },
  };
}
