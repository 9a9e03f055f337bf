import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import type { AppDependencies } from '../src/platform/appDependencies';
import { nativeAppLifecycle } from '../src/platform/native/nativeAppLifecycle';
import { systemClock } from '../src/platform/native/systemClock';
import { createAppRuntime } from '../src/services/appRuntime';
import { DevApp } from './DevApp';
import { createBrowserHost } from './hosts/browserHost';
import type { DevHost } from './hosts/devHost';
import { startPersistentSimulator } from './persistentSimulator';
import { createSimulatedLifecycle } from './simulatedLifecycle';

function createRootComponent(host: DevHost) {
  const simulator = startPersistentSimulator(systemClock, host);

  const dependencies: AppDependencies = {
    transport: simulator.transport,
    bluetooth: simulator.bluetooth,
    files: host.files,
    phone: { ...host.phone, getBatteryStatus: simulator.getPhoneBatteryStatus },
    alertPlayer: {
      play(alert) {
        simulator.logAlert(alert);
        return host.alertPlayer.play(alert);
      },
    },
    backgroundTask: host.backgroundTask,
    clock: systemClock,
    lifecycle: createSimulatedLifecycle(nativeAppLifecycle, simulator),
    databaseFiles: host.databaseFiles,
    openSqlConnection: host.openSqlConnection,
    createUuid: randomUUID,
  };

  globalThis.simulator = simulator;
  globalThis.appDependencies = dependencies;
  const runtime = createAppRuntime(dependencies);
  return () => createElement(DevApp, { runtime, simulator, host });
}

// React holds a Suspense fallback for 300 ms, so only a phone's root suspends.
if (Platform.OS === 'web') {
  registerRootComponent(createRootComponent(createBrowserHost()));
} else {
  // The phone host imports native modules that throw when a browser evaluates them.
  const LazyRoot = lazy(async () => ({
    default: createRootComponent((await import('./hosts/phoneHost')).phoneHost),
  }));
  registerRootComponent(() => createElement(Suspense, null, createElement(LazyRoot)));
}
