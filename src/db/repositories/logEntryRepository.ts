import { lte, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database';
import { logEntries } from '../schema';

export const MAX_LOG_ENTRY_COUNT = 5000;

const { sequence, line } = logEntries;

export function createLogEntryRepository({ read, write }: QueryRunner) {
  return {
    /** Oldest first. */
    list: async () =>
      (await read((orm) => orm.select({ line }).from(logEntries).orderBy(sequence))).map(
        (row) => row.line,
      ),

    /** Also deletes all but the newest `MAX_LOG_ENTRY_COUNT` entries. */
    append: (lines: string[]) =>
      write('logEntries', async (orm) => {
        await orm.run(
          sql`insert into ${logEntries} (line) select value from json_each(${JSON.stringify(lines)})`,
        );
        await orm
          .delete(logEntries)
          .where(lte(sequence, sql`last_insert_rowid() - ${MAX_LOG_ENTRY_COUNT}`));
      }),
  };
}
