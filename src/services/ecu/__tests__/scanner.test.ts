import { CONTROLLER_DEVICE_ID } from '../../../../dev/simulator/options';
import { startApp } from '../../../../test/support/testApp';
import { getScanProblem } from '../scanStore';

const getState = (app) => app.services.scanner.store.getState();
const getNames = (app) => getState(app).advertisements.map(({ name }) => name);

async function startScan(options = {}) {
  const app = await startApp(options);
  const { scan } = app.simulator.transport;
  const scanCounts = { started: 0, active: 0 };
  app.services.link.scan = (listener) => {
    scanCounts.started++;
    scanCounts.active++;
    const unsubscribe = scan(listener);
    return () => {
      scanCounts.active--;
      unsubscribe();
    };
  };
  void app.services.scanner.start();
  await app.time.advance(500);
  return { app, scanCounts };
}

test('a scan ends after 10 s and keeps each controller once', async () => {
  const { app, scanCounts } = await startScan();
  await app.time.advance(9499);
  expect(getState(app).status).toBe('scanning');

  await app.time.advance(1);

  expect(getState(app).status).toBe('completed');
  expect(getNames(app)).toEqual(['MJ-2041']);
  expect(scanCounts.active).toBe(0);
  expect(app.time.getAppTimerCount()).toBe(0);
});

test('results keep their order and names while signal strengths change', async () => {
  const { app } = await startScan({
    isReachable: false,
    otherAdvertisements: [
      { deviceId: 'b', name: 'First', rssiDbm: -90 },
      { deviceId: 'c', name: null, rssiDbm: -50 },
    ],
  });

  app.simulator.setOptions({
    otherAdvertisements: [
      { deviceId: 'a', name: 'Third', rssiDbm: -30 },
      { deviceId: 'c', name: 'Second', rssiDbm: null },
      { deviceId: 'b', name: null, rssiDbm: -70 },
    ],
  });
  await app.time.advance(1000);

  expect(getState(app).advertisements).toEqual([
    { deviceId: 'b', name: 'First', rssiDbm: -70 },
    { deviceId: 'c', name: 'Second', rssiDbm: -50 },
    { deviceId: 'a', name: 'Third', rssiDbm: -30 },
  ]);
});

test('starting during a scan starts no second one', async () => {
  const { app, scanCounts } = await startScan();

  await app.services.scanner.start();

  expect(scanCounts).toEqual({ started: 1, active: 1 });
  expect(getNames(app)).toEqual(['MJ-2041']);
});

test.each([
  ['bluetoothOff', { bluetoothState: 'off' }, { bluetoothState: 'on' }],
  ['permissionDenied', { permissionState: 'denied' }, { permissionState: 'granted' }],
  ['locationOff', { isLocationOn: false }, { isLocationOn: true }],
])('%s stays until it is solved, then the scan resumes', async (code, problem, solution) => {
  const { app, scanCounts } = await startScan(problem);
  app.phone.setForeground(true);
  await app.time.advance(20_000);
  expect(getScanProblem(getState(app))).toBe(code);

  app.phone.setForeground(false);
  app.simulator.setOptions(solution);
  expect(scanCounts.active).toBe(0);
  app.phone.setForeground(true);
  await app.time.advance(500);

  expect(getScanProblem(getState(app))).toBeNull();
  expect(getNames(app)).toEqual(['MJ-2041']);
  expect(scanCounts.active).toBe(1);
});

test('only a start shows the permission prompt', async () => {
  const app = await startApp({ permissionState: 'undetermined' });
  const { overlayStore } = app.simulator.bluetooth;
  app.phone.setForeground(true);
  await app.time.advance(500);
  expect(overlayStore.getState()).toBeNull();

  void app.services.scanner.start();

  expect(overlayStore.getState()).toBe('permissionPrompt');
});

test('a stop during the permission prompt prevents the scan', async () => {
  const { app, scanCounts } = await startScan({ permissionState: 'undetermined' });

  app.services.scanner.stop();
  app.simulator.setOptions({ permissionState: 'granted' });
  await app.time.advance(500);

  expect(scanCounts.started).toBe(0);
});

test.each([
  ['the background', (app) => app.phone.setForeground(false)],
  ['Bluetooth turning off', (app) => app.simulator.setOptions({ bluetoothState: 'off' })],
  ['a connection attempt', (app) => void app.services.connection.connect(CONTROLLER_DEVICE_ID)],
  ['disposal', (app) => void app.services.dispose()],
])('%s ends a scan', async (_description, interruptScan) => {
  const { app, scanCounts } = await startScan();

  interruptScan(app);

  expect(scanCounts.active).toBe(0);
  expect(getState(app).status).toBe('idle');
});

test('a completed scan does not resume in the foreground', async () => {
  const { app, scanCounts } = await startScan();
  await app.time.advance(10_000);

  app.phone.setForeground(true);
  await app.time.advance(500);

  expect(scanCounts.started).toBe(1);
});
