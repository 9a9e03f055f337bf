import range from 'lodash/range';
import { CONTROLLER_DEVICE_ID } from '../../../../../dev/simulator/options';
import {
  createBleFixture,
  createSimulatorFixture,
  openConnection,
  requestAccess,
  startAttempt,
  startScan,
  SYSTEM_VERSIONS,
} from '../../../../../test/support/native/transportFixture';
import { encodeFrame } from '../../../../domain/protocol/framing';
import { splitBytes } from '../../../../utils/bytes';
import { TransportError } from '../../../transportError';

const IMPLEMENTATIONS = [
  { name: 'simulator', createFixture: createSimulatorFixture },
  ...SYSTEM_VERSIONS.map(({ name, apiLevel }) => ({
    name: `ble-plx on ${name}`,
    createFixture: (options) => createBleFixture(apiLevel, options),
  })),
];

const UNAVAILABLE_STATES = [
  ['bluetoothOff', { bluetoothState: 'off' }],
  ['bluetoothUnsupported', { bluetoothState: 'unsupported' }],
  ['permissionDenied', { permissionState: 'denied' }],
];

/** Each millisecond of the two phases in which an attempt makes calls, and one of the wait between. */
const ABORT_DELAYS_MS = [...range(0, 10), 50, ...range(98, 122)];
const FRAGMENT = Uint8Array.of(0x0a);

describe.each(IMPLEMENTATIONS)('$name', ({ createFixture }) => {
  let fixture, time, simulator;

  beforeEach(async () => {
    ({ time, simulator } = fixture = createFixture());
    expect(await requestAccess(fixture)).toBe('ready');
  });

  async function expectFailure(promise, code) {
    await expect(time.waitFor(promise)).rejects.toBeInstanceOf(TransportError);
    await expect(promise).rejects.toMatchObject({ code });
  }

  test('a scan reports the controller repeatedly until it is stopped', async () => {
    const scan = startScan(fixture);
    await time.advanceUntil(() => scan.onAdvertisement.mock.calls.length === 3);
    scan.stop();
    await time.advance(1000);

    expect(scan.onAdvertisement).toHaveBeenCalledTimes(3);
    expect(scan.onAdvertisement).toHaveBeenLastCalledWith({
      deviceId: CONTROLLER_DEVICE_ID,
      name: 'MJ-2041',
      rssiDbm: expect.any(Number),
    });
    expect(scan.onError).not.toHaveBeenCalled();
  });

  test('a scan replaces the previous one, whose stop function then has no effect', async () => {
    const firstScan = startScan(fixture);
    await time.advance(50);
    const secondScan = startScan(fixture);
    await time.advance(50);
    firstScan.stop();
    await time.advance(1000);

    expect(firstScan.onAdvertisement).not.toHaveBeenCalled();
    expect(secondScan.onAdvertisement).toHaveBeenCalled();
  });

  test('connect ends a scan', async () => {
    simulator.setOptions({ otherAdvertisements: [{ deviceId: 'B', name: null, rssiDbm: -80 }] });
    const scan = startScan(fixture);
    await time.advance(50);

    await openConnection(fixture);
    await time.advance(1000);

    expect(scan.onAdvertisement).not.toHaveBeenCalled();
  });

  test.each([...UNAVAILABLE_STATES, ['locationOff', { isLocationOn: false }]])(
    'a scan fails once with %s',
    async (code, options) => {
      simulator.setOptions(options);

      const scan = startScan(fixture);
      await time.advance(1000);

      expect(scan.onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
      expect(scan.onAdvertisement).not.toHaveBeenCalled();
    },
  );

  test.each(UNAVAILABLE_STATES)('availability %s fails connect', async (code, options) => {
    simulator.setOptions(options);

    expect(await time.waitFor(fixture.bluetooth.getAvailability())).toBe(code);
    await expectFailure(startAttempt(fixture).result, code);
  });

  test('availability changes are emitted until unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = fixture.bluetooth.onAvailabilityChange(listener);

    simulator.setOptions({ bluetoothState: 'off' });
    simulator.setOptions({ bluetoothState: 'on' });
    await time.advance(10);
    unsubscribe();
    simulator.setOptions({ bluetoothState: 'off' });
    await time.advance(10);

    expect(listener.mock.calls).toEqual([['bluetoothOff'], ['ready']]);
  });

  test.each([
    [23, 20],
    [185, 182],
    [247, 244],
    [517, 244],
  ])('at MTU %i, frames travel in fragments of %i bytes', async (mtu, expectedByteCount) => {
    simulator.setOptions({ mtu });
    const connection = await openConnection(fixture);
    const text = 'é🏍'.repeat(60);

    for (const fragment of splitBytes(encodeFrame({ cmd: 'getInfo', id: 7 }), expectedByteCount)) {
      await time.waitFor(connection.write(fragment));
    }
    simulator.sendLine(JSON.stringify({ text }));
    await time.advance(500);

    expect(connection.maxFragmentByteCount).toBe(expectedByteCount);
    expect(connection.frames).toContainEqual(expect.objectContaining({ id: 7, ok: true }));
    expect(connection.frames).toContainEqual(expect.objectContaining({ type: 'tele' }));
    expect(connection.frames).toContainEqual({ text });
  });

  test('an attempt to an absent controller fails after timeoutMs', async () => {
    simulator.setOptions({ isReachable: false });
    const startMs = time.appClock.getMonotonicMs();
    const attempt = startAttempt(fixture, { timeoutMs: 2000 });

    await expectFailure(attempt.result, 'connectionFailed');

    expect(time.appClock.getMonotonicMs() - startMs).toBeCloseTo(2000, -2);
    expect(attempt.onDisconnect).not.toHaveBeenCalled();
  });

  test('an attempt with no timeout waits until the controller is in range', async () => {
    simulator.setOptions({ isReachable: false });
    const attempt = startAttempt(fixture, { timeoutMs: null });
    await time.advance(60_000);

    simulator.setOptions({ isReachable: true });
    await time.waitFor(attempt.result);

    expect(simulator.isConnected()).toBe(true);
  });

  test('an abort at any time during an attempt leaves no connection', async () => {
    for (const delayMs of ABORT_DELAYS_MS) {
      let isConnected = false;
      const attempt = startAttempt(fixture);
      attempt.result.then(() => (isConnected = true), jest.fn());
      await time.advance(delayMs);
      if (isConnected) break;

      attempt.abort();

      await expectFailure(attempt.result, 'disconnected');
      await time.advance(500);
      expect({ delayMs, isConnected: simulator.isConnected() }).toEqual({ delayMs, isConnected });
      expect(attempt.onDisconnect).not.toHaveBeenCalled();
      expect(time.getAppTimerCount()).toBe(0);
    }
  });

  test('an abort at any time does not affect an attempt that directly follows it', async () => {
    for (const delayMs of ABORT_DELAYS_MS) {
      const attempt = startAttempt(fixture);
      attempt.result.then((connection) => connection.close(), jest.fn());
      await time.advance(delayMs);

      attempt.abort();
      const connection = await openConnection(fixture);
      await time.advance(200);

      await time.waitFor(connection.write(FRAGMENT));
      expect(connection.onDisconnect).not.toHaveBeenCalled();
      connection.close();
      await time.advance(100);
    }
  });

  test('an abort has no effect on an established connection', async () => {
    const connection = await openConnection(fixture);

    connection.abort();
    await time.advance(1000);

    expect(simulator.isConnected()).toBe(true);
  });

  test('a lost link calls onDisconnect once, and fails pending and later writes', async () => {
    const connection = await openConnection(fixture);
    const pendingWrite = connection.write(FRAGMENT);
    await time.advance(5);

    simulator.dropLink();

    await expectFailure(pendingWrite, 'disconnected');
    await expectFailure(connection.write(FRAGMENT), 'disconnected');
    await time.advance(1000);
    expect(connection.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('close releases the controller and calls no listener afterwards', async () => {
    const connection = await openConnection(fixture);
    await time.advance(200);

    connection.close();
    connection.onFragment.mockClear();
    await time.advance(1000);

    expect(simulator.isConnected()).toBe(false);
    expect(connection.onFragment).not.toHaveBeenCalled();
    expect(connection.onDisconnect).not.toHaveBeenCalled();
  });

  test('a closed connection has no effect on one that directly follows it', async () => {
    const closedConnection = await openConnection(fixture);

    closedConnection.close();
    const connection = await openConnection(fixture);
    closedConnection.close();
    await expectFailure(closedConnection.write(FRAGMENT), 'disconnected');
    await time.advance(5000);

    await time.waitFor(connection.write(FRAGMENT));
    expect(connection.onDisconnect).not.toHaveBeenCalled();
  });

  test.each(['pairingRefused', 'staleBond'])('a write fails with %s', async (pairingFailure) => {
    simulator.setOptions({ pairingFailure });
    const connection = await openConnection(fixture);

    await expectFailure(connection.write(FRAGMENT), pairingFailure);
    expect(connection.onDisconnect).not.toHaveBeenCalled();
  });

  test('a rejected write fails with writeFailed and keeps the connection', async () => {
    const connection = await openConnection(fixture);

    await expectFailure(connection.write(new Uint8Array(600)), 'writeFailed');

    await time.waitFor(connection.write(FRAGMENT));
    expect(connection.onDisconnect).not.toHaveBeenCalled();
  });
});
