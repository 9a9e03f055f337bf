import { createLineDecoder, encodeFrame } from '../../../src/domain/protocol/framing';
import { hashTrimTable } from '../../../src/domain/fuelMap/trimTable';
import { splitBytes } from '../../../src/utils/bytes';
import { createVirtualTime } from '../../../test/support/virtualTime';
import { createSimulator } from '../createSimulator';
import { CONTROLLER_DEVICE_ID, DEFAULT_OPTIONS } from '../options';

const createFlatTable = (trim) => ({ rpmBreakpoints: [0], tpsBreakpoints: [0], cells: [[trim]] });
const createWriteCommand = (table) => ({ cmd: 'writeMap', ...table, sha256: hashTrimTable(table) });

async function connectToSimulator(initialOptions) {
  const time = createVirtualTime();
  const simulator = createSimulator({ clock: time.controllerClock, seed: 1, initialOptions });
  const frames = [];
  const connection = await time.waitFor(
    simulator.transport.connect(
      CONTROLLER_DEVICE_ID,
      { timeoutMs: 1000, signal: new AbortController().signal },
      { onFragment: createLineDecoder((frame) => frames.push(frame)) },
    ),
  );
  const findReply = () => frames.find(({ type }) => type === 'reply');

  async function exchangeCommand(command) {
    frames.length = 0;
    for (const fragment of splitBytes(
      encodeFrame({ id: 1, ...command }),
      connection.maxFragmentByteCount,
    )) {
      await time.waitFor(connection.write(fragment));
    }
    await time.advanceUntil(findReply);
    return findReply();
  }
  return { time, simulator, frames, exchangeCommand };
}

test.each([
  ['engineRunning', 'idle', createWriteCommand(createFlatTable(1))],
  ['engineRunning', 'idle', { cmd: 'calTps', closedRaw: 200, openRaw: 900 }],
  [
    'engineRunning',
    'idle',
    { cmd: 'fwBegin', byteCount: 1, version: '1.0', sha256: '0'.repeat(64) },
  ],
  ['hashMismatch', 'off', { ...createWriteCommand(createFlatTable(1)), cells: [[2]] }],
  ['gridSizeMismatch', 'off', createWriteCommand(DEFAULT_OPTIONS.trimTable)],
  ['outOfRange', 'off', createWriteCommand(createFlatTable(51))],
  ['badOffset', 'off', { cmd: 'fwChunk', byteOffset: 8, payloadBase64: 'AAAA' }],
  ['badRequest', 'off', { cmd: 'calTps' }],
  ['unknownCommand', 'off', { cmd: 'eraseMap' }],
])('replies %s with the engine %s (case %#)', async (err, engineMode, command) => {
  const trimTable = createFlatTable(0);
  const { simulator, exchangeCommand } = await connectToSimulator({ engineMode, trimTable });

  expect(await exchangeCommand(command)).toEqual({ type: 'reply', id: 1, err });
  expect(simulator.getState().trimTable).toEqual(trimTable);
});

test('answers a repeated id from its cache without executing the command', async () => {
  const { simulator, exchangeCommand } = await connectToSimulator({
    engineMode: 'off',
    trimTable: createFlatTable(0),
  });

  await exchangeCommand(createWriteCommand(createFlatTable(1)));
  const reply = await exchangeCommand(createWriteCommand(createFlatTable(2)));

  expect(reply.ok).toBe(true);
  expect(simulator.getState().trimTable.cells).toEqual([[1]]);
});

test('a write takes two intervals, and four notifications pass in one', async () => {
  const { time, exchangeCommand } = await connectToSimulator({ mtu: 23, isStreaming: false });
  const startMs = time.controllerClock.getMonotonicMs();

  const reply = await exchangeCommand({ cmd: 'readMap' });

  const replyIntervalCount = Math.ceil(encodeFrame(reply).length / (4 * 20));
  expect(time.controllerClock.getMonotonicMs() - startMs).toBe((2 * 2 + replyIntervalCount) * 15);
});

test('replays a log at its recorded pace', async () => {
  const { time, simulator, frames } = await connectToSimulator({ engineMode: 'off' });

  simulator.replayCsv(
    't_ms,rpm,tps_pct,afr,clt_c,iat_c\n0,1500,2.5,,60,20\n67,1600,50,13.45,,20\n',
  );
  await time.advance(500);

  const [first, second, ...others] = frames.filter(({ rpm }) => rpm > 0);
  expect(first).toMatchObject({ rpm: 1500, tps: 2.5, afr: null, clt: 60 });
  expect(second).toMatchObject({ tps: 50, afr: 13.45, clt: null, uptimeMs: first.uptimeMs + 67 });
  expect(others).toEqual([]);
});

test('skips ahead by riding, and returns to the engine mode', async () => {
  const { time, simulator, frames } = await connectToSimulator({ engineMode: 'off' });

  await time.waitFor(simulator.skipAhead(2));

  const ridingFrames = frames.filter(({ rpm }) => rpm > 0);
  expect((ridingFrames.at(-1).uptimeMs - ridingFrames[0].uptimeMs) / 60_000).toBeCloseTo(2);
  expect(ridingFrames).toHaveLength(2400);
  expect(simulator.getState().engineMode).toBe('off');
});
