import { AppRegistry, NativeModules } from 'react-native';
import type { Clock } from '../../../src/platform/clock';

/** Implements the Android module of react-native-background-actions, and returns its state. */
export function installFakeBackgroundActions(clock: Clock) {
  const service = {
    /** `crashed` follows a stop between `startForegroundService` and `startForeground`. */
    status: 'stopped' as 'stopped' | 'starting' | 'running' | 'crashed',
    options: null,
    isTaskPending: false,
    /** False stops the service silently, as after a ForegroundServiceStartNotAllowedException. */
    isStartAllowed: true,
  };
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => void taskProviders.set(name, provider));

  async function runHeadlessTask() {
    if (service.status !== 'starting') return;
    Object.assign(service, { status: 'running', isTaskPending: true });
    await taskProviders.get(service.options.taskName)()();
    service.isTaskPending = false;
  }

  Object.assign(NativeModules.RNBackgroundActions, {
    async start(options) {
      if (!service.isStartAllowed) return;
      Object.assign(service, { status: 'starting', options });
      clock.startTimer(20, runHeadlessTask);
    },
    async stop() {
      if (service.status === 'starting') service.status = 'crashed';
      if (service.status === 'running') service.status = 'stopped';
    },
  });
  return service;
}
