import { CONTROLLER_DEVICE_ID } from '../../../../../dev/simulator/options';
import { NATIVE_BLE_ERRORS } from '../../../../../test/support/native/nativeBleErrors';
import {
  createBleFixture,
  startServices,
  SYSTEM_VERSIONS,
} from '../../../../../test/support/native/transportFixture';

const WRITE = 'writeCharacteristicForDevice';
/** One for notifications and one for the disconnect event. */
const LISTENERS_PER_CONNECTION = 2;

describe.each(SYSTEM_VERSIONS)('$name', ({ apiLevel }) => {
  let fixture, time, simulator, ble, services;

  const getState = () => services.connection.store.getState();
  const getAttemptCount = () => ble.getCalls('connectToDevice').length;

  async function connectController() {
    await time.waitFor(services.connection.connect(CONTROLLER_DEVICE_ID));
    await time.advance(1000);
  }

  async function reconnectUntilFirstWrite() {
    await services.preferences.update({ linkedDeviceId: CONTROLLER_DEVICE_ID });
    services.connection.reconnect();
    await time.advanceUntil(() => ble.getCalls(WRITE).length > 0);
  }

  function expectConnectionNumber(connectionNumber) {
    expect(getState()).toMatchObject({ status: 'connected', controller: { connectionNumber } });
    expect(services.liveData.getEngineState()).toBe('running');
    expect(ble.getListenerCount()).toBe(LISTENERS_PER_CONNECTION);
  }

  beforeEach(async () => {
    ({ time, simulator, ble } = fixture = createBleFixture(apiLevel, { telemetryRateHz: 5 }));
    services = await startServices(fixture);
  });

  afterEach(async () => {
    await services.dispose();
    await time.advance(3000);

    expect(simulator.isConnected()).toBe(false);
    expect(ble.getListenerCount()).toBe(0);
    expect(time.getAppTimerCount()).toBe(0);
  });

  test.each([23, 247])('reads the map at MTU %i with no dropped frame', async (mtu) => {
    simulator.setOptions({ mtu });
    await connectController();

    const result = await time.waitFor(services.link.send('readMap', {}));

    expect(result).toMatchObject(simulator.getState().trimTable);
    expect(services.link.getFrameCounts().droppedCount).toBe(0);
  });

  test.each([
    ['one disconnect event', [0]],
    ['no disconnect event', []],
    ['repeated disconnect events', [0, 0, 60, 115, 2000]],
  ])('reconnects once after each drop with %s', async (_description, delaysMs) => {
    ble.behavior.disconnectEventDelaysMs = delaysMs;
    await connectController();

    for (let connectionNumber = 2; connectionNumber <= 4; connectionNumber++) {
      simulator.dropLink();
      await time.advance(4000);

      expectConnectionNumber(connectionNumber);
      expect(getAttemptCount()).toBe(connectionNumber);
    }
  });

  test('makes 10 attempts, although each failure emits disconnect events', async () => {
    ble.behavior.disconnectEventDelaysMs = [0, 100];
    await connectController();

    simulator.setOptions({ isReachable: false });
    await time.advance(31_000);

    expect(getState()).toMatchObject({ status: 'disconnected', failureCode: 'connectionFailed' });
    expect(getAttemptCount()).toBe(1 + 10);
  });

  test.each([[[0]], [[]]])(
    'reconnects after Bluetooth is toggled, with disconnect event delays %j',
    async (delaysMs) => {
      ble.behavior.disconnectEventDelaysMs = delaysMs;
      await connectController();

      simulator.setOptions({ bluetoothState: 'off' });
      await time.advance(100);
      expect(getState()).toMatchObject({ status: 'disconnected', failureCode: 'bluetoothOff' });
      expect(ble.getListenerCount()).toBe(0);

      simulator.setOptions({ bluetoothState: 'on' });
      await time.advance(10_000);
      expectConnectionNumber(2);
      expect(getAttemptCount()).toBe(2);
    },
  );

  test.each([0, 1, 2, 3, 4, 5])('reconnects after Bluetooth was off for %i ms', async (delayMs) => {
    await connectController();

    simulator.setOptions({ bluetoothState: 'off' });
    await time.advance(delayMs);
    simulator.setOptions({ bluetoothState: 'on' });
    await time.advance(5000);

    expectConnectionNumber(2);
  });

  test('reconnects after a write that is never acknowledged', async () => {
    await connectController();
    ble.blockNextCall(WRITE);

    const command = time.waitFor(services.link.send('getInfo', {}));

    await expect(command).rejects.toMatchObject({ code: 'disconnected' });
    await time.advance(1000);
    expectConnectionNumber(2);
  });

  test('a recording in the background reconnects after 20 s out of range', async () => {
    await connectController();
    services.operationLock.acquire('recording');
    fixture.setAppState('background');
    // Android's foreground service keeps timers running.
    time.setAppTimersFrozen(apiLevel === null);

    simulator.setOptions({ isReachable: false });
    await time.advance(20_000);
    simulator.setOptions({ isReachable: true });
    await time.advance(1000);

    expectConnectionNumber(2);
  });

  describe.each([
    ['pairingRefused', 'the monitor', () => ble.failMonitor(NATIVE_BLE_ERRORS.subscriptionRefused)],
    ['staleBond', 'a disconnect', () => ble.endLink(NATIVE_BLE_ERRORS.staleBond)],
  ])('%s reported by %s', (failureCode, _source, injectFailure) => {
    test.each([
      ['pending', 5],
      ['acknowledged', 1000],
    ])('ends the attempts when the first write is %s', async (_writeStatus, delayMs) => {
      simulator.setOptions({ isStreaming: false, isResponding: false });
      await reconnectUntilFirstWrite();
      await time.advance(delayMs);

      injectFailure();
      await time.advance(10_000);

      expect(getState()).toMatchObject({ status: 'disconnected', failureCode });
      expect(getAttemptCount()).toBe(1);
    });
  });

  describe.each([19, 22])('a disconnect with status %i', (attErrorCode) => {
    const error = { errorCode: 201, attErrorCode };

    test('twice in a row before the first acknowledged write is a pairing failure', async () => {
      ble.behavior.writeDisconnectErrors = [error, error, error];
      await reconnectUntilFirstWrite();
      await time.advance(40_000);

      expect(getState()).toMatchObject({ status: 'disconnected', failureCode: 'pairingFailed' });
      expect(getAttemptCount()).toBe(2);
    });

    test('also counts during discovery, and across two taps on the controller', async () => {
      for (const failureCode of ['connectionFailed', 'pairingFailed']) {
        ble.failNextCall('discoverAllServicesAndCharacteristicsForDevice', error);
        await connectController();
        expect(getState().failureCode).toBe(failureCode);
      }
    });

    test('is retried if another failure came between', async () => {
      ble.behavior.writeDisconnectErrors = [error, NATIVE_BLE_ERRORS.disconnected, error];
      await reconnectUntilFirstWrite();
      await time.advance(15_000);

      expectConnectionNumber(1);
    });

    test('is an ordinary drop of a working connection', async () => {
      await connectController();
      for (const connectionNumber of [2, 3]) {
        ble.endLink(error);
        await time.advance(1000);
        expectConnectionNumber(connectionNumber);
      }
    });
  });

  test('ATT error 14 on a working connection is retried', async () => {
    await connectController();
    ble.failNextCall(WRITE, { errorCode: 401, attErrorCode: 14 });

    expect(await time.waitFor(services.link.send('wbStatus', {}))).toEqual({ wb: 1 });
  });

  test('a GATT refresh leaves the controller the whole timeout to appear', async () => {
    await connectController();
    services.connection.requestGattRefresh();

    simulator.setOptions({ isReachable: false });
    await time.advance(2700);
    simulator.setOptions({ isReachable: true });
    await time.advance(3000);

    expectConnectionNumber(2);
    expect(getAttemptCount()).toBe(2);
  });

  test('a subscription that fails because the link is lost is retried', async () => {
    await reconnectUntilFirstWrite();
    await time.advance(5);

    ble.failMonitor({ errorCode: 403 });
    simulator.dropLink();
    await time.advance(5000);

    expectConnectionNumber(1);
    expect(getAttemptCount()).toBe(2);
  });

  test('an encryption failure of a working connection is an ordinary drop', async () => {
    await connectController();

    ble.endLink(NATIVE_BLE_ERRORS.staleBond);
    await time.advance(1000);

    expectConnectionNumber(2);
  });
});
