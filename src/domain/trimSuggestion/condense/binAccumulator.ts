import range from 'lodash/range';
import sortedLastIndex from 'lodash/sortedLastIndex';
import type { Reading } from '../filter/sampleFilter';
import { NO_TRANSIENTS } from '../filter/throttleTransients';

/** The edges include the usual breakpoints and their midpoints, so a bin lies in one cell. */
const BIN_WIDTH_RPM = 250;
const TPS_EDGES_PCT = [1, 2, 3.5, ...range(5, 30, 2.5), ...range(30, 100, 5)];
/** A return to a bin after this long is another pass. */
const MIN_PASS_INTERVAL_MS = 2000;

/** Identifies a range of RPM and throttle. */
export function getBinIndex({ rpm, tpsPct }: Reading): number {
  const columnIndex = Math.floor(rpm / BIN_WIDTH_RPM);
  return columnIndex * (TPS_EDGES_PCT.length + 1) + sortedLastIndex(TPS_EDGES_PCT, tpsPct);
}

export type BinAccumulator = ReturnType<typeof createBinAccumulator>;

/** `rpm`, `tpsPct`, `afr` and `transients` are running weighted means. */
export function createBinAccumulator() {
  return {
    rpm: 0,
    tpsPct: 0,
    afr: 0,
    transients: [...NO_TRANSIENTS],
    sampleCount: 0,
    passCount: 0,
    seconds: 0,
    weight: 0,
    stoichiometricWeight: 0,
    lastReadingMs: -Infinity,
  };
}

function addToMeans(bin: BinAccumulator, addition: Reading | BinAccumulator) {
  bin.seconds += addition.seconds;
  bin.weight += addition.weight;
  const share = addition.weight / bin.weight;
  bin.rpm += (addition.rpm - bin.rpm) * share;
  bin.tpsPct += (addition.tpsPct - bin.tpsPct) * share;
  bin.afr += (addition.afr - bin.afr) * share;
  bin.transients.forEach((mean, index) => {
    bin.transients[index] = mean + ((addition.transients[index] ?? 0) - mean) * share;
  });
}

export function addReading(bin: BinAccumulator, reading: Reading, isStoichiometric: boolean) {
  addToMeans(bin, reading);
  bin.sampleCount++;
  if (isStoichiometric) bin.stoichiometricWeight += reading.weight;
  if (reading.t - bin.lastReadingMs >= MIN_PASS_INTERVAL_MS) bin.passCount++;
  bin.lastReadingMs = reading.t;
}

export function mergeBin(bin: BinAccumulator, addition: BinAccumulator) {
  addToMeans(bin, addition);
  bin.sampleCount += addition.sampleCount;
  bin.stoichiometricWeight += addition.stoichiometricWeight;
  bin.passCount = Math.max(bin.passCount, addition.passCount);
}
