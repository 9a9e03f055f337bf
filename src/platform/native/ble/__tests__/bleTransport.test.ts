import { CONTROLLER_DEVICE_ID } from '../../../../../dev/simulator/options';
import { NATIVE_BLE_ERRORS } from '../../../../../test/support/native/nativeBleErrors';
import {
  createBleFixture,
  openConnection,
  requestAccess,
  startAttempt,
  startScan,
  SYSTEM_VERSIONS,
} from '../../../../../test/support/native/transportFixture';
import { COMMAND_CHARACTERISTIC_UUID, SERVICE_UUID } from '../../../../domain/protocol/gatt';

const DISCOVER = 'discoverAllServicesAndCharacteristicsForDevice';
const CONNECTION_STEPS = [
  'connectToDevice',
  DISCOVER,
  'requestMTUForDevice',
  'requestConnectionPriorityForDevice',
  'monitorCharacteristicForDevice',
];

describe.each(SYSTEM_VERSIONS)('$name', ({ apiLevel }) => {
  let fixture, time, simulator, ble;

  beforeEach(async () => {
    ({ time, simulator, ble } = fixture = createBleFixture(apiLevel));
    await requestAccess(fixture);
  });

  test('stops the scan, then configures and monitors every connection in order', async () => {
    startScan(fixture);
    await time.advance(200);

    (await openConnection(fixture)).close();
    await openConnection(fixture);

    const expectedNames = ['stopDeviceScan', ...CONNECTION_STEPS, ...CONNECTION_STEPS];
    expect(ble.getCallNames().filter((name) => expectedNames.includes(name))).toEqual(
      expectedNames,
    );
    expect(ble.getCalls('startDeviceScan')[0][0]).toEqual([SERVICE_UUID]);
    expect(ble.getCalls('requestMTUForDevice')[0][1]).toBe(247);
    expect(ble.getCalls('requestConnectionPriorityForDevice')[0][1]).toBe(1);
  });

  test.each([
    [{ timeoutMs: 3000 }, { timeout: 3000 }],
    [{ timeoutMs: null }, { autoConnect: true }],
    [{ shouldRefreshGatt: true }, { timeout: 4000, refreshGatt: 'OnConnected' }],
  ])('connects by id without a scan, converting %j to %j', async (options, expectedOptions) => {
    await openConnection(fixture, options);

    expect(ble.getCalls('connectToDevice')).toStrictEqual([
      [CONTROLLER_DEVICE_ID, expectedOptions],
    ]);
    expect(ble.getCalls('startDeviceScan')).toEqual([]);
  });

  test.each([
    ['requestMTUForDevice', 20],
    ['requestConnectionPriorityForDevice', 244],
  ])('a refused %s leaves a connection with %i-byte fragments', async (name, byteCount) => {
    ble.failNextCall(name, { errorCode: 4 });

    const connection = await openConnection(fixture);
    await time.advance(200);

    expect(connection.maxFragmentByteCount).toBe(byteCount);
    expect(connection.onFragment).toHaveBeenCalled();
  });

  test.each(CONNECTION_STEPS.slice(0, -1))('a link loss in %s fails the attempt', async (name) => {
    ble.failNextCall(name, NATIVE_BLE_ERRORS.disconnected);
    const attempt = startAttempt(fixture);

    await expect(time.waitFor(attempt.result)).rejects.toMatchObject({ code: 'connectionFailed' });

    await time.advance(100);
    expect(simulator.isConnected()).toBe(false);
    expect(attempt.onDisconnect).not.toHaveBeenCalled();
    expect(ble.getListenerCount()).toBe(0);
  });

  test('a discovery that never settles fails the attempt and releases the controller', async () => {
    ble.blockNextCall(DISCOVER);

    await expect(openConnection(fixture)).rejects.toMatchObject({ code: 'connectionFailed' });

    await time.advance(100);
    expect(simulator.isConnected()).toBe(false);
  });

  test('a cancellation that never settles does not block the next connection', async () => {
    const lostConnection = await openConnection(fixture);
    ble.blockNextCall('cancelDeviceConnection');
    simulator.dropLink();
    lostConnection.close();

    await time.waitFor(startAttempt(fixture).result, 2500);

    expect(simulator.isConnected()).toBe(true);
  });

  test('a slow cancellation and its late events do not end the next connection', async () => {
    Object.assign(ble.behavior, {
      iosCancelDurationMs: 1500,
      disconnectEventDelaysMs: [0, 50, 110, 500, 4000],
    });

    (await openConnection(fixture)).close();
    const connection = await openConnection(fixture);
    await time.advance(5000);

    expect(connection.onDisconnect).not.toHaveBeenCalled();
    expect(simulator.isConnected()).toBe(true);
  });

  test('a disconnect event reports a link loss that the monitor does not', async () => {
    ble.blockNextCall('monitorCharacteristicForDevice');
    const connection = await openConnection(fixture);

    simulator.dropLink();
    await time.advance(10);

    expect(connection.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('a write reports a link loss that produced no event', async () => {
    ble.blockNextCall('monitorCharacteristicForDevice');
    ble.behavior.disconnectEventDelaysMs = [];
    const connection = await openConnection(fixture);
    simulator.dropLink();

    const write = time.waitFor(connection.write(Uint8Array.of(1)));

    await expect(write).rejects.toMatchObject({ code: 'disconnected' });
    expect(connection.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('a failed monitor ends the connection and releases the controller', async () => {
    ble.failNextCall('monitorCharacteristicForDevice', NATIVE_BLE_ERRORS.characteristicNotFound);

    const connection = await openConnection(fixture);
    await time.advance(100);

    expect(connection.onDisconnect).toHaveBeenCalledTimes(1);
    expect(simulator.isConnected()).toBe(false);
    expect(ble.getListenerCount()).toBe(0);
  });

  test('writes only the bytes of a view, with response', async () => {
    const connection = await openConnection(fixture);

    await time.waitFor(connection.write(Uint8Array.of(9, 0, 255, 10, 9).subarray(1, 4)));

    expect(ble.getCalls('writeCharacteristicForDevice')[0].slice(1, 5)).toEqual([
      SERVICE_UUID,
      COMMAND_CHARACTERISTIC_UUID,
      'AP8K',
      true,
    ]);
  });

  test.each([
    [{ localName: 'MJ-7', name: 'Cached', rssi: -60 }, 'MJ-7', -60],
    [{ localName: null, name: 'Cached', rssi: 127 }, 'Cached', null],
    [{ localName: null, name: null, rssi: null }, null, null],
  ])('scan result %j has name %p and RSSI %p', async (device, name, rssiDbm) => {
    const scan = startScan(fixture);
    await time.advance(10);

    ble.emitEvent('ScanEvent', [null, { id: 'B', ...device }]);
    await time.advance(10);

    expect(scan.onAdvertisement.mock.calls).toEqual([[{ deviceId: 'B', name, rssiDbm }]]);
  });

  test.each([0, 1, 2, 3, 200])(
    'a scan stopped after %i ms leaves none running',
    async (delayMs) => {
      const scan = startScan(fixture);
      await time.advance(delayMs);

      scan.stop();
      await time.advance(100);

      expect(ble.isScanning()).toBe(false);
      expect(ble.getListenerCount()).toBe(0);
    },
  );

  test('an exception in any listener is logged and does not reach the event emitter', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const throwError = () => {
      throw new Error('injected listener failure');
    };

    const scan = startScan(fixture);
    scan.onAdvertisement.mockImplementationOnce(throwError);
    scan.onError.mockImplementationOnce(throwError);
    await time.advance(300);
    simulator.setOptions({ isLocationOn: false });
    await time.advance(300);
    const connection = await openConnection(fixture);
    connection.onFragment.mockImplementationOnce(throwError);
    connection.onDisconnect.mockImplementationOnce(throwError);
    fixture.bluetooth.onAvailabilityChange(throwError);
    await time.advance(300);
    simulator.setOptions({ bluetoothState: 'off' });
    await time.advance(300);

    expect(logError).toHaveBeenCalledTimes(5);
    expect(connection.frames.length).toBeGreaterThan(1);
    expect(ble.getListenerCount()).toBe(0);
    logError.mockRestore();
  });
});
