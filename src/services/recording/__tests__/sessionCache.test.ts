import { z } from 'zod';
import {
  insertSession,
  recordSession,
  startAppBetweenFrames,
  startRecording,
} from '../../../../test/support/recording';
import { buildSamples } from '../../../../test/support/samples';
import { startApp } from '../../../../test/support/testApp';
import { PULL_CONDENSER } from '../../../domain/recording/pulls';
import { SUMMARY_CONDENSER } from '../../../domain/recording/sessionSummary';

const WHOLE_SESSION = { startMs: 0, endMs: 249_950 };
const LIST_CACHES_SQL = 'select name, input_key, content from session_caches order by name';

afterEach(() => jest.restoreAllMocks());

async function openUncachedSession() {
  const app = await startApp();
  const sessionId = await insertSession(app, buildSamples(250_000));
  const { repositories, sessionCache, sessionCharts, sessionLibrary } = app.services;
  const session = await repositories.sessions.find(sessionId);
  const readPages = jest.spyOn(repositories.samples, 'readPages');
  const loadCharts = async () => [
    await sessionLibrary.getSummary(sessionId),
    await sessionCharts.loadData(sessionId, WHOLE_SESSION),
  ];
  return { app, session, sessionCache, readPages, loadCharts };
}

test('a recording stores the caches that a rebuild gives, without reading its samples', async () => {
  const app = await startAppBetweenFrames({ engineMode: 'ride' });
  const { recorder, repositories, sessionLibrary } = app.services;
  const readPages = jest.spyOn(repositories.samples, 'readPages');
  const sessionId = await startRecording(app);
  app.simulator.sendBurst(6000);
  await recorder.stop();

  await sessionLibrary.getSummary(sessionId);
  const liveCaches = app.storage.query(LIST_CACHES_SQL);
  expect(readPages).not.toHaveBeenCalled();

  app.storage.query('delete from session_caches');
  await sessionLibrary.getSummary(sessionId);
  expect(app.storage.query(LIST_CACHES_SQL)).toEqual(liveCaches);
});

test('concurrent callers share one pass and its progress', async () => {
  const { session, sessionCache, readPages } = await openUncachedSession();
  const onProgress = jest.fn();

  const [summary, pulls] = await Promise.all([
    sessionCache.load(session, SUMMARY_CONDENSER),
    sessionCache.load(session, PULL_CONDENSER, onProgress),
  ]);

  expect([summary.durationMs, pulls]).toEqual([WHOLE_SESSION.endMs, []]);
  expect(readPages).toHaveBeenCalledTimes(1);
  expect(onProgress.mock.calls.flat()).toEqual([40, 80, 100]);
  expect(sessionCache.progressStore.getState()).toEqual({});
});

test.each([
  "update session_caches set content = '{'",
  'update session_caches set content = \'{"durationMs":"1"}\'',
  "update session_caches set input_key = '[0]'",
  "update session_caches set content = '[[1,2]]' where name = 'summary/1000-2'",
  "delete from session_caches where name = 'summary/1000-2'",
])('rebuilds once after: %s', async (sql) => {
  const { app, readPages, loadCharts } = await openUncachedSession();
  const expectedCharts = await loadCharts();
  const expectedCaches = app.storage.query(LIST_CACHES_SQL);
  app.storage.query(sql);

  expect(await loadCharts()).toEqual(expectedCharts);
  expect(app.storage.query(LIST_CACHES_SQL)).toEqual(expectedCaches);
  expect(readPages).toHaveBeenCalledTimes(2);
});

test('a changed input rebuilds the cache that depends on it, and no other', async () => {
  const { app, session, sessionCache } = await openUncachedSession();
  const condenser = {
    name: 'targetCount',
    getInputKey: ({ storedTargets }) => [1, storedTargets],
    schema: z.number(),
    createReducer: ({ storedTargets }) => ({ add() {}, finish: () => storedTargets.length }),
  };
  expect(await sessionCache.load(session, condenser)).toBe(0);
  const createSummarizer = jest.spyOn(SUMMARY_CONDENSER, 'createReducer');

  await app.services.repositories.rowTargets.save('serial', [
    { tpsPct: 20, afr: 13, isEnabled: true },
  ]);

  expect(await sessionCache.load(session, condenser)).toBe(1);
  expect(createSummarizer).not.toHaveBeenCalled();
});

test('with full storage, a ride opens and zooms after one pass', async () => {
  const { app, readPages, loadCharts } = await openUncachedSession();
  app.storage.failStatements((sql) => sql.startsWith('insert'));

  const [, { buckets }] = await loadCharts();
  await loadCharts();

  expect(buckets).toHaveLength(125);
  expect(readPages).toHaveBeenCalledTimes(1);
  expect(app.storage.query(LIST_CACHES_SQL)).toEqual([]);
});

test('a condenser that fails during a recording loses neither samples nor results', async () => {
  const app = await startAppBetweenFrames();
  jest.spyOn(PULL_CONDENSER, 'createReducer').mockReturnValueOnce({
    add() {
      throw new Error('injected failure');
    },
    finish: () => [],
  });

  const { session, samples } = await recordSession(app, () => app.time.advance(3000));

  expect(samples).toHaveLength(30);
  expect((await app.services.sessionLibrary.getSummary(session.id)).durationMs).toBe(
    samples.at(-1).t,
  );
});

test('the active session is not condensed on request', async () => {
  const app = await startAppBetweenFrames();
  const sessionId = await startRecording(app);
  await expect(app.services.sessionLibrary.listEvents(sessionId)).rejects.toThrow('is active');
});

test('a marker and its sample survive a kill', async () => {
  const app = await startAppBetweenFrames({ sensorOverrides: { rpm: 4200 } });
  const sessionId = await startRecording(app);
  await app.time.advance(1500);

  await app.services.recorder.addMarker();
  await app.restart();

  const [marker, ...otherEvents] = await app.services.sessionLibrary.listEvents(sessionId);
  expect(marker).toMatchObject({ kind: 'marker', sample: { t: marker.focusMs, rpm: 4200 } });
  expect(Math.abs(marker.focusMs - 1500)).toBeLessThanOrEqual(100);
  expect(otherEvents).toEqual([]);
});
