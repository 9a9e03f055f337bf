import range from 'lodash/range';
import { MAX_EXTRA_STEP_COUNT, runSoak } from './runSoak';

function readCount(variableName: string, defaultCount: number) {
  const count = Number(process.env[variableName] ?? defaultCount);
  if (Number.isInteger(count) && count > 0) return count;
  throw new RangeError(`${variableName} must be a positive integer`);
}

const FIRST_SEED = readCount('SOAK_FIRST_SEED', 1);
const SEEDS = range(FIRST_SEED, FIRST_SEED + readCount('SOAK_SEED_COUNT', 2));
const STEP_COUNT = readCount('SOAK_STEP_COUNT', 700);
const TIMEOUT_MS = 60_000 + (STEP_COUNT + MAX_EXTRA_STEP_COUNT) * 50;

test.each(SEEDS)(
  `seed %i: ${STEP_COUNT} random steps lose no data, verify nothing falsely and leak nothing`,
  async (seed) => {
    const eventCounts = await runSoak(seed, STEP_COUNT);

    if (process.env.SOAK_STEP_COUNT) {
      process.stdout.write(`${JSON.stringify({ seed, ...eventCounts })}\n`);
    }
  },
  TIMEOUT_MS,
);
