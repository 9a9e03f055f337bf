import { createTestStorage } from '../../../test/support/testStorage';
import { migrateDatabase } from '../migrate';

const VERSION_1 = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id REFERENCES parents ON DELETE CASCADE);
  INSERT INTO parents VALUES (1); INSERT INTO children VALUES (1);`;

async function createVersion1Database() {
  const storage = await createTestStorage();
  const connection = await storage.openConnection();
  await migrateDatabase(connection, [VERSION_1]);
  return { ...storage, connection };
}

test('rebuilding a parent table keeps its child rows', async () => {
  const { connection, query } = await createVersion1Database();

  await migrateDatabase(connection, [
    VERSION_1,
    `CREATE TABLE rebuilt (id INTEGER PRIMARY KEY); INSERT INTO rebuilt SELECT * FROM parents;
     DROP TABLE parents; ALTER TABLE rebuilt RENAME TO parents;`,
  ]);

  expect(query('SELECT * FROM children')).toEqual([[1]]);
  expect(query('PRAGMA user_version')).toEqual([[2]]);
  expect(query('PRAGMA foreign_keys')).toEqual([[1]]);
});

test.each([
  ['fails', 'DELETE FROM children; DELETE FROM parents; SELECT * FROM missing'],
  ['orphans a row', 'DELETE FROM parents'],
])('a migration that %s changes nothing', async (_description, script) => {
  const { connection, query } = await createVersion1Database();

  await expect(migrateDatabase(connection, [VERSION_1, script])).rejects.toThrow();

  expect(query('SELECT * FROM parents')).toEqual([[1]]);
  expect(query('PRAGMA user_version')).toEqual([[1]]);
});

test('refuses a database from a newer release', async () => {
  const { connection } = await createVersion1Database();
  await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version 1 exceeds');
});
