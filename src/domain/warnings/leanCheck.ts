import memoize from 'lodash/memoize';
import round from 'lodash/round';
import { MIN_RUNNING_RPM, UNDER_LOAD_TPS_PCT } from '../engine/engineConstants';
import { createRevLimiterDetector } from '../engine/revLimiter';
import type { StoredTarget } from '../trimSuggestion/rowTargets';
import { MAX_SAMPLE_INTERVAL_MS, type FaultCheck } from './episodeTracker';
import { computeLeanLimits } from './leanLimits';
import { createLeanRun, HYSTERESIS_AFR, type LeanRun } from './leanRun';
import { createSensorSettling, type MixtureReading } from './sensorSettling';
import { getChannelValue } from '../recording/session';

/** Leaner readings count as this, so that one of them cannot dominate an average. */
const MAX_COUNTED_AFR = 20;
/** What one sample can add to a duration: the period at 2 Hz. */
const MAX_COUNTED_INTERVAL_MS = 500;
/** The RPM on a limiter varies by less than this factor. */
const MAX_LIMITER_RPM_FACTOR = 1.035;

export function createLeanCheck(storedTargets: StoredTarget[]): FaultCheck {
  const getLimits = memoize((tpsPct: number) => computeLeanLimits(storedTargets, tpsPct));
  const settling = createSensorSettling();
  const revLimiter = createRevLimiterDetector();
  let previousMs = -Infinity;
  let run: LeanRun | null = null;

  const isUnderLoad = ({ rpm, tpsPct }: MixtureReading) =>
    tpsPct >= UNDER_LOAD_TPS_PCT && rpm >= MIN_RUNNING_RPM && !revLimiter.isAtLimit(rpm);

  /** A limiter stops the RPM as the AFR turns lean; an engine that lacks fuel goes on pulling. */
  function isLimiterSuspected({ start, getAverageAfr }: LeanRun, { rpm, afr }: MixtureReading) {
    const isRpmConstant = rpm < start.rpm * MAX_LIMITER_RPM_FACTOR;
    // A single reading can fall between two cuts.
    const leanestAfr = Math.max(afr, getAverageAfr());
    return isRpmConstant && revLimiter.isUndecided() && revLimiter.isCutSuspected(rpm, leanestAfr);
  }

  return (sample, activeEpisode) => {
    const { t, rpm, tpsPct } = sample;
    const measuredAfr = getChannelValue(sample, 'afr');
    revLimiter.add(sample);
    if (rpm === null || tpsPct === null || !measuredAfr) return null;

    const afr = Math.min(measuredAfr, MAX_COUNTED_AFR);
    const reading = { t, rpm, tpsPct, afr };
    const isAfterGap = t - previousMs > MAX_SAMPLE_INTERVAL_MS;
    const intervalMs = isAfterGap ? 0 : Math.min(t - previousMs, MAX_COUNTED_INTERVAL_MS);
    previousMs = t;
    settling.add(reading, intervalMs);
    if (!isUnderLoad(reading)) {
      run = null;
      return null;
    }

    const { targetAfr, limitAfr, dangerAfr } = getLimits(Math.round(tpsPct));
    const isLean = afr > limitAfr - HYSTERESIS_AFR;
    if (isAfterGap || run?.hasEnded()) run = null;
    if (isLean) run ??= createLeanRun(reading, settling);
    run?.add(afr, isLean, intervalMs);
    if (!isLean || !run || settling.isFuelCutRecent() || isLimiterSuspected(run, reading))
      return null;
    // An engine that misfires makes its rider work the throttle, so the sensor never settles.
    const isStillDangerous = activeEpisode?.severity === 'danger' && afr >= dangerAfr;
    if (!isStillDangerous && !run.isConfirmed(limitAfr, activeEpisode !== null)) return null;

    const averageAfr = run.getAverageAfr();
    return {
      kind: 'lean',
      startMs: run.start.t,
      endMs: t,
      severity: averageAfr >= dangerAfr ? 'danger' : 'caution',
      excess: round(averageAfr - targetAfr, 2),
      focusMs: t,
      rpm,
      tpsPct,
      afr: sample.afr,
      targetAfr,
    };
  };
}
