import { sql } from 'drizzle-orm';
import type { StoredTarget } from '../../domain/trimSuggestion/rowTargets';
import type { Database } from '../database';
import { rowTargets } from '../schema';

export function createRowTargetRepository({ read, write }: Database) {
  return {
    /** In ascending order of `tpsPct`. */
    list: (): Promise<StoredTarget[]> =>
      read((orm) => orm.select().from(rowTargets).orderBy(rowTargets.tpsPct)),

    /** Keeps the targets at other throttle positions, which belong to the rows of other maps. */
    save: (targets: StoredTarget[]) =>
      write('rowTargets', (orm) =>
        orm
          .insert(rowTargets)
          .values(targets)
          .onConflictDoUpdate({
            target: rowTargets.tpsPct,
            set: { afr: sql`excluded.afr`, isEnabled: sql`excluded.is_enabled` },
          }),
      ),
  };
}
