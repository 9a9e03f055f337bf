import type { ControllerErrorCode } from '../protocol/commands';

/** One setting of one controller. */
export interface WriteTarget {
  serial: string;
  subject: 'map' | 'calibration' | 'spoof';
}

/**
 * One change of a `WriteTarget`. A value is the hash of a trim table, or the JSON text of a
 * calibration or of spoof settings. It is null if it is unknown, absent or invalid.
 */
export interface WriteLogEntry extends WriteTarget {
  id: string;
  /**
   * `read` is a value that this app found on the controller and did not write. `backup` is a table
   * that the controller once held, with no effect on its status.
   */
  origin: 'write' | 'restore' | 'read' | 'backup';
  createdAt: string;
  valueBefore: string | null;
  valueAfter: string | null;
  /** The result of the read that settled the entry. */
  valueReadBack: string | null;
  /** `ok` or the `err` code; null if no reply arrived. */
  reply: string | null;
  /** True after an `unconfirmed` write, when a read-back cannot substitute for a lost reply. */
  isReplyRequired: boolean;
  /**
   * - `pending`: no read has followed the write.
   * - `verified`: the controller holds `valueAfter`.
   * - `unchanged`: the write had no effect.
   * - `corrupted`: the controller holds neither value.
   * - `unconfirmed`: the controller's flash memory may differ from what it reports.
   */
  outcome: 'pending' | 'verified' | 'unchanged' | 'corrupted' | 'unconfirmed';
  /** True for a `read` that replaced a known value, until the rider has acknowledged it. */
  isUnseen: boolean;
  /** The written version. Its name and number are copies, so that they outlive the map. */
  versionId: string | null;
  mapName: string | null;
  versionNumber: number | null;
}

/** The controller sends these before it changes anything. */
const REFUSAL_CODES: (string | null)[] = [
  'badRequest',
  'unknownCommand',
  'engineRunning',
  'outOfRange',
  'gridSizeMismatch',
  'hashMismatch',
] satisfies ControllerErrorCode[];

/** The outcome of a pending entry, given the first value that was read after it. */
export function determineOutcome(
  entry: Pick<WriteLogEntry, 'valueBefore' | 'valueAfter' | 'reply' | 'isReplyRequired'>,
  valueReadBack: string | null,
): Exclude<WriteLogEntry['outcome'], 'pending'> {
  const { valueBefore, valueAfter, reply, isReplyRequired } = entry;
  if (valueAfter === null) return 'unconfirmed';
  if (valueReadBack !== valueAfter && valueReadBack !== valueBefore) return 'corrupted';
  if (reply !== null && reply !== 'ok' && !REFUSAL_CODES.includes(reply)) return 'unconfirmed';
  const isAccepted = reply === 'ok' || (reply === null && !isReplyRequired);
  if (isAccepted && valueReadBack === valueAfter) return 'verified';
  return valueReadBack === valueBefore ? 'unchanged' : 'unconfirmed';
}
