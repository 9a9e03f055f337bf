import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { CONTROLLER_DEVICE_ID } from '../../../../dev/simulator/options';
import {
  createBackup,
  createTable,
  dumpTables,
  editDatabaseFile,
  readFixture,
  restoreFile,
  startConnectedPhone,
  startPhone,
  transferBackup,
  writeNewMap,
} from '../../../../test/support/backups';
import { getControllerRecord } from '../../../../test/support/mapWrites';
import { startApp } from '../../../../test/support/testApp';
import {
  SECOND_DEVICE_ID,
  SECOND_SERIAL,
  startTwoControllerApp,
} from '../../../../test/support/twoControllerApp';

const COPIED_TABLE_NAMES = [
  'devices',
  'map_drafts',
  'map_versions',
  'row_targets',
  'samples',
  'session_markers',
  'spoof_settings',
  'tps_calibrations',
  'trim_tables',
];

async function readContents(app) {
  const { sessionLibrary, mapLibrary, controllerRegistry, controllerChecks } = app.services;
  const serials = [...(await controllerRegistry.getDeviceNames()).keys()];
  return {
    ...pick(dumpTables(app), COPIED_TABLE_NAMES),
    sessions: await sessionLibrary.list(0, 100),
    // Release 1.0 allowed two maps of one name.
    maps: (await mapLibrary.list()).map((map) => ({
      ...map,
      name: map.name.replace(' (restored)', ''),
    })),
    log: app.storage
      .query('SELECT * FROM write_log ORDER BY serial, sequence')
      .map((row) => row.slice(1)),
    checks: await Promise.all(serials.map(controllerChecks.list)),
  };
}

test.each([
  ['version1.db', 'version1.db'],
  ['version2.db', 'version2.db'],
  ['version3.db', 'version3.db'],
  ['backup-1.1.0.db', 'version3.db'],
])('restoring %s gives what opening %s does, and only once', async (backupName, databaseName) => {
  const upgraded = await startApp(
    { isReachable: false },
    { databaseFile: readFixture(databaseName) },
  );
  const expectedContents = await readContents(upgraded);
  const [phone, nextPhone] = [await startPhone(), await startPhone()];

  await restoreFile(phone, readFixture(backupName));
  await transferBackup(upgraded, nextPhone);

  expect(expectedContents.samples).not.toHaveLength(0);
  for (const app of [phone, nextPhone, upgraded]) {
    expect(await readContents(app)).toEqual(expectedContents);
    expect(await restoreFile(app, readFixture(backupName))).toMatchObject({ hasChanges: false });
  }
});

test.each(['connected earlier', 'connects later', 'restores a backup that has the serial'])(
  'a controller that 1.0 forgot regains its ride on a phone that %s',
  async (scenario) => {
    const startSecondControllerApp = () => startTwoControllerApp({ trimTable: createTable(-4) });
    const phone = await startSecondControllerApp();
    if (scenario === 'connected earlier') await phone.connectDevice(SECOND_DEVICE_ID);
    await restoreFile(phone, readFixture('version2.db'));
    if (scenario === 'connects later') await phone.connectDevice(SECOND_DEVICE_ID);
    if (scenario.startsWith('restores')) {
      const otherPhone = await startSecondControllerApp();
      await otherPhone.connectDevice(SECOND_DEVICE_ID);
      await transferBackup(otherPhone, phone);
    }

    expect(await restoreFile(phone, readFixture('version2.db'))).toMatchObject({
      hasChanges: false,
    });
    expect(JSON.stringify(dumpTables(phone).devices)).not.toContain('unknown:');
    expect(await phone.services.sessionLibrary.list(2, 1)).toMatchObject([
      { name: 'Second bike', serial: SECOND_SERIAL },
    ]);
  },
);

test('backups with and without a forgotten controller’s serial keep an unverified write and one Original', async () => {
  const databaseFile = await editDatabaseFile(
    readFixture('version1.db'),
    `PRAGMA foreign_keys = ON; DELETE FROM devices; DELETE FROM sessions;
     UPDATE preferences SET linked_device_id = NULL`,
  );
  const oldPhone = await startTwoControllerApp({ trimTable: createTable(7) }, { databaseFile });
  const backupWithoutSerial = await createBackup(oldPhone);
  await oldPhone.connectDevice(CONTROLLER_DEVICE_ID);
  const phone = await startConnectedPhone({ dayCount: 1, firstTrim: 7 });
  phone.simulator.setOptions({ shouldCorruptWrites: true });
  await writeNewMap(phone, 'Track', 12);
  const expectedRecord = await getControllerRecord(phone);

  for (const backup of [backupWithoutSerial, await createBackup(oldPhone), backupWithoutSerial]) {
    await restoreFile(phone, backup);
    expect(await getControllerRecord(phone)).toEqual(expectedRecord);
  }

  const maps = await phone.services.mapLibrary.list();
  expect(maps.filter(({ isOriginal }) => isOriginal)).toMatchObject([
    { name: 'ECU map 7 Jan, 14:32' },
  ]);
});

test('a restore copies a row of every table that does not belong to one phone', async () => {
  const phone = await startPhone();

  await restoreFile(phone, readFixture('version3.db'));

  const emptyTables = pickBy(dumpTables(phone), (rows) => rows.length === 0);
  expect(emptyTables).toEqual({ controller_maps: [], firmware_jobs: [], session_caches: [] });
  expect(phone.storage.query("SELECT * FROM log_entries WHERE line LIKE '%readMap%'")).toEqual([]);
});
