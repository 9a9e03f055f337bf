import { readFileSync } from 'node:fs';
import { startApp } from '../../../test/support/testApp';

// The fixture was written by the app at format version 1. It never changes, and every later
// release has to pass these tests.
const databaseFile = readFileSync(`${__dirname}/../../../test/fixtures/version1.db`);

const DEVICE_ID = 'D4:3A:2C:20:41:01';
const SERIAL = 'MJ1-002041';
const COMPLETE_SESSION_ID = '513bc080-0871-4098-baaf-254a6d055537';
const AXES = { rpmBreakpoints: [2000, 4000, 6000], tpsBreakpoints: [0, 2.5] };
const READ_TABLE = {
  ...AXES,
  cells: [
    [0, -3, 12],
    [50, -50, 1],
  ],
};
const WRITTEN_TABLE = {
  ...AXES,
  cells: [
    [7, -3, 12],
    [50, -50, 1],
  ],
};
const TPS_RANGE = { closedRaw: 210, openRaw: 880 };
const SPOOF_SETTINGS = {
  enabled: true,
  throttleCap: 99,
  rpmCorrection: [{ rpm: 3000, offsetPct: -1.5 }],
};

async function openFixture() {
  const app = await startApp(
    { isReachable: false },
    { databaseFile: Uint8Array.from(databaseFile) },
  );
  return { ...app, ...app.services.repositories };
}

test('keeps the preferences and the controller', async () => {
  const { preferences, devices, tpsCalibrations, spoofSettings } = await openFixture();

  expect(await preferences.get()).toMatchObject({
    tempUnit: 'fahrenheit',
    afrMode: 'lambda',
    sampleRateHz: 5,
    appearance: 'light',
    linkedDeviceId: DEVICE_ID,
  });
  expect(await devices.find(SERIAL)).toMatchObject({
    name: 'MJ-2041',
    firmwareVersion: '0.42.0',
    serial: 'MJ1-002041',
    lastConnectedAt: '2027-01-07T14:32:05.410Z',
    tpsCalibrated: true,
  });
  expect(await tpsCalibrations.find(SERIAL)).toMatchObject({
    ...TPS_RANGE,
    capturedAt: '2027-01-07T14:32:05.290Z',
  });
  expect(await spoofSettings.find(SERIAL)).toEqual(SPOOF_SETTINGS);
});

test('keeps the saved maps and the previous map', async () => {
  const { fuelMaps, services } = await openFixture();

  expect(await fuelMaps.list()).toMatchObject([
    {
      ...WRITTEN_TABLE,
      name: 'Akrapovič 🏍',
      source: 'edited',
      lastWrittenAt: '2027-01-07T14:32:05.995Z',
    },
    {
      ...READ_TABLE,
      name: 'ECU map 7 Jan, 14:32',
      source: 'ecu',
      isOriginal: true,
      createdAt: '2027-01-07T14:32:05.500Z',
      ecuHash: '8f0b18e71eaea59b80b7941c6228b051a0765475f1216d3af8110f16c2e2c026',
    },
  ]);
  expect(await services.controllerRegistry.getMapRecord(SERIAL)).toMatchObject({
    lastReadTable: WRITTEN_TABLE,
    previousTable: READ_TABLE,
    hasUnverifiedWrite: false,
  });
});

test('keeps the rides with their snapshots, summaries and samples', async () => {
  const { sessions, services, phone, storage } = await openFixture();

  expect(await sessions.list(0, 10)).toMatchObject([
    { state: 'interrupted', sampleCount: 5 },
    { state: 'complete', sampleCount: 50, name: 'Rider\'s "pass"' },
  ]);
  expect(await sessions.findUnseenStopReason()).toBe('linkLost');
  expect(await sessions.find(COMPLETE_SESSION_ID)).toMatchObject({
    trimTable: WRITTEN_TABLE,
    tpsCalibration: TPS_RANGE,
    spoofSettings: SPOOF_SETTINGS,
  });
  expect(await services.sessionLibrary.getSummary(COMPLETE_SESSION_ID)).toMatchObject({
    durationMs: 9810,
    channels: { rpm: { min: 4200, max: 4200, mean: 4200 } },
  });
  expect(storage.query('SELECT count(*) FROM samples')).toEqual([[55]]);

  await services.sessionLibrary.exportCsv(COMPLETE_SESSION_ID, () => {});
  expect(phone.state.sharedFiles[0].text.trim().split(/\r?\n/).slice(1)).toEqual(
    Array.from({ length: 50 }, (_element, index) => `${10 + 200 * index},4200,50,13.4,88,`),
  );
});
