import range from 'lodash/range';
import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from '../../engine/sensorDelay';
import { createOperatingPointHistory, type OperatingPoint } from '../operatingPointHistory';

const STEP_MS = 100;
const EXTRA_DELAYS_MS = range(0, MAX_SENSOR_DELAY_MS + 1, STEP_MS);
/** A smaller change within one step is noise. */
const MIN_AFR_CHANGE = 0.5;
/** The score of one opening from 15 to 100 % that moves the AFR by 1. */
const MIN_PEAK_SCORE = 4;
const MIN_PEAK_TO_TROUGH_RATIO = 2;
/** The first points of an opening end a fuel cut, so it is scored by the logarithm of its progress. */
const OPENING_OFFSET_PCT = 1.5;
/** An ECU waits before it cuts fuel, so a closing says less about the sensor. */
const CLOSING_WEIGHT = 0.15;

/**
 * Measures how much slower than typical the sensor is, as the lag at which movements of the
 * throttle correlate best with changes of the AFR.
 */
export function createDelayEstimator() {
  const history = createOperatingPointHistory();
  let scores = EXTRA_DELAYS_MS.map(() => 0);
  let previous = { t: -Infinity, afr: 0 };
  let extraDelayMs: number | null = null;

  function scoreMovement(startMs: number, endMs: number, originPct: number): number {
    const startPct = history.interpolateAt(startMs)?.tpsPct;
    const endPct = history.interpolateAt(endMs)?.tpsPct;
    if (startPct === undefined || endPct === undefined) return 0;
    return endPct > startPct
      ? Math.log((endPct - originPct) / (startPct - originPct))
      : CLOSING_WEIGHT * (Math.sqrt(startPct) - Math.sqrt(endPct));
  }

  return {
    add(point: OperatingPoint, afr: number | null) {
      history.add(point);
      if (afr === null || Math.abs(point.t - previous.t) < STEP_MS) return;
      const startMs = previous.t;
      const afrChange = afr - previous.afr;
      previous = { t: point.t, afr };
      if (Math.abs(afrChange) < MIN_AFR_CHANGE) return;

      const typicalDelayMs = getSensorDelayMs(point.rpm);
      const originPct = history.getThrottleRange(-Infinity, point.t).minPct - OPENING_OFFSET_PCT;
      scores = scores.map((score, index) => {
        const delayMs = typicalDelayMs + index * STEP_MS;
        return (
          score + afrChange ** 2 * scoreMovement(startMs - delayMs, point.t - delayMs, originPct)
        );
      });
      const peakScore = Math.max(...scores);
      const minScore = Math.max(MIN_PEAK_SCORE, MIN_PEAK_TO_TROUGH_RATIO * Math.min(...scores));
      extraDelayMs = peakScore >= minScore ? scores.indexOf(peakScore) * STEP_MS : null;
    },

    /** Null while no lag stands out. */
    getExtraDelayMs: () => extraDelayMs,
  };
}
