import { createOperatingPointHistory, type TimedOperatingPoint } from './operatingPointHistory';
import { isFuelCut } from './fuelCut';
import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from './sensorDelay';

const STEP_MS = 100;
/** A response is steepest at its start: at this fraction of the typical delay, plus up to one step. */
const EDGE_FRACTION = 0.5;
const LAG_COUNT = MAX_SENSOR_DELAY_MS / STEP_MS + 2;
/** A smaller change within one step is noise. */
const MIN_AFR_CHANGE = 0.5;
/** The score of one opening from 15 to 100 % that moves the AFR by 1. */
const MIN_PEAK_SCORE = 4;
const MIN_PEAK_TO_TROUGH_RATIO = 2;
/** The start of an opening ends a fuel cut, so a movement is scored on a logarithmic scale. */
const LOG_OFFSET_PCT = 1.5;
/** An ECU waits before it cuts fuel, so a closing says less about the sensor. */
const CLOSING_WEIGHT = 0.35;
/** A shorter lean peak may be the spike of an opening, whose edges say less than a fuel cut's. */
const MIN_FUEL_CUT_MS = 300;
const SPIKE_WEIGHT = 0.28;

/**
 * Measures how much slower than typical the sensor is, as the lag at which movements of the
 * throttle correlate best with changes of the AFR.
 */
export function createDelayEstimator() {
  const history = createOperatingPointHistory();
  let scores = Array<number>(LAG_COUNT).fill(0);
  let previous = { t: -Infinity, afr: 0 };
  let lastFueledMs = 0;
  let extraDelayMs: number | null = null;

  /** Positive for an opening. */
  function measureMovement(startMs: number, endMs: number, originPct: number): number {
    const start = history.interpolateAt(startMs);
    const end = history.interpolateAt(endMs);
    return start && end ? Math.log((end.tpsPct - originPct) / (start.tpsPct - originPct)) : 0;
  }

  function addAfrChange({ t, rpm }: TimedOperatingPoint, afr: number) {
    const afrChange = afr - previous.afr;
    const { minPct } = history.getThrottleRange(-Infinity, t);
    const isCutEdge = isFuelCut({ tpsPct: minPct, afr: Math.max(afr, previous.afr) });
    const mayBeSpike = afrChange > 0 ? isCutEdge : previous.t - lastFueledMs < MIN_FUEL_CUT_MS;
    const openingWeight = afrChange ** 2 * (mayBeSpike ? SPIKE_WEIGHT : 1);
    // A closing does not end a fuel cut.
    const closingWeight = isCutEdge && afrChange < 0 ? 0 : afrChange ** 2 * CLOSING_WEIGHT;
    scores = scores.map((score, index) => {
      const lagMs = EDGE_FRACTION * getSensorDelayMs(rpm) + index * STEP_MS;
      const movement = measureMovement(previous.t - lagMs, t - lagMs, minPct - LOG_OFFSET_PCT);
      if (movement > 0) return score + openingWeight * movement;
      return score - closingWeight * movement;
    });

    const peakScore = Math.max(...scores);
    const minScore = Math.max(MIN_PEAK_SCORE, MIN_PEAK_TO_TROUGH_RATIO * Math.min(...scores));
    if (extraDelayMs !== null || peakScore >= minScore) {
      extraDelayMs = Math.max(0, scores.indexOf(peakScore) - 1) * STEP_MS;
    }
  }

  return {
    add(point: TimedOperatingPoint, afr: number | null) {
      history.add(point);
      if (afr === null || Math.abs(point.t - previous.t) < STEP_MS) return;
      if (Math.abs(afr - previous.afr) >= MIN_AFR_CHANGE) addAfrChange(point, afr);
      previous = { t: point.t, afr };
      if (!isFuelCut({ tpsPct: 0, afr })) lastFueledMs = point.t;
    },

    /** Null until a lag has stood out. */
    getExtraDelayMs: () => extraDelayMs,
  };
}
