import { discardImpossibleValues } from '../../ecu/sensorRanges';
import { createDelayEstimator } from '../../engine/delayEstimator';
import { createRevLimiterDetector } from '../../engine/revLimiter';
import type { SampleReducer } from '../../recording/condenser';
import { getChannelValue, type Sample } from '../../recording/session';
import type { FilterSummary, ReadingKind } from '../condense/condensedSession';
import { createRejectionCounts, type RejectionReason } from '../rejectionReasons';
import { MEASURABLE_AFR } from '../thresholds';
import { createCombustionPairing, type Combustion } from './combustionPairing';
import { createLookaheadBuffer, type EngineSample } from './lookaheadBuffer';
import { createOverrunCheck } from './overrunCheck';
import { createReadingWeigher } from './readingWeight';
import { createRestingThrottleEstimator } from './restingThrottle';
import { createWarmUpCheck } from './warmUpCheck';

/** At a low sample rate, a limiter that is touched for this long shows no oscillation. */
const MAX_BRIEF_CUT_SECONDS = 1.5;

/** An AFR of a fuelled engine, paired with the operating point that produced it. */
export interface Reading extends Omit<Combustion, 'throttleRange'> {
  kind: ReadingKind;
  t: number;
  afr: number;
  /** `seconds`, reduced while the throttle moves. */
  weight: number;
}

/**
 * Sorts the samples of one ride, in constant memory. `onReading` is called in time order, 2 to 10 s
 * after the sample. Every sample that gives no usable reading is counted under one reason.
 */
export function createSampleFilter(
  onReading: (reading: Reading) => void,
): SampleReducer<FilterSummary> {
  const rejectionCounts = createRejectionCounts();
  const checkWarmUp = createWarmUpCheck();
  const restingThrottle = createRestingThrottleEstimator();
  const delayEstimator = createDelayEstimator();
  const revLimiter = createRevLimiterDetector();
  const findCombustion = createCombustionPairing();
  const checkOverrun = createOverrunCheck();
  const weighReading = createReadingWeigher();
  /** Many sensors read their rich limit while they heat up. */
  let hasLeftRichLimit = false;
  let suspectedCutSeconds = 0;
  let sampleCount = 0;
  let coolantSampleCount = 0;

  function countRejection(reason: RejectionReason | null) {
    if (reason) rejectionCounts[reason]++;
  }

  /** Emits the reading of a sample that has left the buffer, if it has one. */
  function classifySample(
    sample: EngineSample,
    upcomingAfr: number,
    isStuck: boolean,
  ): RejectionReason | null {
    const { t, afr, warmUpRejection } = sample;
    const combustion = findCombustion(sample, delayEstimator.getExtraDelayMs());
    if (afr === null) return warmUpRejection ?? 'afrMissing';
    const isAtRichLimit = afr <= MEASURABLE_AFR.richLimit;
    hasLeftRichLimit ||= !isAtRichLimit;
    if (!combustion) return warmUpRejection ?? 'gap';
    if (checkOverrun({ t, afr, upcomingAfr }, combustion, restingThrottle.getRestingTpsPct())) {
      return warmUpRejection ?? 'overrun';
    }
    const { rpm, tpsPct, transients, seconds } = combustion;
    if (revLimiter.isAtLimit(Math.max(rpm, sample.rpm))) return warmUpRejection ?? 'revLimiter';

    const isCutSuspected = revLimiter.isCutSuspected(rpm, afr);
    suspectedCutSeconds = isCutSuspected ? suspectedCutSeconds + seconds : 0;
    if (isCutSuspected && suspectedCutSeconds <= MAX_BRIEF_CUT_SECONDS)
      return warmUpRejection ?? 'revLimiter';

    const isTooLean = afr >= MEASURABLE_AFR.leanLimit && !isCutSuspected;
    let rejection: RejectionReason | null = warmUpRejection;
    if (isCutSuspected) rejection ??= 'revLimiter';
    if (isTooLean || isAtRichLimit) rejection ??= 'afrSaturated';
    if (isStuck) rejection ??= 'afrConstant';

    let kind: ReadingKind = rejection ? 'unreliable' : 'usable';
    if (isTooLean) kind = 'tooLean';
    if (isAtRichLimit && hasLeftRichLimit && !warmUpRejection) kind = 'tooRich';
    const weight = seconds * weighReading(afr, combustion);
    onReading({ kind, t, rpm, tpsPct, afr, transients, seconds, weight });
    return rejection;
  }

  const buffer = createLookaheadBuffer((sample, upcomingAfr, isStuck) =>
    countRejection(classifySample(sample, upcomingAfr, isStuck)),
  );

  /** Passes a sample with an operating point to the detectors and the buffer. */
  function admitSample(rawSample: Sample): RejectionReason | null {
    const sample = discardImpossibleValues({ ...rawSample });
    const { t, rpm, tpsPct } = sample;
    sampleCount++;
    if (sample.coolantC !== null) coolantSampleCount++;
    if (!Number.isFinite(t)) return 'gap';

    const warmUpRejection = checkWarmUp(sample);
    if (warmUpRejection === 'engineStopped') return warmUpRejection;
    if (rpm === null) return 'gap';
    if (tpsPct === null) return warmUpRejection ?? 'throttleUncalibrated';

    const afr = getChannelValue(sample, 'afr');
    const engineSample = { t, rpm, tpsPct, afr, warmUpRejection };
    restingThrottle.add(engineSample);
    delayEstimator.add(engineSample, afr);
    revLimiter.add(engineSample);
    buffer.add(engineSample);
    return null;
  }

  return {
    add: (sample) => countRejection(admitSample(sample)),
    finish() {
      buffer.flush();
      return {
        rejectionCounts,
        restingTpsPct: restingThrottle.getRestingTpsPct(),
        extraDelayMs: delayEstimator.getExtraDelayMs(),
        hasCoolantSensor: coolantSampleCount >= sampleCount / 2,
      };
    },
  };
}
