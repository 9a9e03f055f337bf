import clamp from 'lodash/clamp';
import { interpolateTarget, type StoredTarget } from '../trimSuggestion/rowTargets';

/** With a noise SD of 0.35, this finds a pull that is 1.8 over its target and passes one 0.5 over. */
const MARGIN_AFR = 1.25;
/** Up to half throttle a stock ECU may hold 14.7, so the limit clears that and its noise. */
const CLOSED_LOOP_LIMIT = { afr: 15.8, startTpsPct: 52, endTpsPct: 58 };
/** Unlike the limit, this does not depend on what the rider aims for. */
const DANGER = { partLoadAfr: 16.8, fullLoadAfr: 14.7, startTpsPct: 50, endTpsPct: 80 };

export interface LeanLimits {
  targetAfr: number;
  /** A sustained AFR above this warns. */
  limitAfr: number;
  dangerAfr: number;
}

function blendOverThrottle(
  startAfr: number,
  endAfr: number,
  { startTpsPct, endTpsPct }: { startTpsPct: number; endTpsPct: number },
  tpsPct: number,
) {
  const fraction = clamp((tpsPct - startTpsPct) / (endTpsPct - startTpsPct), 0, 1);
  return startAfr + (endAfr - startAfr) * fraction;
}

/** A row that is switched off for tuning keeps its target, and so its protection. */
export function computeLeanLimits(storedTargets: StoredTarget[], tpsPct: number): LeanLimits {
  const targetAfr = interpolateTarget(storedTargets, tpsPct).afr;
  const openLoopLimitAfr = targetAfr + MARGIN_AFR;
  const closedLoopLimitAfr = Math.max(openLoopLimitAfr, CLOSED_LOOP_LIMIT.afr);
  return {
    targetAfr,
    limitAfr: blendOverThrottle(closedLoopLimitAfr, openLoopLimitAfr, CLOSED_LOOP_LIMIT, tpsPct),
    dangerAfr: blendOverThrottle(DANGER.partLoadAfr, DANGER.fullLoadAfr, DANGER, tpsPct),
  };
}
