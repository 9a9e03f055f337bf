import range from 'lodash/range';
import { createLeanCheck } from '../../warnings/leanCheck';
import { computeMixtureZones } from '../mixtureZones';

function getSeverity(storedTargets, tpsPct, afr) {
  const checkLean = createLeanCheck(storedTargets);
  const episodes = range(0, 8000, 50).map((t) =>
    checkLean({ t, rpm: 3000 + t / 2, tpsPct, afr }, null),
  );
  return episodes.at(-1)?.severity ?? null;
}

const buildTargets = (afr) => [0, 100].map((tpsPct) => ({ tpsPct, afr, isEnabled: true }));

describe.each([
  ['default', []],
  ['rich', buildTargets(12)],
  ['lean', buildTargets(14)],
])('with %s targets', (_description, storedTargets) => {
  test.each([31, 45, 55, 70, 100])(
    'the zones at %i %% throttle agree with the detector',
    (tpsPct) => {
      const { caution, danger } = computeMixtureZones(storedTargets, tpsPct).startAfrs;
      for (const afr of [caution - 0.05, caution + 0.05, danger - 0.05, danger + 0.05]) {
        const expectedSeverity = afr > danger ? 'danger' : afr > caution ? 'caution' : null;
        expect(getSeverity(storedTargets, tpsPct, afr)).toBe(expectedSeverity);
      }
    },
  );
});

test('no limit is shown at a throttle at which the detector has none', () => {
  expect(getSeverity([], 30, 17)).toBeNull();
  expect(Object.keys(computeMixtureZones([], 30).startAfrs)).toEqual(['onTarget', 'lean']);
});
