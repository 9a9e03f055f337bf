import { CONTROLLER_DEVICE_ID } from '../../../../dev/simulator/options';
import { insertSession, startRecording } from '../../../../test/support/recording';
import { startTwoControllerApp } from '../../../../test/support/twoControllerApp';
import { SAMPLE_PAGE_SIZE } from '../../../db/repositories/sampleRepository';

const SAMPLE_COUNT = 40_000;

/** Its statements take virtual time, so that a deletion can be observed. */
async function startAppWithLongSession() {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  const longSessionId = await insertSession(app, []);
  await app.time.advance(0);
  const queryValue = (sql, parameters?) => app.storage.query(sql, parameters)[0][0];
  const initialPageCount = queryValue('pragma page_count');
  app.storage.query(
    `with recursive times(t) as (select 1 union all select t + 1 from times where t < ?)
     insert or ignore into samples (session_id, t, rpm) select ?, t * 50, 4000 from times`,
    [SAMPLE_COUNT, longSessionId],
  );
  app.setStatementLatency(40);
  const countSamples = (sessionId = longSessionId) =>
    queryValue('select count(*) from samples where session_id = ?', [sessionId]);
  await app.time.waitFor(app.services.sessionLibrary.delete(longSessionId));
  return { app, sessionId: longSessionId, queryValue, countSamples, initialPageCount };
}

test('hides the ride at once, deletes it page by page and returns its space', async () => {
  const { app, sessionId, queryValue, countSamples, initialPageCount } =
    await startAppWithLongSession();
  const { sessions } = app.services.repositories;
  const queries = [sessions.find(sessionId), sessions.list(0, 30), sessions.listAll()];

  expect(await app.time.waitFor(Promise.all(queries))).toEqual([null, [], []]);

  expect(countSamples()).toBe(SAMPLE_COUNT);
  await app.time.advanceUntil(() => countSamples() < SAMPLE_COUNT);
  expect(countSamples()).toBe(SAMPLE_COUNT - SAMPLE_PAGE_SIZE);
  await app.time.advance(10_000);
  expect(queryValue('select count(*) from sessions')).toBe(0);
  expect(countSamples()).toBe(0);
  expect(queryValue('pragma page_count')).toBeLessThanOrEqual(initialPageCount);
});

test('a recording is stored each second during a deletion', async () => {
  const { app, countSamples } = await startAppWithLongSession();
  const activeSessionId = await app.time.waitFor(startRecording(app));

  await app.time.advance(1500);

  expect(countSamples(activeSessionId)).toBeGreaterThanOrEqual(10);
  expect(countSamples()).toBeGreaterThan(0);
});

test.each(['a kill', 'full storage'])('the next launch resumes after %s', async (interruption) => {
  const { app, queryValue, countSamples } = await startAppWithLongSession();
  const onError = jest.fn();
  app.services.backgroundErrors.subscribe(onError);
  await app.time.advance(1000);
  if (interruption === 'full storage') {
    app.storage.failStatements((sql) => sql.startsWith('delete'));
    await app.time.advance(1000);
    app.storage.failStatements(null);
  }
  await app.time.waitFor(app.services.dispose());
  expect(countSamples()).toBeGreaterThan(0);
  expect(onError).toHaveBeenCalledTimes(interruption === 'full storage' ? 1 : 0);

  app.setStatementLatency(0);
  await app.restart();
  await app.time.advance(0);

  expect([countSamples(), queryValue('select count(*) from sessions')]).toEqual([0, 0]);
});
