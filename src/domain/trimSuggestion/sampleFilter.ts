import type { Sample } from '../recording/session';
import { getSensorDelayMs } from '../engine/sensorDelay';
import { createOperatingPointHistory } from './operatingPointHistory';
import type { RejectionCounts, RejectionReason } from './rejectionReasons';
import { AFR_READING, OVERRUN, TRANSIENT } from './thresholds';
import { createWarmUpCheck } from './warmUpCheck';

/** A trustworthy AFR reading, paired with the operating point that produced it. */
export interface UsableSample {
  t: number;
  /** The interval since the previous sample. */
  seconds: number;
  rpm: number;
  tpsPct: number;
  afr: number;
}

export interface SampleFilter {
  add: (sample: Sample) => void;
  /** Must be called after the ride's last sample. */
  flush: () => void;
}

/** Sorts the samples of one ride, in constant memory. Each is either passed on or counted. */
export function createSampleFilter(
  onUsableSample: (sample: UsableSample) => void,
  rejectionCounts: RejectionCounts,
): SampleFilter {
  const checkWarmUp = createWarmUpCheck();
  const history = createOperatingPointHistory();
  /** A fuel cut or a constant sensor is detected only later, so accepted samples are buffered. */
  const pendingSamples: UsableSample[] = [];
  let previousSample: Sample | undefined;
  let lastAfrChangeMs = 0;
  let lastTransientMs = -Infinity;
  let lastOverrunMs = -Infinity;

  function rejectPendingSince(startMs: number, reason: RejectionReason) {
    while ((pendingSamples.at(-1)?.t ?? -Infinity) >= startMs) {
      pendingSamples.pop();
      rejectionCounts[reason]++;
    }
  }

  function emitPendingBefore(endMs: number) {
    for (let sample = pendingSamples[0]; sample && sample.t < endMs; sample = pendingSamples[0]) {
      pendingSamples.shift();
      onUsableSample(sample);
    }
  }

  function trackEvents({ t, rpm, tpsPct, afr }: Sample) {
    if (afr !== previousSample?.afr) lastAfrChangeMs = t;
    if (t - lastAfrChangeMs >= AFR_READING.constantMs)
      rejectPendingSince(lastAfrChangeMs, 'afrConstant');
    if (rpm === null || tpsPct === null || !Number.isFinite(rpm + tpsPct)) return;

    const point = { t, rpm, tpsPct };
    history.add(point);
    if (history.isThrottleMoving(point)) lastTransientMs = t;

    const isFuelCut = tpsPct < OVERRUN.fuelCutThrottlePct && (afr ?? 0) >= OVERRUN.fuelCutAfr;
    if (isFuelCut) rejectPendingSince(t - OVERRUN.onsetMs, 'overrun');
    if (isFuelCut || (tpsPct < OVERRUN.closedThrottlePct && rpm > OVERRUN.minRpm))
      lastOverrunMs = t;
  }

  function classifySample(sample: Sample): UsableSample | RejectionReason {
    const { t, afr } = sample;
    if (sample.rpm === null) return 'gap';
    const combustionMs = t - getSensorDelayMs(sample.rpm);
    const warmUpReason = checkWarmUp(sample);
    if (warmUpReason) return warmUpReason;
    if (sample.tpsPct === null) return 'throttleUncalibrated';
    if (afr === null || !Number.isFinite(afr)) return 'afrMissing';
    if (combustionMs - lastOverrunMs < OVERRUN.recoveryMs) return 'overrun';
    if (afr <= AFR_READING.richLimit || afr >= AFR_READING.leanLimit) return 'afrSaturated';
    if (t - lastAfrChangeMs >= AFR_READING.constantMs) return 'afrConstant';
    if (combustionMs - lastTransientMs < TRANSIENT.settlingMs) return 'throttleTransient';

    const point = history.interpolateAt(combustionMs);
    if (!point || !previousSample) return 'gap';
    return { t, seconds: (t - previousSample.t) / 1000, rpm: point.rpm, tpsPct: point.tpsPct, afr };
  }

  return {
    add(sample) {
      trackEvents(sample);
      const result = classifySample(sample);
      if (typeof result === 'string') rejectionCounts[result]++;
      else pendingSamples.push(result);
      emitPendingBefore(sample.t - AFR_READING.constantMs);
      previousSample = sample;
    },
    flush: () => emitPendingBefore(Infinity),
  };
}
