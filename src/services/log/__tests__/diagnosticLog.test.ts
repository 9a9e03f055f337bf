import attempt from 'lodash/attempt';
import { reviewEditedMap } from '../../../../test/support/mapWrites';
import { startApp, startConnectedApp } from '../../../../test/support/testApp';
import { MAX_LOG_ENTRY_COUNT } from '../../../db/repositories/logEntryRepository';
import { AppError } from '../../../utils/appError';

/** Without the heading and the timestamps. */
async function exportLines(app) {
  await app.services.settings.exportLog();
  const [, ...lines] = app.phone.state.sharedFiles.at(-1).text.trimEnd().split('\n');
  return lines.map((line) => line.replace(/^\S+Z /, ''));
}

test('logs a background error with its causes and their codes', async () => {
  const app = await startApp();
  const rootCause = Object.assign(new Error('x'.repeat(9000)), { attErrorCode: 14, reason: null });
  const error = new AppError('connect failed', { title: '', detail: '' }, { cause: rootCause });
  rootCause.cause = error;

  app.services.backgroundErrors.emit(error);

  expect(await exportLines(app)).toEqual([
    'ERROR background task: Error: connect failed',
    expect.stringMatching(/^ {2}caused by Error: x{290}\.{3} attErrorCode=14$/),
  ]);
});

test('logs the commands of a connection, and an exception in a frame listener', async () => {
  // As the Bluetooth adapter does, this keeps the exception from the radio.
  const createOverrides = ({ transport }) => ({
    transport: {
      ...transport,
      connect: (deviceId, options, listener) =>
        transport.connect(deviceId, options, {
          ...listener,
          onFragment: (fragment) => attempt(listener.onFragment, fragment),
        }),
    },
  });
  const app = await startConnectedApp({}, { createOverrides });
  app.services.liveData.onTelemetry(() => {
    throw new TypeError('injected listener failure');
  });

  await app.time.advance(100);

  expect(await exportLines(app)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^command readMap: ok \(\d+ ms\)$/),
      'ERROR frame listener: TypeError: injected listener failure',
    ]),
  );
});

test('an hour of two polls takes eight lines, and a failure among them is kept', async () => {
  const app = await startApp();
  const { logCommand } = app.services.logger;

  for (let index = 0; index < 1803; index++) {
    logCommand('getDiag', 40 + (index % 2) * 20, 'ok');
    logCommand('wbStatus', 30, 'ok');
    await app.time.advance(2000);
  }
  logCommand('getDiag', 6000, 'timeout');
  await app.time.advance(10_000);
  logCommand('getDiag', 45, 'ok');

  expect((await exportLines(app)).slice(6)).toEqual([
    'command getDiag: ok (1800 more, mean 50 ms, max 60 ms)',
    'command wbStatus: ok (1800 more, mean 30 ms, max 30 ms)',
    'command getDiag: timeout (6000 ms)',
    'command getDiag: ok (45 ms)',
  ]);
});

test('keeps the newest entries across a restart', async () => {
  const app = await startApp();
  const messages = Array.from({ length: MAX_LOG_ENTRY_COUNT + 10 }, (_, index) => `event ${index}`);
  for (const message of messages) app.services.logger.logEvent(message);
  await app.time.advance(0);

  await app.restart();

  expect(await exportLines(app)).toEqual(messages.slice(10));
});

test('on full storage, entries are exported and later stored, with no dialog', async () => {
  const app = await startApp();
  app.storage.failStatements((sql) => sql.startsWith('insert'));
  app.services.logger.logEvent('first');
  expect(await exportLines(app)).toEqual(['first']);
  expect(app.services.dialogs.store.getState().queue).toEqual([]);

  app.storage.failStatements(null);
  app.services.logger.logEvent('second');
  await app.time.advance(0);
  await app.restart();

  expect(await exportLines(app)).toEqual(['first', 'second']);
});

test('stores nothing until a map write has ended', async () => {
  const { app, workflow } = await reviewEditedMap();
  const listStoredLines = () => app.storage.query('select line from log_entries').join();
  const storedLinesByCommand = {};
  app.simulator.setFaults({
    onCommand({ cmd }) {
      storedLinesByCommand[cmd] = listStoredLines();
      app.services.logger.logEvent(`controller received ${cmd}`);
    },
  });

  await workflow.confirmReview();

  expect(storedLinesByCommand.readMap).toBe(storedLinesByCommand.writeMap);
  expect(listStoredLines()).toMatch(/controller received writeMap.*controller received readMap/);
});
