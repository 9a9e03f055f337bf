import sumBy from 'lodash/sumBy';
import type { Condenser, SampleReducer } from '../../recording/condenser';
import { createSampleFilter, type Reading } from '../filter/sampleFilter';
import { VERY_LEAN_AFR } from '../thresholds';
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
import { createLeanRunFilter } from './leanRunFilter';
import { createTransientRegression } from './transientRegression';
import { STOICHIOMETRIC_AFR } from '../../engine/engineConstants';

/** Must be incremented by any change to the filter or the bins, so that caches are rebuilt. */
const METHOD_VERSION = 2;

/** Very lean readings are spikes if they are few and far from the others in their bin. */
const LEAN_SPIKE = { minAfrDistance: 2, maxWeightRatio: 0.25 };
/** The average removes a closed loop's oscillation. `maxOffsetAfr` bounds the time to settle. */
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

/** The group's final bins. Its very lean readings stay apart unless the others are close to them. */
function resolveGroup({ lean, ...group }: BinGroup) {
  const bins = READING_KINDS.flatMap((kind) => (group[kind] ? { kind, bin: group[kind] } : []));
  if (!lean) return bins;
  const { usable } = group;
  if (usable && lean.afr - usable.afr < LEAN_SPIKE.minAfrDistance) {
    mergeBin(usable, lean);
    return bins;
  }
  const isSpike = lean.weight <= (usable?.weight ?? 0) * LEAN_SPIKE.maxWeightRatio;
  return [...bins, { kind: isSpike ? 'leanSpike' : 'usable', bin: lean } as const];
}

/** Shortens the stored JSON. lodash's `round` is several times slower. */
const roundTo = (value: number, scale: number) => Math.round(value * scale) / scale;
const roundWeight = (weight: number) => Number(weight.toPrecision(4));

function createBin(kind: ReadingKind, accumulator: BinAccumulator, transientAfr: number): Bin {
  return {
    kind,
    rpm: roundTo(accumulator.rpm, 10),
    tpsPct: roundTo(accumulator.tpsPct, 100),
    afr: roundTo(accumulator.afr, 1000),
    steadyAfr: roundTo(accumulator.afr - transientAfr, 1000),
    sampleCount: accumulator.sampleCount,
    passCount: accumulator.passCount,
    seconds: roundTo(accumulator.seconds, 1000),
    weight: roundWeight(accumulator.weight),
    stoichiometricWeight: roundWeight(accumulator.stoichiometricWeight),
  };
}

export function createSessionCondenser(): SampleReducer<CondensedSession> {
  const groups = new Map<number, BinGroup>();
  const regression = createTransientRegression();
  const checkStoichiometric = createStoichiometricCheck();

  function getBin(reading: Reading, key: keyof BinGroup) {
    const binIndex = getBinIndex(reading);
    const group = groups.get(binIndex) ?? {};
    groups.set(binIndex, group);
    return (group[key] ??= createBinAccumulator());
  }

  const filterLeanRun = createLeanRunFilter((reading) =>
    addReading(getBin(reading, 'leanRun'), reading, false),
  );
  const filter = createSampleFilter((reading) => {
    const isUsable = reading.kind === 'usable';
    const key = isUsable && reading.afr >= VERY_LEAN_AFR ? 'lean' : reading.kind;
    const bin = getBin(reading, key);
    if (isUsable) regression.add(reading, bin);
    addReading(bin, reading, checkStoichiometric(reading));
    filterLeanRun(reading);
  });

  function finish(): CondensedSession {
    const summary = filter.finish();
    const { noiseAfr, getTransientAfr } = regression.finish(
      [...groups.values()].flatMap(({ usable, lean }) => [usable ?? [], lean ?? []].flat()),
    );

    const bins = [...groups.values()]
      .flatMap(resolveGroup)
      .map(({ kind, bin }) => createBin(kind, bin, getTransientAfr(bin)));
    const spikes = bins.filter(({ kind }) => kind === 'leanSpike');
    summary.rejectionCounts.leanSpike = sumBy(spikes, 'sampleCount');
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
