import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import type { AppDependencies } from '../src/platform/appDependencies';
import { openExpoSqlConnection } from '../src/platform/native/expoSqlConnection';
import { nativeAppLifecycle } from '../src/platform/native/nativeAppLifecycle';
import { systemClock } from '../src/platform/native/systemClock';
import { createBrowserHost } from './browser/createBrowserHost';
import { DevApp } from './DevApp';
import { startPersistentSimulator } from './persistentSimulator';
import { createSimulatedLifecycle } from './simulatedLifecycle';

const host = createBrowserHost();
const simulator = startPersistentSimulator(systemClock, host);

const dependencies: AppDependencies = {
  transport: simulator.transport,
  bluetooth: simulator.bluetooth,
  files: host.files,
  phone: { ...host.phone, getBatteryStatus: simulator.getPhoneBatteryStatus },
  backgroundTask: host.backgroundTask,
  clock: systemClock,
  lifecycle: createSimulatedLifecycle(nativeAppLifecycle, simulator),
  openSqlConnection: openExpoSqlConnection,
  createUuid: randomUUID,
};

globalThis.simulator = simulator;
globalThis.appDependencies = dependencies;

registerRootComponent(() => createElement(DevApp, { dependencies, simulator, host }));
