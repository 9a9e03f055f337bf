import { and, desc, eq, gt, inArray, lt, min, ne, type SQL } from 'drizzle-orm';
import type { WriteLogEntry, WriteTarget } from '../../domain/writeLog/writeLogEntry';
import type { QueryRunner } from '../database';
import { writeLog } from '../schema';

type Settlement = Partial<Pick<WriteLogEntry, 'reply' | 'valueReadBack' | 'outcome'>>;

const IS_VERIFIED = eq(writeLog.outcome, 'verified');

const matchTarget = ({ serial, subject }: WriteTarget) =>
  and(eq(writeLog.serial, serial), eq(writeLog.subject, subject));

const matchUnseen = (target: WriteTarget) => and(matchTarget(target), eq(writeLog.isUnseen, true));

export function createWriteLogRepository({ read, write }: QueryRunner) {
  async function findLatest(target: WriteTarget, ...conditions: (SQL | undefined)[]) {
    const entry = await read((orm) =>
      orm
        .select()
        .from(writeLog)
        .where(and(matchTarget(target), ne(writeLog.origin, 'backup'), ...conditions))
        .orderBy(desc(writeLog.sequence))
        .limit(1)
        .get(),
    );
    return entry ?? null;
  }

  return {
    findLatest: (target: WriteTarget) => findLatest(target),

    find: (entry: WriteLogEntry) => findLatest(entry, eq(writeLog.id, entry.id)),

    hasVerifiedValue: async (target: WriteTarget, value: string) =>
      (await findLatest(target, IS_VERIFIED, eq(writeLog.valueReadBack, value))) !== null,

    /** The latest entry that has, or may have, changed the controller. */
    findLatestChange: (target: WriteTarget) =>
      findLatest(target, ne(writeLog.outcome, 'unchanged')),

    /** The latest verified value before `endSequence` that is neither null nor `excludedValue`. */
    findVerifiedValue: async (
      target: WriteTarget,
      excludedValue: string | null,
      endSequence?: number,
    ) => {
      const isOtherValue = ne(writeLog.valueAfter, excludedValue ?? '');
      const isEarlier = endSequence === undefined ? undefined : lt(writeLog.sequence, endSequence);
      const entry = await findLatest(target, IS_VERIFIED, isOtherValue, isEarlier);
      return entry?.valueAfter ?? null;
    },

    /** The verified value from before the unseen changes that follow the latest verified write. */
    findValueBeforeUnseen: async (target: WriteTarget) => {
      const latestWrite = await findLatest(
        target,
        IS_VERIFIED,
        inArray(writeLog.origin, ['write', 'restore']),
      );
      const firstUnseen = await read((orm) =>
        orm
          .select({ sequence: min(writeLog.sequence) })
          .from(writeLog)
          .where(and(matchUnseen(target), gt(writeLog.sequence, latestWrite?.sequence ?? 0)))
          .get(),
      );
      if (!firstUnseen?.sequence) return null;
      const entry = await findLatest(
        target,
        IS_VERIFIED,
        lt(writeLog.sequence, firstUnseen.sequence),
      );
      return entry?.valueAfter ?? null;
    },

    markSeen: (target: WriteTarget) =>
      write('writeLog', (orm) =>
        orm.update(writeLog).set({ isUnseen: false }).where(matchUnseen(target)),
      ),

    append: (entry: WriteLogEntry) =>
      write('writeLog', (orm) => orm.insert(writeLog).values(entry)),

    /** Has no effect on an entry that is already settled. */
    updatePending: (id: string, settlement: Settlement) =>
      write('writeLog', (orm) =>
        orm
          .update(writeLog)
          .set(settlement)
          .where(and(eq(writeLog.id, id), eq(writeLog.outcome, 'pending'))),
      ),
  };
}
