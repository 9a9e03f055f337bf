import mean from 'lodash/mean';
import {
  insertSession,
  recordSession,
  startAppBetweenFrames,
  startRecording,
} from '../../../../test/support/recording';
import { buildSamples } from '../../../../test/support/samples';
import { startApp } from '../../../../test/support/testApp';

const CSV_HEADER = 't_ms,rpm,tps_pct,afr,clt_c,iat_c';

/** 5 minutes at 15 Hz, which fills more than two pages. It has every AFR with two decimals. */
const LOG_ROWS = Array.from({ length: 4500 }, (_, index) => [
  Math.round((index * 1000) / 15),
  1200 + ((index * 37) % 7000),
  (index % 1001) / 10,
  index < 430 ? null : (700 + (index % 1801)) / 100,
  index % 500 === 0 ? null : (index % 1200) / 10,
  ((index % 400) - 100) / 10,
]);
const LOG_TEXT = [CSV_HEADER, ...LOG_ROWS, ''].join('\n');

async function recordLog() {
  const app = await startAppBetweenFrames();
  await app.services.preferences.update({
    sampleRateHz: 20,
    tempUnit: 'fahrenheit',
    afrMode: 'lambda',
  });
  app.simulator.replayCsv(LOG_TEXT);
  const { session } = await recordSession(app, () => app.simulator.sendBurst(LOG_ROWS.length));
  app.services.connection.disconnect();
  return { app, sessionId: session.id, library: app.services.sessionLibrary };
}

test('exports a replayed log byte for byte, whatever the display units', async () => {
  const { app, sessionId, library } = await recordLog();
  await app.services.repositories.sessions.update(sessionId, { name: '../a/b 🏍️' });
  const onProgress = jest.fn();

  await library.exportCsv(sessionId, onProgress);

  expect(app.phone.state.sharedFiles).toEqual([{ fileName: 'a-b.csv', text: LOG_TEXT }]);
  expect(onProgress.mock.calls.flat()).toEqual([44, 88, 100]);
});

test('stores statistics of every sample when the ride ends', async () => {
  const { app, sessionId, library } = await recordLog();
  await app.time.advance(0);
  app.storage.failStatements((sql) => sql.includes('"samples"'));

  const { channels } = await library.getSummary(sessionId);

  (['rpm', 'tpsPct', 'afr', 'coolantC', 'intakeC'] as const).forEach((channelKey, index) => {
    const values = LOG_ROWS.map((row) => row[index + 1]).filter((value) => value !== null);
    expect(channels[channelKey]).toMatchObject({
      min: Math.min(...values),
      max: Math.max(...values),
      mean: expect.closeTo(mean(values), 9),
    });
  });
});

test('a deletion removes the samples and the summary, and fails a running export', async () => {
  const { app, sessionId, library } = await recordLog();
  await library.getSummary(sessionId);

  const pendingExport = library.exportCsv(sessionId, () => void library.delete(sessionId));

  await expect(pendingExport).rejects.toThrow('does not exist');
  expect(app.phone.state.sharedFiles).toEqual([]);
  await app.time.advance(0);
  expect(app.storage.query('select 1 from samples union select 1 from session_caches')).toEqual([]);
});

test('refuses to delete the active session', async () => {
  const app = await startAppBetweenFrames();
  const sessionId = await startRecording(app);
  await expect(app.services.sessionLibrary.delete(sessionId)).rejects.toThrow('is active');
  expect(app.storage.query('select id from sessions')).toEqual([[sessionId]]);
});

test('finds the nearest stored sample, and none inside a gap', async () => {
  const app = await startAppBetweenFrames();
  app.simulator.replayCsv(`${CSV_HEADER}\n0,1000,,,,\n100,2000,,,,\n9000,3000,,,,`);
  const { session } = await recordSession(app, () => app.simulator.sendBurst(3));

  const samples = await Promise.all(
    [0, 49, 51, 4000, 8900].map((timeMs) =>
      app.services.sessionCharts.findSampleAt(session.id, timeMs),
    ),
  );

  expect(samples.map((sample) => sample?.rpm)).toEqual([1000, 1000, 2000, undefined, 3000]);
});

test('a ride without samples has an empty summary and exports the header', async () => {
  const app = await startAppBetweenFrames();
  const sessionId = await insertSession(app, []);
  const { sessionLibrary } = app.services;

  await sessionLibrary.exportCsv(sessionId, jest.fn());

  expect(app.phone.state.sharedFiles[0].text).toBe(`${CSV_HEADER}\n`);
  expect(await sessionLibrary.getSummary(sessionId)).toEqual({
    firstSampleMs: 0,
    durationMs: 0,
    channels: {},
  });
});

test('the operating point of a sample precedes it by the sensor delay', async () => {
  const app = await startApp();
  const samples = buildSamples(2000, (t) => ({ rpm: 3000, tpsPct: t < 1000 ? 80 : 0 }));
  const sessionId = await insertSession(app, samples);
  const findTpsPct = async (t) =>
    (await app.services.sessionCharts.findOperatingPoint(sessionId, samples[t / 50])).tpsPct;

  expect(await Promise.all([0, 1200, 1250].map(findTpsPct))).toEqual([80, 80, 0]);
});

test('exports MSL with seconds, targets, the applied trim and markers', async () => {
  const app = await startApp();
  const { repositories, sessionLibrary } = app.services;
  const changesByTime = { 50: { tpsPct: 100, afr: null, overRangeAfr: 30 }, 100: { tpsPct: null } };
  const sessionId = await insertSession(
    app,
    buildSamples(150, (t) => changesByTime[t]),
    {
      name: 'Hill "road"',
      trimTable: {
        rpmBreakpoints: [3000, 5000],
        tpsBreakpoints: [0, 100],
        cells: [
          [0, 2],
          [10, 15],
        ],
      },
    },
  );
  await repositories.rowTargets.save('serial', [{ tpsPct: 100, afr: 12.6, isEnabled: true }]);
  for (const t of [50, 4000]) await repositories.sessionMarkers.insert(sessionId, t);

  await sessionLibrary.exportMsl(sessionId, jest.fn());

  const [{ fileName, text }] = app.phone.state.sharedFiles;
  expect(fileName).toMatch(/^Hill.*\.msl$/);
  expect(text.replaceAll('\t', '|').split('\n')).toEqual([
    '"Mainjet: Hill road"',
    '"Capture Date: 7 Jan 2027, 14:32"',
    'Time|RPM|TPS|AFR|AFR Target|Map Trim|CLT|IAT|Battery V',
    's|rpm|%|AFR|AFR|%|°C|°C|V',
    '0|4000|20|13.5|13.7|3.3|85|30|13.8',
    '0.05|4000|100|30|12.6|12.5|85|30|13.8',
    'MARK 001 - Manual - 0:00.05',
    '0.1|4000||13.5|||85|30|13.8',
    'MARK 002 - Manual - 0:04.00',
    '',
  ]);
});
