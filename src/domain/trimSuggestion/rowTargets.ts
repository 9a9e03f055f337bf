import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { getElement } from '../../utils/getElement';
import { findAxisInterval, findNearestIndex, interpolateAxis } from '../fuelMap/interpolation';
import { isHighLoadRow } from './cellAnalysis';
import { getDefaultTargetAfr, type TargetAfrByRow } from './targetAfr';
import { TARGET_AFR_LIMITS } from './thresholds';

export interface StoredTarget {
  tpsPct: number;
  /** Kept while the row is disabled. */
  afr: number;
  isEnabled: boolean;
}

export interface RowTarget extends StoredTarget {
  maxAfr: number;
}

export function getDefaultTarget(tpsPct: number): StoredTarget {
  return { tpsPct, afr: getDefaultTargetAfr(tpsPct), isEnabled: true };
}

/**
 * Interpolates the offset from the default and not the AFR, and never extrapolates, so that the
 * targets of a coarse map cannot flatten the enrichment toward full throttle.
 */
export function interpolateTarget(storedTargets: StoredTarget[], tpsPct: number): StoredTarget {
  const tpsPcts = storedTargets.map((target) => target.tpsPct);
  if (tpsPct < Math.min(...tpsPcts) || tpsPct > Math.max(...tpsPcts))
    return getDefaultTarget(tpsPct);

  const offsets = storedTargets.map((target) => target.afr - getDefaultTargetAfr(target.tpsPct));
  const offset = interpolateAxis(offsets, findAxisInterval(tpsPcts, tpsPct));
  const { isEnabled } = getElement(storedTargets, findNearestIndex(tpsPcts, tpsPct));
  return { tpsPct, afr: round(getDefaultTargetAfr(tpsPct) + offset, 2), isEnabled };
}

/** The target of each row of a map. `storedTargets` are in ascending order of `tpsPct`. */
export function resolveRowTargets(
  storedTargets: StoredTarget[],
  tpsBreakpoints: number[],
): RowTarget[] {
  const { min, max, highLoadMax } = TARGET_AFR_LIMITS;
  return tpsBreakpoints.map((tpsPct, rowIndex) => {
    const target = interpolateTarget(storedTargets, tpsPct);
    const maxAfr = isHighLoadRow(tpsBreakpoints, rowIndex) ? highLoadMax : max;
    return { ...target, afr: clamp(target.afr, min, maxAfr), maxAfr };
  });
}

export function getTargetAfrByRow(targets: RowTarget[]): TargetAfrByRow {
  return targets.map(({ afr, isEnabled }) => (isEnabled ? afr : null));
}
