import range from 'lodash/range';
import {
  createBackup,
  createTable,
  dumpTables,
  editDatabaseFile,
  restoreFile,
  startConnectedPhone,
  startPhone,
  writeNewMap,
} from '../../../../test/support/backups';
import { insertSession } from '../../../../test/support/recording';
import { buildSamples } from '../../../../test/support/samples';
import { getScratchDatabaseCount } from '../../../../test/support/scratchDatabases';
import { hashTrimTable, serializeTrimTable } from '../../../domain/fuelMap/trimTable';

const FOREIGN = 'This is not a Mainjet backup';
const TRUNCATED = 'This backup is incomplete';
const DAMAGED = 'This backup is damaged';
const NO_SPACE = 'Not enough storage space';

let backup: Uint8Array;
/** Has no checksum. */
let databaseCopy: Uint8Array;

beforeAll(async () => {
  const oldPhone = await startConnectedPhone({ dayCount: -1, firstTrim: -5 });
  await writeNewMap(oldPhone, 'Street', 7);
  await insertSession(oldPhone, buildSamples(30_000));
  backup = await createBackup(oldPhone);
  databaseCopy = oldPhone.storage.exportFile();
});

afterEach(() => expect(getScratchDatabaseCount()).toBe(0));

async function expectRefusal(phone, bytes, title) {
  const tables = dumpTables(phone);
  await expect(restoreFile(phone, bytes)).rejects.toMatchObject({ userMessage: { title } });
  expect(dumpTables(phone)).toEqual(tables);
  expect(phone.services.backup.store.getState().status).toBe('idle');
}

test.each([
  ['a CSV file', FOREIGN, () => Buffer.from('t_ms,rpm\n0,1200\n')],
  [
    'another app’s database',
    FOREIGN,
    () => editDatabaseFile(undefined, 'CREATE TABLE sessions (id); PRAGMA user_version = 57'),
  ],
  ['an empty file', TRUNCATED, () => new Uint8Array()],
  ['part of a header', TRUNCATED, () => backup.subarray(0, 40)],
  ['a backup without its last byte', TRUNCATED, () => backup.subarray(0, -1)],
  ['a damaged header', DAMAGED, () => backup.slice().fill(0, 21, 24)],
  ['a zeroed page', DAMAGED, () => backup.slice().fill(0, -8192, -4096)],
  [
    'a newer backup',
    'This backup is from a newer Mainjet',
    () => editDatabaseFile(backup, 'DROP TABLE samples; PRAGMA user_version = 99'),
  ],
])('%s is refused: %s', async (_name, title, createBytes) => {
  await expectRefusal(await startPhone(), await createBytes(), title);
});

test.each([
  'UPDATE samples SET afr = afr + 0.01 WHERE t = 500',
  'UPDATE samples SET over_range_afr = 0 WHERE t = 500',
  'DELETE FROM samples WHERE t = 0',
  "UPDATE fuel_maps SET name = 'Strees' WHERE name = 'Street'",
  'UPDATE tps_calibrations SET open_raw = open_raw + 1',
  "UPDATE mainjet_backup SET created_at = '2020-01-01T00:00:00.000Z'",
  'DELETE FROM mainjet_backup',
])('the checksum detects %s', async (sql) => {
  await expectRefusal(await startPhone(), await editDatabaseFile(backup, sql), DAMAGED);
});

test.each([
  `INSERT INTO trim_tables VALUES ('${hashTrimTable(createTable(500))}', '${serializeTrimTable(createTable(500))}')`,
  "INSERT INTO row_targets VALUES ('serial', 100, 19, 1)",
  'UPDATE devices SET hot_limit_c = 900',
  "UPDATE write_log SET outcome = 'fine'",
  "UPDATE sessions SET started_at = 'now'",
  "UPDATE samples SET t = 'text' WHERE t = 500",
  "UPDATE fuel_maps SET name = x'00'",
  'DELETE FROM map_versions',
  'DROP TABLE session_markers',
  'ALTER TABLE samples DROP COLUMN afr',
  'CREATE TRIGGER extra AFTER UPDATE ON sessions BEGIN DELETE FROM samples; END',
  'PRAGMA user_version = 1',
])('a database without a checksum is refused after edit %#', async (sql) => {
  await expectRefusal(await startPhone(), await editDatabaseFile(databaseCopy, sql), DAMAGED);
});

test('a changed byte is either refused or has no effect on what is restored', async () => {
  const dumpRounded = (phone) =>
    JSON.stringify(dumpTables(phone), (_key, value) => value?.toFixed?.(4) ?? value);
  const referencePhone = await startPhone();
  const emptyDump = dumpRounded(referencePhone);
  await restoreFile(referencePhone, backup);
  const expectedDumps = { [DAMAGED]: emptyDump, restored: dumpRounded(referencePhone) };

  for (const offset of range(110, backup.length - 100, 4093)) {
    const [phone, bytes] = [await startPhone(), backup.slice()];
    bytes[backup.length - offset] ^= 0x10;
    const outcome = await restoreFile(phone, bytes).then(
      () => 'restored',
      (error) => error.userMessage.title,
    );
    expect([offset, outcome, dumpRounded(phone) === expectedDumps[outcome]]).toEqual([
      offset,
      outcome,
      true,
    ]);
  }
});

test('declining changes nothing', async () => {
  const phone = await startPhone();
  const tables = dumpTables(phone);

  expect(await restoreFile(phone, backup, async () => false)).toBeNull();

  expect(dumpTables(phone)).toEqual(tables);
});

test('storage that fills during a restore changes nothing, and a retry succeeds', async () => {
  const phone = await startConnectedPhone();
  const [[pageCount]] = phone.storage.query('PRAGMA page_count');

  phone.storage.query(`PRAGMA max_page_count = ${pageCount + 5}`);
  await expectRefusal(phone, backup, NO_SPACE);
  phone.storage.query('PRAGMA max_page_count = 100000');
  for (const pattern of [/^ATTACH/, /"map_versions".*on conflict/s, /^COMMIT/]) {
    phone.storage.failStatements((sql) => pattern.test(sql));
    await expectRefusal(phone, backup, NO_SPACE);
  }

  phone.storage.failStatements(null);
  expect(await restoreFile(phone, backup)).toMatchObject({ sessionCount: 1, mapCount: 2 });
});

test('a kill after the last row was copied changes nothing', async () => {
  const phone = await startPhone();
  const tables = dumpTables(phone);
  const unsubscribe = phone.services.backup.store.subscribe(({ restoredPct }) => {
    if (restoredPct < 100) return;
    unsubscribe();
    // As when the process ends: no further statement runs, and uncommitted ones are lost.
    phone.storage.failStatements(() => true);
    phone.storage.query('ROLLBACK');
  });

  await expect(restoreFile(phone, backup)).rejects.toThrow();

  expect(dumpTables(phone)).toEqual(tables);
});

test.each([
  [NO_SPACE, ({ failStatements }) => failStatements((sql) => sql.startsWith('VACUUM'))],
  [NO_SPACE, ({ failStatements }) => failStatements((sql) => sql.startsWith('CREATE'))],
  ['No backup was made', ({ query }) => query("UPDATE write_log SET origin = 'reaf'")],
])('a failed backup is neither shared nor recorded: %s', async (title, injectFault) => {
  const phone = await startConnectedPhone();
  injectFault(phone.storage);

  await expect(createBackup(phone)).rejects.toMatchObject({ userMessage: { title } });

  expect(phone.phone.state).toMatchObject({ sharedDatabases: [], keepAwakeCount: 0 });
  expect(phone.services.preferences.store.getState().lastBackupAt).toBeNull();
});
