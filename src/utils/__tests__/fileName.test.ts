import fc from 'fast-check';
import { checkProperty } from '../../../test/support/checkProperty';
import { createSafeFileName } from '../fileName';

test.each([
  ['Test', 'Test.csv'],
  ['7 Jan 2027, 14:32', '7-Jan-2027-14-32.csv'],
  ['../a/b', 'a-b.csv'],
  ['C:\\rides\\*?', 'C-rides.csv'],
  ['.hidden', 'hidden.csv'],
  ['Đèo Hải Vân 🏍️', 'Đèo-Hải-Vân.csv'],
  ['🏍️🔥', 'mainjet.csv'],
  ['..', 'mainjet.csv'],
  ['NUL', 'mainjet-NUL.csv'],
])('converts %j to %j', (name, expected) => {
  expect(createSafeFileName(name, 'csv')).toBe(expected);
});

test('returns one visible path segment of at most 255 bytes for any name', () => {
  checkProperty(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const fileName = createSafeFileName(name, 'csv');
      expect(fileName).toMatch(/^[\p{L}\p{N}][\p{L}\p{N}\p{M}-]*\.csv$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
