import { buildDiagnosticRow, findTpsRaw } from '../diagnostics';
import { TEMPERATURE_UNITS } from '../../display/units';

const CONTEXT = {
  tpsRange: { closedRaw: 200, openRaw: 900 },
  temperatureUnit: TEMPERATURE_UNITS.fahrenheit,
};
const TPS_READING = { key: 'tps', label: 'Throttle', value: 550, unit: 'count' };

describe('buildDiagnosticRow', () => {
  test.each([
    ['tps', 550, 'count', '50', '%'],
    ['tps', null, 'count', '–', '%'],
    ['battery', 13_840, 'mV', '13.84', 'V'],
    ['coolant', 100, 'C', '212', '°F'],
    ['rpm', 4200, 'rpm', '4200', 'rpm'],
    ['injectorDuty', 12.5, 'pct', '12.5', '%'],
    ['faultCount', 550, 'count', '550', 'counts'],
    ['manifold', 101.3, 'kPa', '101.3', 'kPa'],
    ['manifold', null, 'constructor', '–', 'constructor'],
  ])('shows %s of %p %s as %s %s', (key, value, unit, valueText, unitSymbol) => {
    expect(buildDiagnosticRow({ key, label: 'Label', value, unit }, CONTEXT)).toEqual({
      key,
      label: 'Label',
      valueText,
      unitSymbol,
      isUncalibrated: false,
    });
  });

  test.each([null, { closedRaw: 900, openRaw: 200 }])('shows counts for range %j', (tpsRange) => {
    expect(buildDiagnosticRow(TPS_READING, { ...CONTEXT, tpsRange })).toMatchObject({
      valueText: '550',
      unitSymbol: 'counts',
      isUncalibrated: true,
    });
  });

  test('uses the key as the name of a row without a label', () => {
    expect(buildDiagnosticRow({ ...TPS_READING, label: ' ' }, CONTEXT).label).toBe('tps');
  });
});

test('findTpsRaw accepts only counts', () => {
  expect(findTpsRaw([TPS_READING])).toBe(550);
  expect(findTpsRaw([{ ...TPS_READING, unit: 'pct' }])).toBeNull();
});
