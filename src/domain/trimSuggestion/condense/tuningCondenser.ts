import round from 'lodash/round';
import type { Condenser, SampleReducer } from '../../recording/condenser';
import { createSampleFilter, type Reading } from '../filter/sampleFilter';
import { STOICHIOMETRIC_AFR } from '../thresholds';
import {
  addReading,
  createBinAccumulator,
  getBinIndex,
  mergeBin,
  type BinAccumulator,
} from './binAccumulator';
import {
  condensedSessionSchema,
  READING_KINDS,
  type Bin,
  type CondensedSession,
  type ReadingKind,
} from './condensedSession';
import { createTransientRegression } from './transientRegression';

/** Must be incremented by any change to the filter or the bins, so that caches are rebuilt. */
const METHOD_VERSION = 1;

/** Readings from `minAfr` are spikes if they are few and far from the others in their bin. */
const LEAN_SPIKE = { minAfr: 16, minAfrDistance: 2, maxWeightRatio: 0.25 };
/** The average removes a closed loop's oscillation. `maxOffset` bounds the time to settle. */
const SMOOTHING = { timeConstantSeconds: 1, toleranceAfr: 0.15, maxOffsetAfr: 0.25 };

/** The bins of one range of RPM and throttle. `lean` has the usable readings that may be spikes. */
type BinGroup = Partial<Record<ReadingKind | 'lean', BinAccumulator>>;

function createStoichiometricCheck(): (reading: Reading) => boolean {
  const { timeConstantSeconds, toleranceAfr, maxOffsetAfr } = SMOOTHING;
  let offsetAfr = 0;
  return ({ afr, weight }) => {
    offsetAfr += ((afr - STOICHIOMETRIC_AFR - offsetAfr) * weight) / (weight + timeConstantSeconds);
    offsetAfr = Math.min(Math.max(offsetAfr, -maxOffsetAfr), maxOffsetAfr);
    return Math.abs(offsetAfr) <= toleranceAfr;
  };
}

function isLeanSpike(lean: BinAccumulator, usable: BinAccumulator | undefined): boolean {
  return (
    usable !== undefined &&
    lean.afr - usable.afr >= LEAN_SPIKE.minAfrDistance &&
    lean.weight <= usable.weight * LEAN_SPIKE.maxWeightRatio
  );
}

const roundWeight = (weight: number) => Number(weight.toPrecision(4));

function createBin(kind: ReadingKind, accumulator: BinAccumulator, transientAfr: number): Bin {
  return {
    kind,
    rpm: round(accumulator.rpm, 1),
    tpsPct: round(accumulator.tpsPct, 2),
    afr: round(accumulator.afr, 3),
    steadyAfr: round(accumulator.afr - transientAfr, 3),
    sampleCount: accumulator.sampleCount,
    passCount: accumulator.passCount,
    seconds: round(accumulator.seconds, 3),
    weight: roundWeight(accumulator.weight),
    stoichiometricWeight: roundWeight(accumulator.stoichiometricWeight),
  };
}

export function createSessionCondenser(): SampleReducer<CondensedSession> {
  const groups = new Map<number, BinGroup>();
  const regression = createTransientRegression();
  const checkStoichiometric = createStoichiometricCheck();

  const filter = createSampleFilter((reading) => {
    const binIndex = getBinIndex(reading);
    const group = groups.get(binIndex) ?? {};
    groups.set(binIndex, group);
    const isUsable = reading.kind === 'usable';
    const key = isUsable && reading.afr >= LEAN_SPIKE.minAfr ? 'lean' : reading.kind;
    const bin = (group[key] ??= createBinAccumulator());
    if (isUsable) regression.add(reading, bin);
    addReading(bin, reading, checkStoichiometric(reading));
  });

  function finish(): CondensedSession {
    const summary = filter.finish();
    const { noiseAfr, getTransientAfr } = regression.finish(
      [...groups.values()].flatMap(({ usable, lean }) => [usable ?? [], lean ?? []].flat()),
    );

    const bins: Bin[] = [];
    for (const group of groups.values()) {
      if (group.lean) {
        const isSpike = isLeanSpike(group.lean, group.usable);
        if (isSpike) summary.rejectionCounts.leanSpike += group.lean.sampleCount;
        mergeBin((group[isSpike ? 'leanSpike' : 'usable'] ??= createBinAccumulator()), group.lean);
      }
      for (const kind of READING_KINDS) {
        const accumulator = group[kind];
        if (accumulator) bins.push(createBin(kind, accumulator, getTransientAfr(accumulator)));
      }
    }
    return { ...summary, bins, noiseAfr };
  }

  return { add: filter.add, finish };
}

export const TUNING_CONDENSER: Condenser<CondensedSession> = {
  name: 'tuning',
  getInputKey: () => [METHOD_VERSION],
  schema: condensedSessionSchema,
  createReducer: createSessionCondenser,
};
