import type { Sample } from '../recording/session';
import { UNDER_LOAD_TPS_PCT } from './engineLoad';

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
const MIN_PULL_GAIN_RPM = 500;
/** A faster rise is a downshift. */
const MAX_PULL_RPM_PER_MS = 4;
const MAX_PULL_STEP_FRACTION = 0.1;

export interface RevLimiterDetector {
  /** Takes every sample of a ride, in time order. */
  add: (sample: Pick<Sample, 't' | 'rpm' | 'tpsPct' | 'afr' | 'overRangeAfr'>) => void;
  /** True if `rpm` is at a ceiling where the RPM has oscillated with a lean AFR, now or earlier. */
  isAtLimit: (rpm: number) => boolean;
  /** True for a lean reading at the very top of a pull: a short cut, or a real lack of fuel. */
  isCutSuspected: (rpm: number, afr: number) => boolean;
}

/** An uninterrupted interval under load. */
function createPull(rpm: number) {
  return {
    peakRpm: rpm,
    gainRpm: 0,
    richestAfr: Infinity,
    /** The AFR is noted at each band's width of RPM. `approachAfr` is from one to two bands below. */
    checkpoint: { rpm, afr: Infinity },
    approachAfr: Infinity,
    /** The extreme RPM since the last reversal. */
    turningRpm: rpm,
    isFalling: false,
    /** The peak at which the drops are counted. */
    ceilingRpm: rpm,
    dropCount: 0,
  };
}

type Pull = ReturnType<typeof createPull>;

function trackPeak(pull: Pull, rpm: number, intervalMs: number) {
  const riseRpm = rpm - pull.peakRpm;
  if (riseRpm <= 0) return;
  const maxRiseRpm = Math.min(intervalMs * MAX_PULL_RPM_PER_MS, rpm * MAX_PULL_STEP_FRACTION);
  if (riseRpm < maxRiseRpm) pull.gainRpm += riseRpm;
  pull.peakRpm = rpm;
}

function countDrops(pull: Pull, rpm: number) {
  if (rpm > pull.ceilingRpm * OVERSHOOT_FACTOR || rpm < pull.ceilingRpm * BAND_FRACTION ** 2) {
    pull.ceilingRpm = rpm;
    pull.dropCount = 0;
  }
  const reversalRpm = pull.isFalling ? rpm - pull.turningRpm : pull.turningRpm - rpm;
  if (reversalRpm > 0 && reversalRpm < MIN_REVERSAL_RPM) return;
  pull.turningRpm = rpm;
  if (reversalRpm <= 0) return;
  pull.isFalling = !pull.isFalling;
  if (pull.isFalling) pull.dropCount++;
}

export function createRevLimiterDetector(): RevLimiterDetector {
  let pull: Pull | null = null;
  /** The pull with the highest RPM so far. */
  let topPull = createPull(0);
  let limitRpm = Infinity;
  let previousMs = 0;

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
      if (afr !== null && rpm * BAND_FRACTION > pull.checkpoint.rpm) {
        pull.approachAfr = pull.checkpoint.afr;
        pull.checkpoint = { rpm, afr };
      }
      trackPeak(pull, rpm, intervalMs);
      countDrops(pull, rpm);
      if (pull.peakRpm > topPull.peakRpm) topPull = pull;
      if (rpm * BAND_FRACTION > limitRpm) limitRpm = Infinity;

      const isAtTop = rpm >= Math.max(MIN_LIMIT_RPM, topPull.peakRpm * BAND_FRACTION);
      const isLean = (afr ?? overRangeAfr ?? 0) >= pull.richestAfr + MIN_AFR_RISE.confirmed;
      if (isAtTop && isLean && pull.dropCount >= MIN_DROP_COUNT) limitRpm = pull.peakRpm;
    },
    isAtLimit: (rpm) => rpm >= limitRpm * BAND_FRACTION,
    isCutSuspected: (rpm, afr) =>
      topPull.gainRpm >= MIN_PULL_GAIN_RPM &&
      rpm >= Math.max(MIN_LIMIT_RPM, topPull.peakRpm * BAND_FRACTION) &&
      afr >= topPull.approachAfr + MIN_AFR_RISE.suspected,
  };
}
