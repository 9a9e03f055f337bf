import { isFuelCut } from '../../engine/fuelCut';
import { getSensorDelayMs, MAX_SENSOR_DELAY_MS } from '../../engine/sensorDelay';
import { getChannelValue, type Sample } from '../session';

/** The AFR rises for this long before it reads as a fuel cut. */
const ONSET_MS = 500;
/** The AFR takes this long to fall after the first fuelled exhaust reaches the sensor. */
const RECOVERY_MS = 300;
/** A reading at or below this is outside the onset and the recovery. */
const FUELLED_AFR = 15;

/** A sample's class depends on the samples within this interval of it. */
export const FUEL_CUT_CONTEXT_MS = MAX_SENSOR_DELAY_MS;

/** Passes on each sample in order, `ONSET_MS` late. A fuel cut includes its onset and recovery. */
export function createFuelCutClassifier(onSample: (sample: Sample, isInFuelCut: boolean) => void) {
  const queue: { sample: Sample; isInFuelCut: boolean }[] = [];
  let recoveryEndMs = -Infinity;

  function emitBefore(endMs: number) {
    for (let entry = queue[0]; entry && entry.sample.t < endMs; entry = queue[0]) {
      queue.shift();
      onSample(entry.sample, entry.isInFuelCut);
    }
  }

  /** Only samples with a closed throttle, so that a lean spike under load stays visible. */
  function markOnset(afr: number | null) {
    for (const entry of queue) {
      const { tpsPct } = entry.sample;
      const isLean = (entry.sample.afr ?? 0) > FUELLED_AFR;
      if (isLean && tpsPct !== null && isFuelCut({ tpsPct, afr })) entry.isInFuelCut = true;
    }
  }

  return {
    add(sample: Sample) {
      const { t, rpm, tpsPct } = sample;
      const afr = getChannelValue(sample, 'afr');
      if (rpm && tpsPct !== null && isFuelCut({ tpsPct, afr })) {
        markOnset(afr);
        recoveryEndMs = t + getSensorDelayMs(rpm) + RECOVERY_MS;
      } else if ((afr ?? 0) <= FUELLED_AFR) {
        recoveryEndMs = -Infinity;
      }
      queue.push({ sample, isInFuelCut: t <= recoveryEndMs });
      emitBefore(t - ONSET_MS);
    },
    flush: () => emitBefore(Infinity),
  };
}
