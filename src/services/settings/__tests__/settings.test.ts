import { startFirmwareApp } from '../../../../test/support/firmwareApp';
import { startConnectedApp } from '../../../../test/support/testApp';
import type { TestStorage } from '../../../../test/support/testStorage';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';

const listFilledTables = ({ query }: TestStorage) =>
  query(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .flat()
    .filter((name) => query(`SELECT 1 FROM ${name} LIMIT 1`).length > 0);

/** A connected app with a changed setting, a saved map, a cached export and a running recording. */
async function startUsedApp() {
  const app = await startConnectedApp();
  const { preferences, mapLibrary, files, recorder } = app.services;
  await preferences.update({ tempUnit: 'fahrenheit' });
  await app.time.waitFor(mapLibrary.readFromController());
  await files.shareTextFile('ride.csv', 'text/csv', (appendText) => appendText('t_ms'));
  await app.time.waitFor(recorder.start());
  await app.time.advance(2500);
  return app;
}

test('Forget device ends the recording, keeps rides, maps and settings, and stays offline', async () => {
  const app = await startUsedApp();

  await app.time.waitFor(app.services.settings.forgetDevice());

  expect(app.simulator.isConnected()).toBe(false);
  expect(app.storage.query('SELECT state FROM sessions')).toEqual([['complete']]);
  expect(listFilledTables(app.storage)).toEqual(
    expect.arrayContaining(['fuel_maps', 'samples', 'tps_calibrations']),
  );

  await app.restart();
  await app.time.advance(5000);
  expect(app.simulator.isConnected()).toBe(false);
  expect(app.services.preferences.store.getState()).toEqual({
    ...DEFAULT_PREFERENCES,
    tempUnit: 'fahrenheit',
  });
});

test.each([
  ['free', null],
  ['full', (sql: string) => /^(insert|update)/i.test(sql)],
])(
  'Delete all data ends the recording and leaves nothing, with storage %s',
  async (_storageState, shouldFail) => {
    const app = await startUsedApp();
    app.storage.failStatements(shouldFail);
    await app.time.advance(1500);

    await app.time.waitFor(app.services.settings.deleteAllData());

    app.storage.failStatements(null);
    await app.time.advance(3000);
    await app.restart();
    await app.time.advance(5000);
    expect(listFilledTables(app.storage)).toEqual([]);
    expect(app.phone.state).toMatchObject({ sharedFiles: [], isBackgroundTaskRunning: false });
    expect(app.services.preferences.store.getState()).toEqual(DEFAULT_PREFERENCES);
    expect(app.simulator.isConnected()).toBe(false);
  },
);

test.each(['forgetDevice', 'deleteAllData'] as const)(
  '%s waits for an update to end',
  async (actionName) => {
    const app = await startFirmwareApp();
    const update = app.updater.startUpdate(app.confirmWarning);
    await app.time.advance(1000);

    await app.time.waitFor(app.services.settings[actionName]());

    expect((await update)?.state).toBe('done');
    await app.time.advance(5000);
    expect(app.simulator.isConnected()).toBe(false);
    await app.restart();
    expect(app.storage.query('SELECT 1 FROM preferences WHERE linked_device_id NOT NULL')).toEqual(
      [],
    );
  },
);
