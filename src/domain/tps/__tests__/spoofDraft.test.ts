import fc from 'fast-check';
import times from 'lodash/times';
import { checkProperty } from '../../../../test/support/checkProperty';
import {
  appendEmptyRow,
  createSpoofDraft,
  hasSpoofChanges,
  parseSpoofDraft,
  sortRows,
} from '../spoofDraft';

const createDraft = (throttleCapText: string, rows: [string, string][] = []) => ({
  enabled: true,
  throttleCapText,
  rows: rows.map(([rpmText, offsetText], id) => ({ id, rpmText, offsetText })),
});

const getRpmMessages = (rpmTexts: string[]) =>
  parseSpoofDraft(
    createDraft(
      '80',
      rpmTexts.map((text) => [text, '0']),
    ),
  ).rows.map(({ rpm }) => rpm.message);

describe('parseSpoofDraft', () => {
  test.each([0, 99])('accepts a cap of %i', (throttleCap) => {
    expect(parseSpoofDraft(createDraft(`${throttleCap}`)).settings).toMatchObject({ throttleCap });
  });

  test.each(['100', '-1', '50.5', '', 'abc'])('rejects a cap of "%s"', (text) => {
    expect(parseSpoofDraft(createDraft(text))).toMatchObject({
      throttleCap: { message: 'Enter a whole number from 0 to 99.' },
      settings: null,
    });
  });

  test('accepts the limits, either decimal separator and any minus sign', () => {
    const draft = createDraft('80', [
      ['0', '−20'],
      ['3 000', '1,5'],
      ['6000', '1.5'],
      ['20000', '+20'],
    ]);

    expect(parseSpoofDraft(draft).settings?.rpmCorrection).toEqual([
      { rpm: 0, offsetPct: -20 },
      { rpm: 3000, offsetPct: 1.5 },
      { rpm: 6000, offsetPct: 1.5 },
      { rpm: 20_000, offsetPct: 20 },
    ]);
  });

  test.each([
    ['20001', '0', 'rpm'],
    ['3000.5', '0', 'rpm'],
    ['4,000', '0', 'rpm'],
    ['', '0', 'rpm'],
    ['3000', '20.01', 'offsetPct'],
    ['3000', '-21', 'offsetPct'],
    ['3000', '', 'offsetPct'],
  ])('reports row "%s", "%s" at its %s field', (rpmText, offsetText, fieldName) => {
    const { rows, settings } = parseSpoofDraft(createDraft('80', [[rpmText, offsetText]]));

    expect(rows).toMatchObject([
      { rpm: { isValid: true }, offsetPct: { isValid: true }, [fieldName]: { isValid: false } },
    ]);
    expect(settings).toBeNull();
  });

  test('sorts the settings by RPM', () => {
    const { settings } = parseSpoofDraft(
      createDraft('80', [
        ['10000', '1'],
        ['900', '2'],
      ]),
    );

    expect(settings?.rpmCorrection.map(({ rpm }) => rpm)).toEqual([900, 10_000]);
  });

  test('reports a duplicate RPM in any row', () => {
    expect(getRpmMessages(['3000', 'x', '2000', '3000', '3001'])).toEqual([
      undefined,
      'Enter a whole number from 0 to 20000.',
      undefined,
      'Another row has this RPM.',
      undefined,
    ]);
  });

  test('accepts 16 rows and rejects the 17th', () => {
    expect(getRpmMessages(times(17, String))).toEqual([
      ...times(16, () => undefined),
      'The table holds up to 16 rows.',
    ]);
  });

  test('returns the settings that the draft was created from', () => {
    const rowArbitrary = fc.record({
      rpm: fc.integer({ min: 0, max: 20_000 }),
      offsetPct: fc.integer({ min: -2000, max: 2000 }).map((hundredths) => hundredths / 100),
    });
    const settingsArbitrary = fc.record({
      enabled: fc.boolean(),
      throttleCap: fc.integer({ min: 0, max: 99 }),
      rpmCorrection: fc
        .uniqueArray(rowArbitrary, { maxLength: 16, selector: ({ rpm }) => rpm })
        .map((rows) => rows.sort((first, second) => first.rpm - second.rpm)),
    });

    checkProperty(
      fc.property(settingsArbitrary, (settings) => {
        expect(parseSpoofDraft(createSpoofDraft(settings)).settings).toEqual(settings);
      }),
    );
  });
});

test('hasSpoofChanges compares values, and counts invalid text as a change', () => {
  const settings = {
    enabled: true,
    throttleCap: 80,
    rpmCorrection: [{ rpm: 3000, offsetPct: 1.5 }],
  };

  expect(hasSpoofChanges(createDraft('080', [['3000', '1,5']]), settings)).toBe(false);
  expect(hasSpoofChanges(createDraft('80', [['3000', '1,6']]), settings)).toBe(true);
  expect(hasSpoofChanges(createDraft('800', [['3000', '1.5']]), settings)).toBe(true);
});

test('appendEmptyRow gives a unique id after a row was removed', () => {
  const rows = appendEmptyRow(appendEmptyRow(appendEmptyRow([])).slice(1));

  expect(rows.map(({ id }) => id)).toEqual([1, 2]);
});

test('sortRows puts rows without a valid RPM last', () => {
  const { rows } = createDraft('80', [
    ['', '0'],
    ['10000', '0'],
    ['900', 'x'],
  ]);

  expect(sortRows(rows).map(({ id }) => id)).toEqual([2, 1, 0]);
});
