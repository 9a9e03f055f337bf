import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { CONTROLLER_DEVICE_ID, DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { createVirtualTime } from '../../../../test/support/virtualTime';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';
import { MIN_COMMAND_ID } from '../../../domain/protocol/commands';
import { CommandTimeoutError } from '../link/commandErrors';
import { createEcuLink } from '../link/ecuLink';

const { trimTable } = DEFAULT_OPTIONS;
const FIRST_ID = MIN_COMMAND_ID + 1;
const WRITE_PARAMETERS = { ...trimTable, sha256: hashTrimTable(trimTable) };

async function connectLink(initialOptions = {}, wrapWrite = (write) => write) {
  const time = createVirtualTime();
  const simulator = createSimulator({ clock: time.controllerClock, seed: 1, initialOptions });
  const transport = {
    ...simulator.transport,
    async connect(...parameters) {
      const connection = await simulator.transport.connect(...parameters);
      return { ...connection, write: wrapWrite(connection.write, time) };
    },
  };
  const logger = { logCommand: jest.fn() };
  const createUuid = () => '00000000-0000-4000-8000-000000000000';
  const link = createEcuLink({ transport, clock: time.appClock, createUuid, logger });
  const connect = () => time.waitFor(link.connect(CONTROLLER_DEVICE_ID, { timeoutMs: 3000 }));
  await connect();
  const getCommands = () =>
    simulator.getCommandLog().map(({ frame }) => `${frame.cmd}:${frame.id - MIN_COMMAND_ID}`);
  return { time, simulator, link, connect, getCommands };
}

test.each([23, 247])('reads a map at MTU %i', async (mtu) => {
  const { time, link } = await connectLink({ mtu });
  expect(await time.waitFor(link.send('readMap', {}))).toEqual(trimTable);
});

test('retries twice with the same id, 2 s after each write, then times out', async () => {
  const { time, link, simulator, getCommands } = await connectLink({ isResponding: false });

  await expect(time.waitFor(link.send('readMap', {}))).rejects.toThrow(CommandTimeoutError);

  expect(getCommands()).toEqual(['readMap:1', 'readMap:1', 'readMap:1']);
  expect(time.appClock.getWallMs() - simulator.getCommandLog()[2].timestampMs).toBe(2000);
});

test('a late reply settles the command and aborts the retry that is being written', async () => {
  const { time, link, simulator, getCommands } = await connectLink({ mtu: 23, engineMode: 'off' });
  simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'writeMap' ? 2300 : 0) });

  await time.waitFor(link.send('writeMap', WRITE_PARAMETERS));
  await time.waitFor(link.send('getInfo', {}), 1000);

  expect(getCommands()).toEqual(['writeMap:1', 'getInfo:2']);
});

test('ignores a reply with another id', async () => {
  const { time, link, simulator } = await connectLink();
  const result = link.send('wbStatus', {});
  simulator.sendLine('{"type":"reply","id":99,"ok":true,"wb":0}');
  expect(await time.waitFor(result)).toEqual({ wb: 1 });
});

test('discards a map whose transmitted hash differs from its values', async () => {
  const { time, link, simulator } = await connectLink();
  const result = link.send('readMap', {});
  const cells = trimTable.cells.slice(1);
  simulator.sendLine(
    JSON.stringify({ type: 'reply', id: FIRST_ID, ok: true, ...WRITE_PARAMETERS, cells }),
  );
  expect(await time.waitFor(result)).toEqual(trimTable);
});

test.each([
  ['engineRunning', 'Stop the engine'],
  ['constructor', 'The controller refused'],
])('err %s rejects without a retry', async (err, expectedTitle) => {
  const { time, link, simulator, getCommands } = await connectLink({ isResponding: false });
  const result = link.send('getDiag', {});
  simulator.sendLine(JSON.stringify({ type: 'reply', id: FIRST_ID, err }));

  await expect(time.waitFor(result)).rejects.toMatchObject({
    code: err,
    userMessage: { title: expectedTitle },
  });
  await time.advance(7000);
  expect(getCommands()).toEqual(['getDiag:1']);
});

describe('a command that arrives damaged', () => {
  /** Changes a breakpoint, which leaves valid JSON, in the first `damageCount` attempts. */
  const createDamagingWriter = (damageCount) => (write) => (fragment) => {
    const text = Buffer.from(fragment).toString();
    const shouldDamage = text.includes('[1000,') && damageCount-- > 0;
    return write(shouldDamage ? Buffer.from(text.replace('[1000,', '[1001,')) : fragment);
  };
  const connectWithDamage = (damageCount) =>
    connectLink({ engineMode: 'off' }, createDamagingWriter(damageCount));

  test('is sent again at once, with a new id', async () => {
    const { time, link, getCommands } = await connectWithDamage(2);

    await time.waitFor(link.send('writeMap', WRITE_PARAMETERS), 1000);

    expect(getCommands()).toEqual(['writeMap:1', 'writeMap:2', 'writeMap:3']);
  });

  test('shares its three attempts with those after a timeout', async () => {
    const { time, link, simulator, getCommands } = await connectWithDamage(3);
    let replyCount = 0;
    simulator.setFaults({ getReplyDelayMs: () => (replyCount++ === 0 ? Infinity : 0) });

    const result = time.waitFor(link.send('writeMap', WRITE_PARAMETERS));

    await expect(result).rejects.toMatchObject({ code: 'hashMismatch' });
    expect(getCommands()).toEqual(['writeMap:1', 'writeMap:1', 'writeMap:2']);
  });

  test('is not sent again once its precondition fails', async () => {
    const { time, link, getCommands } = await connectWithDamage(1);
    const assertPrecondition = () => {
      if (getCommands().length > 0) throw new Error('precondition failed');
    };

    const result = time.waitFor(link.send('writeMap', WRITE_PARAMETERS, { assertPrecondition }));

    await expect(result).rejects.toThrow('precondition failed');
    expect(getCommands()).toEqual(['writeMap:1']);
  });
});

test('a refused fwEnd is not sent again', async () => {
  const { time, link, getCommands } = await connectLink();

  await expect(time.waitFor(link.send('fwEnd', {}))).rejects.toMatchObject({ code: 'badRequest' });

  expect(getCommands()).toEqual(['fwEnd:1']);
});

test('a precondition that fails between fragments keeps the command from executing', async () => {
  const { time, link, getCommands } = await connectLink({ mtu: 23, engineMode: 'off' });
  let checkCount = 0;
  const assertPrecondition = () => {
    if (++checkCount > 10) throw new Error('precondition failed');
  };

  const write = link.send('writeMap', WRITE_PARAMETERS, { assertPrecondition });
  await expect(time.waitFor(write)).rejects.toThrow('precondition failed');
  await time.waitFor(link.send('getInfo', {}), 1000);

  expect(getCommands()).toEqual(['getInfo:2']);
});

test('a drop rejects queued commands at once, and none is sent on the next connection', async () => {
  const { time, link, simulator, connect, getCommands } = await connectLink({
    isResponding: false,
  });
  const results = Promise.allSettled([
    link.send('getInfo', {}),
    link.send('writeMap', WRITE_PARAMETERS),
  ]);
  await time.advance(100);

  simulator.dropLink();

  expect((await results).map(({ reason }) => reason.code)).toEqual([
    'disconnected',
    'disconnected',
  ]);
  await connect();
  await time.advance(10_000);
  expect(getCommands()).toEqual(['getInfo:1']);
});

test('a command waits for at most one exchange of a poll', async () => {
  const { time, link, simulator, getCommands } = await connectLink();
  simulator.setFaults({ getReplyDelayMs: ({ cmd }) => (cmd === 'getDiag' ? Infinity : 0) });

  await time.waitFor(
    Promise.allSettled([
      link.send('getDiag', {}, { isPoll: true }),
      link.send('wbStatus', {}, { isPoll: true }),
      link.send('readMap', {}),
    ]),
  );

  expect(getCommands()).toEqual(['getDiag:1', 'readMap:2', 'wbStatus:3']);
});

test('the first write may take 30 s for pairing; a later unacknowledged one drops the link', async () => {
  const { time, link, simulator } = await connectLink(
    {},
    (write, { controllerClock }) =>
      async (fragment) => {
        await new Promise((resolve) => controllerClock.startTimer(30_000, resolve));
        return write(fragment);
      },
  );
  const handleDrop = jest.fn();
  link.onDrop(handleDrop);

  expect(await time.waitFor(link.send('wbStatus', {}))).toEqual({ wb: 1 });
  await expect(time.waitFor(link.send('wbStatus', {}), 5000)).rejects.toMatchObject({
    code: 'disconnected',
  });
  expect(handleDrop).toHaveBeenCalledTimes(1);
  expect(simulator.isConnected()).toBe(false);
});

test('counts dropped lines and ignores unknown fields', async () => {
  const { time, link, simulator } = await connectLink({ isStreaming: false });
  const frames = [];
  link.onTelemetry((frame) => frames.push(frame));

  for (const line of ['{', 'null', '{"type":"other"}', '{"type":"tele","rpm":"0","tps":0}']) {
    simulator.sendLine(line);
  }
  simulator.sendLine('{"type":"tele","rpm":4200,"tps":37.5,"gear":3}');
  await time.advance(100);

  expect(link.getFrameCounts()).toEqual({ acceptedCount: 1, droppedCount: 4 });
  expect(frames).toMatchObject([{ rpm: 4200, tps: 37.5, afr: null, clt: null, iat: null }]);
});
