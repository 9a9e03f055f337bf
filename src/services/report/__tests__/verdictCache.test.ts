import { readFileSync } from 'node:fs';
import { startReportApp } from '../../../../test/support/reportApp';
import { startApp } from '../../../../test/support/testApp';

const listVerdicts = async ({ services }) =>
  (await services.sessionReports.list(0, 30)).map(({ verdict }) => verdict);

test('the list analyses no ride, and keeps a verdict only while it holds', async () => {
  const { app, addSession } = await startReportApp();
  const sessionId = await addSession([[90, {}]]);
  const [item] = await app.services.sessionReports.list(0, 30);
  expect(item).toMatchObject({ mapName: 'Original, version 1', verdict: null });
  expect(app.storage.query('select name from session_caches')).toEqual([]);

  await app.services.sessionReports.load(sessionId);
  await app.restart();
  expect(await listVerdicts(app)).toEqual(['onTarget']);

  const { repositories, sessionReports } = app.services;
  await repositories.rowTargets.save(item.serial, [{ tpsPct: 20, afr: 12.8, isEnabled: true }]);
  expect(await listVerdicts(app)).toEqual([null]);
  await sessionReports.load(sessionId);
  expect(await listVerdicts(app)).toEqual(['needsTuning']);

  app.storage.query("update session_caches set content = '{'");
  expect(await listVerdicts(app)).toEqual([null]);
  await sessionReports.load(sessionId);
  expect(await listVerdicts(app)).toEqual(['needsTuning']);
});

test('an added or deleted ride outdates the verdicts of later rides only', async () => {
  const { app, addSession } = await startReportApp();
  const { nextSteps, sessionLibrary, sessionReports } = app.services;
  const sessionId = await addSession([[90, {}]]);
  const { serial } = await sessionLibrary.find(sessionId);
  const outdatedState = { storedVerdict: null, isVerdictOutdated: true };
  expect(await nextSteps.find(serial)).toMatchObject({ isVerdictOutdated: false });
  expect((await sessionReports.load(sessionId)).verdict).toBe('onTarget');

  const restoredId = await addSession([[90, { rpm: 7000, tpsPct: 80, afr: 15.6 }]], {
    startedAt: '2026-06-01T10:00:00.000Z',
  });
  expect(await nextSteps.find(serial)).toMatchObject(outdatedState);
  expect((await sessionReports.load(sessionId)).verdict).toBe('needsTuning');

  await sessionLibrary.delete(restoredId);
  expect(await nextSteps.find(serial)).toMatchObject(outdatedState);
  await sessionReports.load(sessionId);
  await addSession([[90, {}]]);
  expect(await listVerdicts(app)).toEqual([null, 'onTarget']);
});

test('a report opens while storage is full', async () => {
  const { app, addSession } = await startReportApp();
  const sessionId = await addSession([[90, {}]]);
  app.storage.failStatements((sql) => /^\s*(insert|update)/i.test(sql));

  expect((await app.services.sessionReports.load(sessionId)).verdict).toBe('onTarget');
});

test('the rides that release 1.0 stored get their reports without a controller', async () => {
  const fixture = readFileSync(`${__dirname}/../../../../test/fixtures/version2.db`);
  const app = await startApp({ isReachable: false }, { databaseFile: Uint8Array.from(fixture) });
  const { list, load } = app.services.sessionReports;

  const reports = await Promise.all((await list(0, 30)).map(({ id }) => load(id)));

  // The fixture's targets switch off every row below half throttle.
  expect(reports).toMatchObject([
    { advice: 'samplesRejected', tune: { mainRejection: 'engineStopped' } },
    { advice: 'rowOff', tune: { conflict: null } },
    { advice: 'rowOff', tune: { conflict: 'linkedControllerDiffers' } },
  ]);
  expect(await listVerdicts(app)).toEqual(Array(3).fill('notEnoughData'));

  app.storage.query('delete from row_targets');
  const sessions = await list(0, 30);
  await app.restart();
  for (const { id } of sessions) await app.services.sessionReports.load(id);
  expect(await listVerdicts(app)).toEqual(['notEnoughData', 'needsTuning', 'needsTuning']);
});
