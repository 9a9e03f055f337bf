import { eq, sql } from 'drizzle-orm';
import type { StoredTarget } from '../../domain/trimSuggestion/rowTargets';
import type { QueryRunner } from '../database';
import { rowTargets } from '../schema';

const { tpsPct, afr, isEnabled } = rowTargets;

export function createRowTargetRepository({ read, write }: QueryRunner) {
  return {
    /** In ascending order of `tpsPct`. */
    list: (serial: string): Promise<StoredTarget[]> =>
      read((orm) =>
        orm
          .select({ tpsPct, afr, isEnabled })
          .from(rowTargets)
          .where(eq(rowTargets.serial, serial))
          .orderBy(tpsPct),
      ),

    /** Keeps the targets at other throttle positions, which belong to the rows of other maps. */
    save: (serial: string, targets: StoredTarget[]) =>
      write('rowTargets', (orm) =>
        orm
          .insert(rowTargets)
          .values(targets.map((target) => ({ ...target, serial })))
          .onConflictDoUpdate({
            target: [rowTargets.serial, tpsPct],
            set: { afr: sql`excluded.afr`, isEnabled: sql`excluded.is_enabled` },
          }),
      ),
  };
}
