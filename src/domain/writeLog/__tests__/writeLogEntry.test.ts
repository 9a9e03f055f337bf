import { determineOutcome } from '../writeLogEntry';

const ENTRY = { valueBefore: 'old', valueAfter: 'new', isReplyRequired: false };

test.each([
  ['ok', 'new', 'verified'],
  ['ok', 'old', 'unchanged'],
  ['ok', 'other', 'corrupted'],
  ['ok', null, 'corrupted'],
  [null, 'new', 'verified'],
  [null, 'old', 'unchanged'],
  [null, 'other', 'corrupted'],
  ['engineRunning', 'old', 'unchanged'],
  ['engineRunning', 'new', 'unconfirmed'],
  ['storageFailure', 'new', 'unconfirmed'],
  ['storageFailure', 'old', 'unconfirmed'],
  ['undocumentedCode', 'old', 'unconfirmed'],
])('reply %s and read-back %s give %s', (reply, valueReadBack, expectedOutcome) => {
  expect(determineOutcome({ ...ENTRY, reply }, valueReadBack)).toBe(expectedOutcome);
});

test('a read-back alone does not verify a write that requires a reply', () => {
  const entry = { ...ENTRY, reply: null, isReplyRequired: true };
  expect(determineOutcome(entry, 'new')).toBe('unconfirmed');
});

test('a write of the current value verifies unless it is refused or lacks a required reply', () => {
  const entry = { ...ENTRY, valueAfter: 'old', reply: null };
  expect(determineOutcome(entry, 'old')).toBe('verified');
  expect(determineOutcome({ ...entry, reply: 'engineRunning' }, 'old')).toBe('unchanged');
  expect(determineOutcome({ ...entry, isReplyRequired: true }, 'old')).toBe('unchanged');
});
