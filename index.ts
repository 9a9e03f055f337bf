import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { createBleAdapters } from './src/platform/native/ble/createBleAdapters';
import { openExpoSqlConnection } from './src/platform/native/expoSqlConnection';
import { createNativeAlertPlayer } from './src/platform/native/nativeAlertPlayer';
import { nativeAppLifecycle } from './src/platform/native/nativeAppLifecycle';
import { nativeBackgroundTask } from './src/platform/native/nativeBackgroundTask';
import { nativeDatabaseFiles } from './src/platform/native/nativeDatabaseFiles';
import { nativeFileAccess } from './src/platform/native/nativeFileAccess';
import { nativePhone } from './src/platform/native/nativePhone';
import { systemClock } from './src/platform/native/systemClock';
import { installErrorHandler } from './src/platform/native/uncaughtErrors';
import { createAppRuntime } from './src/services/appRuntime';

const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;

const runtime = createAppRuntime({
  ...createBleAdapters(systemClock, androidApiLevel),
  files: nativeFileAccess,
  phone: nativePhone,
  alertPlayer: createNativeAlertPlayer(),
  backgroundTask: nativeBackgroundTask,
  clock: systemClock,
  lifecycle: nativeAppLifecycle,
  databaseFiles: nativeDatabaseFiles,
  openSqlConnection: openExpoSqlConnection,
  createUuid: randomUUID,
});

installErrorHandler(systemClock, runtime.logUncaughtError);
registerRootComponent(() => createElement(App, { runtime }));
