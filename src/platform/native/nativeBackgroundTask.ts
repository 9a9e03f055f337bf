import { Platform } from 'react-native';
import type { BackgroundTask } from '../backgroundTask';
import { createForegroundService } from './foregroundService';
import { systemClock } from './systemClock';

/** The `bluetooth-central` background mode wakes the app for each notification, with no request. */
const IOS_BACKGROUND_TASK: BackgroundTask = {
  canRunTimers: false,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};

export const nativeBackgroundTask =
  Platform.OS === 'android'
    ? createForegroundService(systemClock, Platform.Version)
    : IOS_BACKGROUND_TASK;
