import type { Sample } from '../recording/session';

/** A single bad frame does not switch the protection off. */
const MIN_DURATION_MS = 2000;

/** A reading without which no lean warning is possible. */
export type LeanInput = 'afr' | 'tpsPct' | 'rpm';

function findMissingInput({ afr, overRangeAfr, tpsPct, rpm }: Sample): LeanInput | null {
  if (tpsPct === null) return 'tpsPct';
  if (afr === null && !overRangeAfr) return 'afr';
  return rpm === null ? 'rpm' : null;
}

/** Returns a function that takes every sample, and gives the input that is lastingly missing. */
export function createMissingInputCheck(): (sample: Sample) => LeanInput | null {
  let lastCompleteMs = -Infinity;
  return (sample) => {
    const missingInput = findMissingInput(sample);
    if (missingInput === null) lastCompleteMs = sample.t;
    return sample.t - lastCompleteMs >= MIN_DURATION_MS ? missingInput : null;
  };
}
