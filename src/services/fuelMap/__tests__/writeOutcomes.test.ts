import { CONTROLLER_DEVICE_ID, DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import {
  EDITED_TABLE,
  getControllerRecord,
  openReview,
  replaceFirstTrim,
  reviewEditedMap,
  writeMap,
} from '../../../../test/support/mapWrites';
import { recordSession } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';
import { startTwoControllerApp } from '../../../../test/support/twoControllerApp';
import { describeOutcome } from '../../../screens/mapWrite/writeMessages';

const FACTORY_TABLE = DEFAULT_OPTIONS.trimTable;

/** The controller holds `EDITED_TABLE`, and the review is of `FACTORY_TABLE`. */
async function reviewRestore() {
  const { app, workflow } = await reviewEditedMap();
  await workflow.confirmReview();
  return { app, workflow: await openReview(app, { source: 'previous' }) };
}

function getMessage(workflow) {
  const { outcome, progress } = workflow.getState();
  return Object.values(describeOutcome(outcome, progress)).join('. ');
}

function failControllerStorage({ simulator }) {
  simulator.setFaults({
    onCommand({ cmd, id }) {
      if (cmd !== 'writeMap') return;
      simulator.sendLine(JSON.stringify({ type: 'reply', id, err: 'storageFailure' }));
    },
  });
}

function dropLinkAfterWrite({ simulator }) {
  simulator.setFaults({
    getReplyDelayMs({ cmd }) {
      if (cmd === 'writeMap') simulator.setOptions({ isReachable: false });
      return 0;
    },
  });
}

async function reconnectController(app, options = {}) {
  app.simulator.dropLink();
  app.simulator.setFaults({});
  app.simulator.setOptions({ isReachable: true, ...options });
  await app.waitUntilLive();
}

test('a restore whose reply is lost is restored', async () => {
  const { app, workflow } = await reviewRestore();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'writeMap' ? Infinity : 0) });

  await workflow.confirmReview();

  expect(getMessage(workflow)).toBe('Write verified. The previous map is restored.');
  expect((await getControllerRecord(app)).hasUnverifiedWrite).toBe(false);
});

test('a restore that gets storageFailure stays unverified, also after a reconnection', async () => {
  const { app, workflow } = await reviewRestore();
  failControllerStorage(app);

  await workflow.confirmReview();
  await reconnectController(app);

  expect(getMessage(workflow)).toMatch(/^Write not verified.*Check the map before you ride/);
  expect(await getControllerRecord(app)).toMatchObject({
    hasUnverifiedWrite: true,
    previousTable: FACTORY_TABLE,
  });
});

test('a restore that is refused because the engine started changes nothing', async () => {
  const { app, workflow } = await reviewRestore();
  app.simulator.setFaults({
    onCommand: () => app.simulator.setOptions({ sensorOverrides: { rpm: 900 } }),
  });

  await workflow.confirmReview();

  expect(getMessage(workflow)).toMatch(/^Nothing changed(?!.*ride).*kill switch/);
  expect(await getControllerRecord(app)).toMatchObject({
    hasUnverifiedWrite: false,
    previousTable: FACTORY_TABLE,
  });
});

test.each([
  [false, /^Write verified/],
  [true, /^Write not verified.*damaged/],
])(
  'a reconnection settles a finished write, with shouldCorruptWrites %s',
  async (shouldCorruptWrites, expectedMessage) => {
    const { app, workflow } = await reviewEditedMap({ shouldCorruptWrites });
    dropLinkAfterWrite(app);
    await workflow.confirmReview();
    expect(getMessage(workflow)).toMatch(/^Write not verified.*cannot tell/);

    await reconnectController(app);

    expect(getMessage(workflow)).toMatch(expectedMessage);
    expect((await getControllerRecord(app)).hasUnverifiedWrite).toBe(shouldCorruptWrites);
  },
);

test('Restore offers the replaced map if the write is settled while its review loads', async () => {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  const { id: mapId } = await app.services.mapLibrary.addMap(EDITED_TABLE, 'Street');
  dropLinkAfterWrite(app);
  await writeMap(app, { source: 'library', mapId });
  app.setStatementLatency(100);
  app.simulator.setOptions({ isReachable: true });

  const workflow = await openReview(app, { source: 'previous' });

  expect(workflow.getReview().table).toEqual(FACTORY_TABLE);
});

test('Retry of a restore that has since been settled does not write the removed map', async () => {
  const { app, workflow } = await reviewRestore();
  dropLinkAfterWrite(app);
  await workflow.confirmReview();

  workflow.retry();
  await reconnectController(app);
  await reconnectController(app);

  expect(workflow.getReview().table).toEqual(FACTORY_TABLE);
});

test.each([
  ['the old map', FACTORY_TABLE, false],
  ['an unknown map', replaceFirstTrim(EDITED_TABLE, -30), true],
])(
  'a controller that restarts with %s after storageFailure',
  async (_name, trimTable, hasUnverifiedWrite) => {
    const { app, workflow } = await reviewEditedMap();
    failControllerStorage(app);
    await workflow.confirmReview();

    await reconnectController(app, { trimTable });

    expect(await getControllerRecord(app)).toMatchObject({ hasUnverifiedWrite });
  },
);

test('a failed read-back is repeated on the same connection, so the next ride has its map', async () => {
  const { app, workflow } = await reviewEditedMap();
  app.simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'readMap' ? Infinity : 0) });
  await workflow.confirmReview();
  app.simulator.setFaults({});

  const { session } = await recordSession(app, () => app.time.advance(3000));

  expect(session.trimTable).toEqual(EDITED_TABLE);
  expect(getMessage(workflow)).toMatch(/^Write verified/);
});

test('a read-back that the phone cannot store is unverified everywhere, until it can', async () => {
  const { app, workflow } = await reviewEditedMap();
  const onError = jest.fn();
  app.services.backgroundErrors.subscribe(onError);
  app.simulator.setFaults({
    onCommand: () => app.storage.failStatements((sql) => sql === 'COMMIT'),
  });

  await workflow.confirmReview();
  await app.time.advance(10_000);
  expect(getMessage(workflow)).toMatch(/^Write not verified/);
  expect((await getControllerRecord(app)).hasUnverifiedWrite).toBe(true);

  app.storage.failStatements(null);
  await app.time.advance(16_000);
  expect(getMessage(workflow)).toMatch(/^Write verified/);
  expect((await getControllerRecord(app)).hasUnverifiedWrite).toBe(false);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a read from another controller does not verify a write', async () => {
  const app = await startTwoControllerApp();
  await app.connectDevice(CONTROLLER_DEVICE_ID);
  const { id: mapId } = await app.services.mapLibrary.addMap(EDITED_TABLE, 'Street');
  const workflow = await openReview(app, { source: 'library', mapId });
  app.setStatementLatency(500);

  const confirmation = workflow.confirm(workflow.getReview());
  await app.time.advance(100);
  app.simulator.dropLink();
  app.simulator.setOptions({ serial: 'MJ1-009999', trimTable: EDITED_TABLE });
  await app.time.waitFor(confirmation);

  expect(getMessage(workflow)).toMatch(/^Write not verified.*cannot tell/);
});

test('replies that the controller cached for an earlier launch verify no write', async () => {
  const app = await startConnectedApp({ engineMode: 'off', shouldKeepReplyCache: true });
  const { id: mapId } = await app.services.mapLibrary.addMap(EDITED_TABLE, 'Street');
  await writeMap(app, { source: 'library', mapId });
  await app.restart();
  app.simulator.setOptions({ trimTable: FACTORY_TABLE });
  await app.waitUntilLive();

  expect((await writeMap(app, { source: 'library', mapId })).isVerified).toBe(true);

  expect(app.simulator.getState().trimTable).toEqual(EDITED_TABLE);
});
