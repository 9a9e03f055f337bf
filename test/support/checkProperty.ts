import fc from 'fast-check';

const PROPERTY_SEED = 20270107;

/** `fc.assert` with a fixed seed, so that every run checks the same cases. */
export function checkProperty<Inputs>(property: fc.IRawProperty<Inputs>, runCount = 200) {
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount });
}
