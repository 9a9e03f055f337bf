import round from 'lodash/round';
import type { DisplayUnit } from '../display/units';
import { MAX_SAMPLE_INTERVAL_MS, type FaultCheck } from './episodeTracker';

const MIN_DURATION_MS = 2000;
const DANGER_EXCESS_C = 10;

/** Compares the whole numbers that the rider sees in `unit`, so that the warning agrees with them. */
export function createHotCheck(limitC: number, unit: DisplayUnit): FaultCheck {
  const shownLimit = Math.round(unit.convert(limitC));
  let startMs: number | null = null;
  let previousMs = -Infinity;
  let previousC = 0;

  return ({ t, coolantC }, activeEpisode) => {
    if (coolantC === null) return null;
    // One bad frame within an episode is not its worst sample.
    const isSpike = coolantC - previousC >= DANGER_EXCESS_C;
    const isHot = Math.round(unit.convert(coolantC)) >= shownLimit;
    if (!isHot || t - previousMs > MAX_SAMPLE_INTERVAL_MS) startMs = null;
    previousMs = t;
    previousC = coolantC;
    if (!isHot) return null;

    startMs ??= t;
    if (isSpike || (!activeEpisode && t - startMs < MIN_DURATION_MS)) return null;
    const excess = round(coolantC - limitC, 1) + 0;
    const severity = excess >= DANGER_EXCESS_C ? 'danger' : 'caution';
    return { kind: 'hot', startMs, endMs: t, focusMs: t, severity, excess, coolantC };
  };
}
