import fc from 'fast-check';
import { checkProperty } from '../../../../../test/support/checkProperty';
import { buildSamples, condenseSamples } from '../../../../../test/support/samples';
import { SUMMARY_CONDENSER } from '../../sessionSummary';
import { bucketSamples, mergeBuckets } from '../buckets';
import { listTileNames, tileSchema } from '../levels';
import { buildChannelSeries, buildMeanSeries, listFuelCutWindows } from '../series';

const [CRUISE_SAMPLE] = buildSamples(50);

const samplesArbitrary = fc
  .array(
    fc.record({
      stepMs: fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 200_000 })),
      rpm: fc.option(fc.nat(12_000)),
      tpsPct: fc.option(fc.nat(100)),
      afr: fc.option(fc.integer({ min: 10, max: 22 })),
    }),
    { minLength: 1, maxLength: 80, size: 'max' },
  )
  .map((rows) => {
    let t = 0;
    return rows.map(({ stepMs, ...values }) => ({ ...CRUISE_SAMPLE, ...values, t: (t += stepMs) }));
  });

test('the cached levels give the buckets that the samples give', () => {
  checkProperty(
    fc.property(samplesArbitrary, fc.nat(7), (samples, exponent) => {
      const bucketMs = 1000 * 2 ** exponent;
      const { result, parts } = condenseSamples(SUMMARY_CONDENSER, samples);
      const tileNames = listTileNames({ startMs: 0, endMs: result.durationMs }, bucketMs)!;
      const cachedBuckets = tileNames.flatMap((name) => tileSchema.parse(parts.get(name)));
      expect(mergeBuckets(cachedBuckets, bucketMs)).toEqual(bucketSamples(samples, bucketMs));
    }),
    60,
  );
});

test('every drawn point is a stored sample, and no extreme is lost', () => {
  checkProperty(
    fc.property(samplesArbitrary, fc.constantFrom(0, 250, 8000, 128_000), (samples, bucketMs) => {
      const points = buildChannelSeries(bucketSamples(samples, bucketMs), 'rpm').filter(Boolean);
      const values = points.map(({ value }) => value);
      const rpms = samples.map(({ rpm }) => rpm).filter((rpm) => rpm !== null);
      expect(values).toEqual(points.map(({ t }) => samples.find((sample) => sample.t === t)?.rpm));
      expect(Math.min(...values)).toBe(Math.min(...rpms));
      expect(Math.max(...values)).toBe(Math.max(...rpms));
    }),
  );
});

describe('a lean spike under load that runs into a fuel cut', () => {
  const samples = buildSamples(8000, (t) => {
    if (t >= 2000 && t < 2200) return { tpsPct: 70, afr: 16.5 };
    if (t >= 2200 && t < 2400) return { tpsPct: 0, afr: 17 };
    if (t >= 2400 && t < 4000) return { tpsPct: 0, afr: null, overRangeAfr: 40 };
    return t >= 4000 && t < 4300 && { afr: 21 };
  });

  test('is shaded only from the onset of the cut to its recovery', () => {
    expect(listFuelCutWindows(bucketSamples(samples, 0))).toEqual([{ startMs: 2200, endMs: 4300 }]);
  });

  test('sets the axis, and is drawn at its first sample when zoomed out', () => {
    const { fuelledAfr, channels } = condenseSamples(SUMMARY_CONDENSER, samples).result;
    const buckets = bucketSamples(samples, 8000);
    expect([fuelledAfr.max, channels.afr.max]).toEqual([16.5, 21]);
    expect(buildChannelSeries(buckets, 'afr').at(-1)).toEqual({ t: 2000, value: 16.5 });
    expect(buildMeanSeries(buckets, 'afr').at(-1).value).toBeCloseTo(13.6, 1);
  });
});

test('a mixture that stays lean under load after a fuel cut is not shaded', () => {
  const samples = buildSamples(5000, (t) => ({ tpsPct: t < 1000 ? 0 : 80, afr: 19 }));
  expect(listFuelCutWindows(bucketSamples(samples, 0))).toEqual([{ startMs: 0, endMs: 1450 }]);
});
