import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { PermissionsAndroid } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundOperation, BackgroundTask } from '../backgroundTask';
import { raceTimeout, TIMED_OUT, type Clock } from '../clock';
import { requestBluetoothPermissions } from './ble/androidPermissions';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
/** From this level, a `connectedDevice` service crashes an app that has no Bluetooth permission. */
const SERVICE_TYPE_CHECK_API_LEVEL = 34;
const START_TIMEOUT_MS = 10_000;

const NOTIFICATION_TEXTS = {
  recording: {
    taskTitle: 'Recording your ride',
    taskDesc: 'Mainjet keeps recording while the screen is locked.',
  },
  firmwareUpdate: {
    taskTitle: 'Updating the controller',
    taskDesc: 'Keep the ignition on and your phone near the bike.',
  },
};

async function requestServicePermissions(apiLevel: number) {
  if (apiLevel >= SERVICE_TYPE_CHECK_API_LEVEL && !(await requestBluetoothPermissions(apiLevel))) {
    throw new Error(`a connectedDevice service needs the Bluetooth permissions on API ${apiLevel}`);
  }
  // A denial only hides the notification; the service runs regardless.
  if (apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

/** Resolves once the service is in the foreground. Stopping it any earlier crashes the app. */
function startHeadlessTask(operation: BackgroundOperation) {
  return new Promise<void>((resolve, reject) => {
    function runTask() {
      resolve();
      // Timers run with the screen locked while this is pending; `stop` ends the task.
      return new Promise<void>(noop);
    }
    BackgroundService.start(runTask, {
      taskName: operation,
      ...NOTIFICATION_TEXTS[operation],
      taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  });
}

/** Android's background task. */
export function createForegroundService(clock: Clock, apiLevel: number): BackgroundTask {
  // A `stop` during the permission prompt must follow the start, or the service would outlive it.
  const mutex = new Mutex();

  async function startService(operation: BackgroundOperation) {
    if (BackgroundService.isRunning()) return;
    await requestServicePermissions(apiLevel);
    if ((await raceTimeout(clock, START_TIMEOUT_MS, startHeadlessTask(operation))) === TIMED_OUT) {
      await BackgroundService.stop();
      throw new Error(`headless task did not start within ${START_TIMEOUT_MS} ms`);
    }
  }

  return {
    canRunTimers: true,
    start: (operation) => mutex.runExclusive(() => startService(operation)),
    stop: () => mutex.runExclusive(() => BackgroundService.stop()),
  };
}
