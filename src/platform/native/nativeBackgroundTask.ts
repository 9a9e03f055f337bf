import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundTask } from '../backgroundTask';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function startService(apiLevel: number) {
  if (BackgroundService.isRunning()) return;
  // A denial only hides the notification; the service runs regardless.
  if (apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
  // Timers run while the headless task is pending, and `stop` is what ends it.
  await BackgroundService.start(() => new Promise(noop), {
    taskName: 'recording',
    taskTitle: 'Recording your ride',
    taskDesc: 'Mainjet keeps recording while the screen is locked.',
    taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
    foregroundServiceType: ['connectedDevice'],
  });
}

function createAndroidBackgroundTask(apiLevel: number): BackgroundTask {
  // A `stop` during the permission prompt must follow the start, or the service would outlive it.
  const mutex = new Mutex();
  return {
    canRunTimers: true,
    start: () => mutex.runExclusive(() => startService(apiLevel)),
    stop: () => mutex.runExclusive(() => BackgroundService.stop()),
  };
}

/** The `bluetooth-central` background mode wakes the app for each notification, with no request. */
const IOS_BACKGROUND_TASK: BackgroundTask = {
  canRunTimers: false,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};

export const nativeBackgroundTask =
  Platform.OS === 'android' ? createAndroidBackgroundTask(Platform.Version) : IOS_BACKGROUND_TASK;
