import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { WriteLogEntry, WriteTarget } from '../../domain/writeLog/writeLogEntry';
import type { QueryRunner } from '../database';
import { writeLog } from '../schema';

type Settlement = Partial<Pick<WriteLogEntry, 'reply' | 'valueReadBack' | 'outcome'>>;

export function createWriteLogRepository({ read, write }: QueryRunner) {
  async function findLatest(
    { serial, subject }: WriteTarget,
    ...conditions: SQL[]
  ): Promise<WriteLogEntry | null> {
    const isTarget = and(eq(writeLog.serial, serial), eq(writeLog.subject, subject));
    const entry = await read((orm) =>
      orm
        .select()
        .from(writeLog)
        .where(and(isTarget, ne(writeLog.origin, 'backup'), ...conditions))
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
      (await findLatest(
        target,
        eq(writeLog.outcome, 'verified'),
        eq(writeLog.valueReadBack, value),
      )) !== null,

    /** The latest entry that has, or may have, changed the controller. */
    findLatestChange: (target: WriteTarget) =>
      findLatest(target, ne(writeLog.outcome, 'unchanged')),

    /** The latest verified value that is neither null nor `excludedValue`. */
    findVerifiedValue: async (target: WriteTarget, excludedValue: string | null) => {
      const isOtherValue = ne(writeLog.valueAfter, excludedValue ?? '');
      const entry = await findLatest(target, eq(writeLog.outcome, 'verified'), isOtherValue);
      return entry?.valueAfter ?? null;
    },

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
