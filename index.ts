import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import type { AppDependencies } from './src/platform/appDependencies';
import { createBleAdapters } from './src/platform/native/ble/createBleAdapters';
import { openExpoSqlConnection } from './src/platform/native/expoSqlConnection';
import { nativeAppLifecycle } from './src/platform/native/nativeAppLifecycle';
import { nativeBackgroundTask } from './src/platform/native/nativeBackgroundTask';
import { nativeFileAccess } from './src/platform/native/nativeFileAccess';
import { nativePhone } from './src/platform/native/nativePhone';
import { systemClock } from './src/platform/native/systemClock';

const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;

const dependencies: AppDependencies = {
  ...createBleAdapters(systemClock, androidApiLevel),
  files: nativeFileAccess,
  phone: nativePhone,
  backgroundTask: nativeBackgroundTask,
  clock: systemClock,
  lifecycle: nativeAppLifecycle,
  openSqlConnection: openExpoSqlConnection,
  createUuid: randomUUID,
};

registerRootComponent(() => createElement(App, { dependencies }));
