import { createUniqueName, parseNameInput } from '../nameInput';

test('trims a name and collapses whitespace and control characters', () => {
  expect(parseNameInput('  Slip-on \n\u0000exhaust ', 40).value).toBe('Slip-on exhaust');
});

test('counts code points against the limit', () => {
  expect(parseNameInput('🏍'.repeat(40), 40).isValid).toBe(true);
  expect(parseNameInput('🏍'.repeat(41), 40).message).toContain('This name has 41');
});

test('refuses a blank name', () => {
  expect(parseNameInput(' \t', 40).message).toBe('Enter a name.');
});

test('numbers a default name that is in use, within the limit', () => {
  expect(createUniqueName('Track', ' copy', ['Track copy'], 40)).toBe('Track copy (2)');
  expect(createUniqueName('x'.repeat(40), ' copy', [], 40)).toBe(`${'x'.repeat(35)} copy`);
});
