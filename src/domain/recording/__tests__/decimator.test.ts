import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { SAMPLE_RATES_HZ } from '../../preferences/preferences';
import { createDecimator } from '../decimator';
import type { FrameStep } from '../frameStep';

const rateArbitrary = fc.constantFrom(...SAMPLE_RATES_HZ);
const createDelaysArbitrary = (maxMs: number) =>
  fc.array(fc.nat(maxMs), { minLength: 1, maxLength: 200, size: 'max' });

function decimateFrames(frameTimesMs: number[], rateHz: number, source: FrameStep['source']) {
  const decimateFrame = createDecimator(rateHz);
  return frameTimesMs
    .map((timeMs, index) => {
      return decimateFrame(timeMs, { durationMs: timeMs - (frameTimesMs[index - 1] ?? 0), source });
    })
    .filter((t) => t !== null);
}

test.each([
  ['uptime', 40],
  ['arrival', 250],
] as const)('an equal stream loses no frame to %s jitter of %i ms', (source, maxDelayMs) => {
  checkProperty(
    fc.property(rateArbitrary, createDelaysArbitrary(maxDelayMs), (rateHz, delaysMs) => {
      let timeMs = 0;
      const frameTimesMs = delaysMs.map(
        (delayMs, index) => (timeMs = Math.max(timeMs, (index * 1000) / rateHz + delayMs)),
      );
      expect(decimateFrames(frameTimesMs, rateHz, source)).toHaveLength(delaysMs.length);
    }),
  );
});

test.each(['uptime', 'arrival'] as const)(
  'any %s steps give increasing t within the rate',
  (source) => {
    checkProperty(
      fc.property(rateArbitrary, createDelaysArbitrary(120), (rateHz, stepsMs) => {
        let timeMs = 0;
        const sampleTimesMs = decimateFrames(
          stepsMs.map((stepMs) => (timeMs += stepMs)),
          rateHz,
          source,
        );
        expect(sampleTimesMs.filter((t, index) => t <= sampleTimesMs[index - 1])).toEqual([]);
        expect(sampleTimesMs.length).toBeLessThanOrEqual(((timeMs + 275) * rateHz) / 1000 + 1);
      }),
    );
  },
);

test('spaces the samples of a faster stream evenly', () => {
  const frameTimesMs = Array.from({ length: 9 }, (_, index) => 30 + index * 50);
  expect(decimateFrames(frameTimesMs, 10, 'uptime')).toEqual([30, 130, 230, 330, 430]);
  expect(decimateFrames(frameTimesMs, 5, 'uptime')).toEqual([30, 230, 430]);
});
