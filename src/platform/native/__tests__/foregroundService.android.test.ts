import { createBleFixture } from '../../../../test/support/native/transportFixture';
import { createForegroundService } from '../foregroundService';

let task, time, permissions, service;

function createTask(apiLevel, options) {
  ({ time, permissions, foregroundService: service } = createBleFixture(apiLevel, options));
  task = createForegroundService(time.appClock, apiLevel);
}

afterEach(async () => {
  await time.waitFor(task.stop());

  expect(service).toMatchObject({ status: 'stopped', isTaskPending: false });
  expect(time.getAppTimerCount()).toBe(0);
});

test.each([
  [30, []],
  [31, []],
  [33, [['android.permission.POST_NOTIFICATIONS']]],
  [34, [['android.permission.POST_NOTIFICATIONS']]],
])('on API %i, runs a headless task although the rider denies %j', async (apiLevel, prompts) => {
  createTask(apiLevel);
  permissions.response = 'denied';

  await time.waitFor(task.start('recording'));
  await time.advance(60_000);

  expect(permissions.prompts).toEqual(prompts);
  expect(service).toMatchObject({
    status: 'running',
    isTaskPending: true,
    options: { foregroundServiceType: ['connectedDevice'] },
  });
});

test.each([31, 34])('on API %i, a stop waits for a pending start', async (apiLevel) => {
  createTask(apiLevel);

  await time.waitFor(Promise.all([task.start('recording'), task.stop()]));
  await time.advance(1000);

  expect(service.status).toBe('stopped');
});

test('starts again after a stop, and ignores a repeated start', async () => {
  createTask(31);
  await time.waitFor(Promise.all([task.start('recording'), task.stop(), task.start('recording')]));
  const { options } = service;

  await time.waitFor(task.start('recording'));

  expect(service).toMatchObject({ status: 'running', isTaskPending: true, options });
});

test('rejects if Android does not start the service, and can then be retried', async () => {
  createTask(31);
  service.isStartAllowed = false;
  await expect(time.waitFor(task.start('recording'))).rejects.toThrow('did not start');

  service.isStartAllowed = true;
  await time.waitFor(task.start('recording'));

  expect(service.status).toBe('running');
});

test('from API 34, does not start the service without the Bluetooth permissions', async () => {
  createTask(34, { permissionState: 'denied' });
  permissions.response = 'denied';

  await expect(time.waitFor(task.start('recording'))).rejects.toThrow(
    'needs the Bluetooth permissions',
  );

  expect(service.options).toBeNull();
});
