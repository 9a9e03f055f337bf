import omit from 'lodash/omit';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences/preferences';
import type { QueryRunner } from '../database';
import { preferences } from '../schema';

const ROW_ID = 1;

export function createPreferencesRepository({ read, write }: QueryRunner) {
  return {
    get: async (): Promise<Preferences> => {
      const row = await read((orm) => orm.select().from(preferences).get());
      return row ? omit(row, 'id') : DEFAULT_PREFERENCES;
    },

    update: (changes: Partial<Preferences>) =>
      write('preferences', (orm) =>
        orm
          .insert(preferences)
          .values({ id: ROW_ID, ...DEFAULT_PREFERENCES, ...changes })
          .onConflictDoUpdate({ target: preferences.id, set: changes }),
      ),
  };
}
