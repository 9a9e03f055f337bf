import { createTestStorage, type TestStorage } from '../../../test/support/testStorage';
import { createRepositories } from '../createRepositories';
import { openDatabase, StorageError } from '../database';

const MARKER = 'private-marker';

/** Its two extra tables stand for a later migration. Half of the rows are already deleted. */
async function openFilledDatabase() {
  const storage = await createTestStorage();
  const database = await openDatabase(await storage.openConnection());
  storage.query(`
    CREATE TABLE bikes (name TEXT PRIMARY KEY);
    CREATE TABLE "bike notes" (bike TEXT REFERENCES bikes ON DELETE RESTRICT, padding BLOB);
    INSERT INTO bikes VALUES ('${MARKER}');
    WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series LIMIT 400)
      INSERT INTO "bike notes" SELECT '${MARKER}', zeroblob(500) FROM series;
    PRAGMA wal_checkpoint;
    DELETE FROM "bike notes" WHERE rowid > 200;
    INSERT INTO devices VALUES ('id', '${MARKER}', '0.42.0', '${MARKER}', '2027-01-07', 1);
  `);
  return { storage, database };
}

/** sql.js hides its file system. SQLite attaches a file that is no database only if it has 0 bytes. */
function isWalFileEmpty(storage: TestStorage) {
  const walPath = `${storage.query('PRAGMA database_list')[0]?.[2]}-wal`;
  try {
    storage.query(`ATTACH '${walPath}' AS wal; DETACH wal`);
    return true;
  } catch (error) {
    expect(String(error)).toContain('file is not a database');
    return false;
  }
}

const hasMarkerInFile = (storage: TestStorage) =>
  Buffer.from(storage.exportFile()).includes(MARKER);

test('leaves no byte of any table in the database file or the WAL', async () => {
  expect(hasMarkerInFile((await openFilledDatabase()).storage)).toBe(true);
  const { storage, database } = await openFilledDatabase();
  expect(isWalFileEmpty(storage)).toBe(false);

  await database.eraseAndClose();

  expect(isWalFileEmpty(storage)).toBe(true);
  expect(hasMarkerInFile(storage)).toBe(false);
});

test.each(['BEGIN', 'VACUUM'])('erases when the WAL has no room for %s', async (keyword) => {
  const { storage, database } = await openFilledDatabase();
  storage.failStatements(
    (sql) => sql.startsWith(keyword) && storage.query('PRAGMA journal_mode')[0]?.[0] === 'wal',
  );

  await database.eraseAndClose();

  expect(hasMarkerInFile(storage)).toBe(false);
});

test('refuses a write that was queued during the erasure', async () => {
  const { storage, database } = await openFilledDatabase();

  const erasure = database.eraseAndClose();
  const write = createRepositories(database).preferences.update({ linkedDeviceId: MARKER });

  await expect(write).rejects.toBeInstanceOf(StorageError);
  await erasure;
  expect(hasMarkerInFile(storage)).toBe(false);
});

test('a failed erasure is reported, deletes nothing and leaves the database usable', async () => {
  const { storage, database } = await openFilledDatabase();
  storage.query(
    `CREATE TRIGGER failure BEFORE DELETE ON bikes BEGIN SELECT RAISE(ABORT, 'injected'); END`,
  );

  await expect(database.eraseAndClose()).rejects.toBeInstanceOf(StorageError);

  expect(await createRepositories(database).devices.find('id')).toMatchObject({ name: MARKER });
  expect(storage.query('SELECT * FROM pragma_foreign_keys, pragma_journal_mode')).toEqual([
    [1, 'wal'],
  ]);
});
