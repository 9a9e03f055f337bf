import type { TimedOperatingPoint } from '../../engine/operatingPointHistory';
import type { WarmUpRejection } from './warmUpCheck';

/** A rev limiter, a resting throttle and the sensor's delay are recognised within this time. */
const LOOKAHEAD_MS = 2000;
/** The AFR rises for this long before it shows a fuel cut. */
const FUEL_CUT_ONSET_MS = 500;
/**
 * A sensor that is heating or has failed repeats one value. A healthy one with 0.1 steps does so
 * only briefly, or while the engine's state is constant too.
 */
const STUCK = { durationMs: 10_000, heatingMs: 60_000, minChangeRpm: 100, minChangePct: 1.5 };

export interface EngineSample extends TimedOperatingPoint {
  afr: number | null;
  warmUpRejection: WarmUpRejection | null;
}

/** Consecutive samples with the same AFR. */
interface ConstantRun {
  first: EngineSample;
  hasStateChanged: boolean;
  isStuck: boolean;
}

interface Entry {
  sample: EngineSample;
  upcomingAfr: number;
  run: ConstantRun;
}

type LookaheadHandler = (sample: EngineSample, upcomingAfr: number, isStuck: boolean) => void;

/** Delays each sample until what follows it is known: by 2 s, or up to 10 s at a constant AFR. */
export function createLookaheadBuffer(onSample: LookaheadHandler) {
  const entries: Entry[] = [];
  let currentRun: ConstantRun | undefined;
  let heatingEndMs: number | undefined;

  const emitEntry = (entry: Entry) => onSample(entry.sample, entry.upcomingAfr, entry.run.isStuck);
  const flush = () => entries.splice(0).forEach(emitEntry);

  function raiseUpcomingAfr(afr: number, startMs: number) {
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index];
      if (!entry || entry.sample.t < startMs || entry.upcomingAfr >= afr) return;
      entry.upcomingAfr = afr;
    }
  }

  function trackRun(sample: EngineSample): ConstantRun {
    const { t, rpm, tpsPct, afr } = sample;
    heatingEndMs ??= t + STUCK.heatingMs;
    if (!currentRun || (afr !== null && afr !== currentRun.first.afr)) {
      currentRun = { first: sample, hasStateChanged: false, isStuck: false };
    }
    const { first } = currentRun;
    currentRun.hasStateChanged ||=
      Math.abs(rpm - first.rpm) >= STUCK.minChangeRpm ||
      Math.abs(tpsPct - first.tpsPct) >= STUCK.minChangePct;
    const isHeating = t - STUCK.durationMs < heatingEndMs;
    currentRun.isStuck =
      t - first.t >= STUCK.durationMs && (currentRun.hasStateChanged || isHeating);
    return currentRun;
  }

  function add(sample: EngineSample) {
    const { t, afr } = sample;
    if (t <= (entries.at(-1)?.sample.t ?? -Infinity)) flush();
    const run = trackRun(sample);
    entries.push({ sample, upcomingAfr: 0, run });
    if (afr !== null) raiseUpcomingAfr(afr, t - FUEL_CUT_ONSET_MS);

    for (let entry = entries[0]; entry; entry = entries[0]) {
      const isUndecided = entry.run === run && !run.isStuck;
      if (t - entry.sample.t < (isUndecided ? STUCK.durationMs : LOOKAHEAD_MS)) return;
      entries.shift();
      emitEntry(entry);
    }
  }

  return { add, flush };
}
