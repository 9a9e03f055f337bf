import type { Sample } from '../recording/session';
import { UNDER_LOAD_TPS_PCT } from './engineConstants';

const MIN_LIMIT_RPM = 4500;
/** A limiter acts from this fraction of the highest RPM. */
const BAND_FRACTION = 0.965;
/** An engine that exceeds a peak by this factor was not limited at it. */
const OVERSHOOT_FACTOR = 1.015;
/** A smaller reversal of the RPM is measurement noise. */
const MIN_REVERSAL_RPM = 90;
const MIN_DROP_COUNT = 2;
/** A cut reads at least this much leaner than its pull's `richestAfr` or `approachAfr`. */
const MIN_AFR_RISE = { confirmed: 2, suspected: 1.2 };
/**
 * A limiter cuts as soon as the engine reaches it, and no rider stays on it. So a longer time at one
 * ceiling, before or after the AFR turns lean, is an engine that surges for lack of fuel.
 */
const MAX_CEILING_DURATION = { fueledMs: 2500, leanMs: 6000 };
/** The oscillation of a limiter shows within this many samples, also if it is aliased. */
const MAX_UNDECIDED_SAMPLE_COUNT = 12;
const MIN_PULL_GAIN_RPM = 500;
/** A rise is a downshift if it is faster, or larger than both `rpmFraction` and `growthFactor` allow. */
const MAX_PULL_RISE = { rpmPerMs: 4, rpmFraction: 0.1, growthFactor: 2 };

export interface RevLimiterDetector {
  /** Takes every sample of a ride, in time order. */
  add: (sample: Pick<Sample, 't' | 'rpm' | 'tpsPct' | 'afr' | 'overRangeAfr'>) => void;
  /** True if `rpm` is at a ceiling where the RPM has oscillated with a lean AFR, now or earlier. */
  isAtLimit: (rpm: number) => boolean;
  /** True for a lean reading at the very top of a pull: a short cut, or a real lack of fuel. */
  isCutSuspected: (rpm: number, afr: number) => boolean;
  /** True while the samples at the present RPM are too few to show an oscillation. */
  isUndecided: () => boolean;
}

/** A peak of the RPM, and what has happened near it. */
const createCeiling = (rpm: number) => ({
  rpm,
  dropCount: 0,
  fueledMs: 0,
  leanMs: 0,
  sampleCount: 0,
});

/** An uninterrupted interval under load. */
function createPull(rpm: number) {
  return {
    peakRpm: rpm,
    gainRpm: 0,
    lastRiseRpm: 0,
    richestAfr: Infinity,
    /** The AFR is noted at each band's width of RPM. `approachAfr` is from one to two bands below. */
    bandStart: { rpm, afr: Infinity },
    approachAfr: Infinity,
    /** The extreme RPM since the last reversal. */
    turningRpm: rpm,
    isFalling: false,
    ceiling: createCeiling(rpm),
  };
}

type Pull = ReturnType<typeof createPull>;

function trackPeak(pull: Pull, rpm: number, intervalMs: number) {
  const riseRpm = rpm - pull.peakRpm;
  if (riseRpm <= 0) return;
  const { rpmPerMs, rpmFraction, growthFactor } = MAX_PULL_RISE;
  const isGradual = riseRpm < Math.max(rpm * rpmFraction, pull.lastRiseRpm * growthFactor);
  if (isGradual && riseRpm < intervalMs * rpmPerMs) pull.gainRpm += riseRpm;
  pull.peakRpm = rpm;
  pull.lastRiseRpm = riseRpm;
}

function countDrops(pull: Pull, rpm: number) {
  if (rpm > pull.ceiling.rpm * OVERSHOOT_FACTOR || rpm < pull.ceiling.rpm * BAND_FRACTION ** 2) {
    pull.ceiling = createCeiling(rpm);
  }
  const reversalRpm = pull.isFalling ? rpm - pull.turningRpm : pull.turningRpm - rpm;
  if (reversalRpm > 0 && reversalRpm < MIN_REVERSAL_RPM) return;
  pull.turningRpm = rpm;
  if (reversalRpm <= 0) return;
  pull.isFalling = !pull.isFalling;
  if (pull.isFalling) pull.ceiling.dropCount++;
}

function trackMixture({ ceiling }: Pull, isLean: boolean, intervalMs: number) {
  ceiling.sampleCount++;
  if (isLean) ceiling.leanMs += intervalMs;
  else if (ceiling.leanMs === 0) ceiling.fueledMs += intervalMs;
}

const wasFueledAtCeiling = ({ ceiling }: Pull) => ceiling.fueledMs > MAX_CEILING_DURATION.fueledMs;

export function createRevLimiterDetector(): RevLimiterDetector {
  let pull: Pull | null = null;
  /** The pull with the highest RPM so far. */
  let topPull = createPull(0);
  let limitRpm = Infinity;
  let previousMs = 0;

  const isAtTop = (rpm: number) => rpm >= Math.max(MIN_LIMIT_RPM, topPull.peakRpm * BAND_FRACTION);

  return {
    add({ t, rpm, tpsPct, afr, overRangeAfr }) {
      if (rpm === null || tpsPct === null) return;
      const intervalMs = t - previousMs;
      previousMs = t;
      if (tpsPct < UNDER_LOAD_TPS_PCT) {
        pull = null;
        return;
      }

      pull ??= createPull(rpm);
      pull.richestAfr = Math.min(pull.richestAfr, afr ?? Infinity);
      if (afr !== null && rpm * BAND_FRACTION > pull.bandStart.rpm) {
        pull.approachAfr = pull.bandStart.afr;
        pull.bandStart = { rpm, afr };
      }
      trackPeak(pull, rpm, intervalMs);
      countDrops(pull, rpm);
      if (pull.peakRpm > topPull.peakRpm) topPull = pull;
      if (rpm * BAND_FRACTION > limitRpm) limitRpm = Infinity;

      const cutAfr = pull.richestAfr + MIN_AFR_RISE.confirmed;
      const isLean = (afr ?? overRangeAfr ?? 0) >= cutAfr;
      trackMixture(pull, isLean, intervalMs);
      if (!isAtTop(rpm)) return;

      const { leanMs, dropCount } = pull.ceiling;
      const wasLeanOnApproach = Number.isFinite(pull.approachAfr) && pull.approachAfr >= cutAfr;
      if (wasFueledAtCeiling(pull) || leanMs > MAX_CEILING_DURATION.leanMs) limitRpm = Infinity;
      else if (isLean && !wasLeanOnApproach && dropCount >= MIN_DROP_COUNT) limitRpm = pull.peakRpm;
    },
    isAtLimit: (rpm) => rpm >= limitRpm * BAND_FRACTION,
    isCutSuspected: (rpm, afr) =>
      topPull.gainRpm >= MIN_PULL_GAIN_RPM &&
      isAtTop(rpm) &&
      !wasFueledAtCeiling(topPull) &&
      afr >= topPull.approachAfr + MIN_AFR_RISE.suspected,
    isUndecided: () => pull !== null && pull.ceiling.sampleCount <= MAX_UNDECIDED_SAMPLE_COUNT,
  };
}
