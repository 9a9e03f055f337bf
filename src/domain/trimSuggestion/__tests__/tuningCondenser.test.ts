import { simulateRide } from '../../../../dev/simulator/engine/simulateRide';
import { createSessionCondenser, TUNING_CONDENSER } from '../condense/tuningCondenser';
import { createTable } from './sessionBuilder';

const SAMPLES = simulateRide({
  seed: 1,
  trimTable: createTable(),
  minuteCount: 2,
  sampleRateHz: 5,
});

function condenseLaps(lapCount) {
  const condenser = createSessionCondenser();
  for (let lapIndex = 0; lapIndex < lapCount; lapIndex++) {
    for (const sample of SAMPLES) condenser.add({ ...sample, t: sample.t + lapIndex * 130_000 });
  }
  return condenser.finish();
}

test('the result survives JSON and its schema', () => {
  const condensed = condenseLaps(1);
  expect(TUNING_CONDENSER.schema.parse(JSON.parse(JSON.stringify(condensed)))).toEqual(condensed);
});

test('the result does not grow with the length of the ride', () => {
  expect(condenseLaps(12).bins).toHaveLength(condenseLaps(3).bins.length);
});
