import type { Sample } from '../../src/domain/recording/session';

const CRUISE_VALUES = {
  rpm: 4000,
  tpsPct: 20,
  afr: 13.5,
  coolantC: 85,
  intakeC: 30,
  batteryV: 13.8,
  overRangeAfr: null,
};

/** A steady cruise at 20 Hz, except for the fields that `getChanges` returns. */
export function buildSamples(
  durationMs: number,
  getChanges: (t: number) => Partial<Sample> | false = () => false,
): Sample[] {
  return Array.from({ length: durationMs / 50 }, (_, index) => ({
    t: index * 50,
    ...CRUISE_VALUES,
    ...getChanges(index * 50),
  }));
}

/** Runs `condenser` on `samples`, with its result and parts passed through JSON as when stored. */
export function condenseSamples(condenser, samples: Sample[]) {
  const parts = new Map();
  const copyThroughJson = (value) => JSON.parse(JSON.stringify(value));
  const reducer = condenser.createReducer({}, (name, part) =>
    parts.set(name, copyThroughJson(part)),
  );
  for (const sample of samples) reducer.add(sample);
  return { result: condenser.schema.parse(copyThroughJson(reducer.finish())), parts };
}
