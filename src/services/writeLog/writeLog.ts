import type { Transaction } from '../../db/createRepositories';
import {
  determineOutcome,
  type WriteLogEntry,
  type WriteTarget,
} from '../../domain/writeLog/writeLogEntry';
import { getIsoDateTime } from '../../platform/clock';
import { CommandRejectedError } from '../ecu/link/commandErrors';
import type { ServiceContext } from '../serviceContext';

type NewEntry = WriteTarget &
  Pick<WriteLogEntry, 'origin' | 'valueBefore' | 'valueAfter'> &
  Partial<WriteLogEntry>;

interface WriteStatus {
  /** The latest entry that has, or may have, changed the controller. */
  latestChange: WriteLogEntry | null;
  isUnverified: boolean;
  /** What Restore writes. */
  previousValue: string | null;
}

/** Records every change of a controller's map, calibration and spoof settings. */
export interface WriteLog {
  /**
   * Settles a pending write with `value`, or appends `value` if the log expects another. Returns
   * that entry, or null if the log is unchanged. The read must have followed the latest write.
   */
  recordReading: (
    transaction: Transaction,
    target: WriteTarget,
    value: string | null,
  ) => Promise<WriteLogEntry | null>;
  /** Appends a pending entry. Nothing may be sent until `transaction` has committed. */
  beginWrite: (transaction: Transaction, write: NewEntry) => Promise<WriteLogEntry>;
  /** `sendError` is null if the reply was `ok`. Returns `entry` with its reply. */
  recordReply: (entry: WriteLogEntry, sendError: unknown) => WriteLogEntry;
  getStatus: (target: WriteTarget) => Promise<WriteStatus>;
}

function getReply(sendError: unknown) {
  if (sendError === null) return 'ok';
  return sendError instanceof CommandRejectedError ? sendError.code : null;
}

export function createWriteLog(context: ServiceContext): WriteLog {
  const { repositories, clock, createUuid, backgroundErrors } = context;
  /** By entry id, until the entry is settled, so that a failed commit does not lose an `err`. */
  const unsettledReplies = new Map<string, string | null>();

  async function appendEntry({ writeLog }: Transaction, fields: NewEntry) {
    const entry: WriteLogEntry = {
      id: createUuid(),
      createdAt: getIsoDateTime(clock),
      valueReadBack: null,
      reply: null,
      isReplyRequired: false,
      outcome: 'pending',
      isUnseen: false,
      versionId: null,
      mapName: null,
      versionNumber: null,
      ...fields,
    };
    await writeLog.append(entry);
    return entry;
  }

  async function settleEntry(transaction: Transaction, entry: WriteLogEntry, value: string | null) {
    const reply = unsettledReplies.get(entry.id) ?? entry.reply;
    const outcome = determineOutcome({ ...entry, reply }, value);
    const settlement = { reply, outcome, valueReadBack: value };
    await transaction.writeLog.updatePending(entry.id, settlement);
    transaction.onCommit(() => unsettledReplies.delete(entry.id));
    return { ...entry, ...settlement };
  }

  /** After an unverified write, a value that nobody chose may be what a failed flash write left. */
  async function isTrustedValue(
    { writeLog }: Transaction,
    target: WriteTarget,
    value: string | null,
  ) {
    const latestChange = await writeLog.findLatestChange(target);
    if (!latestChange || latestChange.outcome === 'verified') return true;
    return (
      value !== null &&
      (value === latestChange.valueAfter || writeLog.hasVerifiedValue(target, value))
    );
  }

  const recordReading: WriteLog['recordReading'] = async (transaction, target, value) => {
    const latestEntry = await transaction.writeLog.findLatest(target);
    if (latestEntry?.outcome === 'pending') return settleEntry(transaction, latestEntry, value);
    const valueBefore = latestEntry?.valueReadBack ?? null;
    // A verified entry has the value twice, so one damaged copy reports no change.
    const isVerifiedValue = latestEntry?.outcome === 'verified' && value === latestEntry.valueAfter;
    if (value === valueBefore || isVerifiedValue) return null;
    return appendEntry(transaction, {
      serial: target.serial,
      subject: target.subject,
      origin: 'read',
      valueBefore,
      valueAfter: value,
      valueReadBack: value,
      outcome: (await isTrustedValue(transaction, target, value)) ? 'verified' : 'unconfirmed',
      isUnseen: valueBefore !== null,
    });
  };

  return {
    recordReading,

    async beginWrite(transaction, write) {
      let latestChange = await transaction.writeLog.findLatestChange(write);
      // The commit of the read that preceded this write may have failed.
      if (
        latestChange?.outcome === 'pending' ||
        latestChange?.valueReadBack !== write.valueBefore
      ) {
        await recordReading(transaction, write, write.valueBefore);
        latestChange = await transaction.writeLog.findLatestChange(write);
      }
      const isReplyRequired = latestChange?.outcome === 'unconfirmed';
      return appendEntry(transaction, { ...write, isReplyRequired });
    },

    recordReply(entry, sendError) {
      const reply = getReply(sendError);
      unsettledReplies.set(entry.id, reply);
      // An `err` has to survive a kill before the read-back. A lost `ok` causes no false success.
      if (sendError instanceof CommandRejectedError) {
        repositories.writeLog.updatePending(entry.id, { reply }).catch(backgroundErrors.emit);
      }
      return { ...entry, reply };
    },

    async getStatus(target) {
      const { findLatestChange, findVerifiedValue } = repositories.writeLog;
      const latestChange = await findLatestChange(target);
      if (!latestChange) return { latestChange, isUnverified: false, previousValue: null };
      // A read may settle `latestChange` before the next query, but earlier entries never change.
      const { outcome, origin, valueAfter, sequence } = latestChange;
      const isUnverified = outcome !== 'verified';
      // After a failed restore, Restore must not write the value that was being removed.
      const previousValue =
        isUnverified && origin === 'restore'
          ? valueAfter
          : await findVerifiedValue(target, isUnverified ? null : valueAfter, sequence);
      return { latestChange, isUnverified, previousValue };
    },
  };
}
