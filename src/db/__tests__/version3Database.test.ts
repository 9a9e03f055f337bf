import { CONTROLLER_IDENTITY } from '../../../dev/simulator/options';
import {
  createTable,
  listFirstTrims,
  readFixture,
  restoreFile,
} from '../../../test/support/backups';
import { readStoredSession } from '../../../test/support/recording';
import { startApp } from '../../../test/support/testApp';
import { SECOND_SERIAL } from '../../../test/support/twoControllerApp';

// Both fixtures were written by release 1.1.0, from the same data. They never change, and every
// later release has to pass these tests.
const { serial: SERIAL } = CONTROLLER_IDENTITY;

const openDatabaseFixture = () =>
  startApp({ isReachable: false }, { databaseFile: readFixture('version3.db') });

async function restoreBackupFixture() {
  const app = await startApp();
  await restoreFile(app, readFixture('backup-1.1.0.db'));
  return app;
}

describe.each([
  ['the database', openDatabaseFixture],
  ['the backup', restoreBackupFixture],
])('%s', (_name, loadFixture) => {
  test('has every map, version, note and draft', async () => {
    const app = await loadFixture();
    const { mapEditor, mapHistory } = app.services;

    expect(await listFirstTrims(app)).toEqual({
      Original: [-9],
      Enduro: [-4],
      'Original (2)': [-1],
      Street: [2, 5],
      'Akrapovič 🏍': [0],
    });
    const [{ savedMap, cells }] = await mapEditor.listStoredDrafts();
    expect(cells).toEqual(createTable(8).cells);
    expect(await mapHistory.listVersions(savedMap.id, 0, 1)).toMatchObject([
      { mapName: 'Street', note: 'Richer idle', sessionCount: 2 },
    ]);
  });

  test('has the write log, the previous map and the unverified write', async () => {
    const { controllerChecks, controllerRegistry, mapHistory } = (await loadFixture()).services;

    const log = await mapHistory.listLog(SERIAL, 0, 6);
    expect(
      log.map(({ origin, subject, reference }) => [origin, reference?.name ?? subject]),
    ).toEqual([
      ['restore', 'Street, version 2'],
      ['write', 'Rain, version 1'],
      ['write', 'Street, version 2'],
      ['write', 'Street, version 1'],
      ['write', 'spoof'],
      ['write', 'calibration'],
    ]);
    expect((await controllerRegistry.getMapRecord(SERIAL)).previousTable).toEqual(createTable(3));
    expect(await controllerChecks.list(SERIAL)).toEqual([]);
    expect(await controllerChecks.list(SECOND_SERIAL)).toMatchObject([{ kind: 'unverified' }]);
  });

  test('has the settings', async () => {
    const { controllerRegistry, preferences, repositories } = (await loadFixture()).services;

    expect(await repositories.rowTargets.list(SERIAL)).toEqual([
      { tpsPct: 0, afr: 13.7, isEnabled: false },
      { tpsPct: 100, afr: 12.8, isEnabled: true },
    ]);
    expect(await controllerRegistry.findDevice(SERIAL)).toMatchObject({ hotLimitC: 120 });
    expect(await controllerRegistry.findCalibration(SERIAL)).toMatchObject({ closedRaw: 202 });
    expect(await controllerRegistry.findSpoofSettings(SERIAL)).toMatchObject({ throttleCap: 99 });
    expect(preferences.store.getState()).toMatchObject({
      tempUnit: 'fahrenheit',
      afrMode: 'lambda',
      sampleRateHz: 5,
      appearance: 'light',
      isAlertSoundEnabled: false,
    });
  });

  test('has every ride with its samples and marks, ready to tune from', async () => {
    const app = await loadFixture();
    const { sessionLibrary, sessionSuggester } = app.services;

    const sessions = await sessionLibrary.list(0, 10);
    expect(sessions).toMatchObject([
      { state: 'interrupted' },
      { name: 'Hill road', state: 'complete' },
    ]);
    for (const { id, sampleCount } of sessions) {
      expect((await readStoredSession(app, id)).samples).toHaveLength(sampleCount);
      expect(await app.time.waitFor(sessionSuggester.load(id))).toMatchObject({ conflict: null });
    }
    expect(await app.time.waitFor(sessionLibrary.listEvents(sessions[1].id))).toContainEqual(
      expect.objectContaining({ kind: 'marker' }),
    );
  });
});

test('only the database has the link, the last read and the interrupted update', async () => {
  const readLocalState = ({ services }) => [
    services.preferences.store.getState().linkedSerial,
    services.controllerMap.store.getState().lastRead,
    services.firmwareUpdater.store.getState().job,
  ];
  const restoredApp = await restoreBackupFixture();
  await restoredApp.restart();

  expect(readLocalState(restoredApp)).toEqual([null, null, null]);
  expect(readLocalState(await openDatabaseFixture())).toMatchObject([
    SERIAL,
    { table: createTable(5) },
    { error: { kind: 'interrupted' } },
  ]);
});
