import type { Simulator } from '../../../dev/simulator/createSimulator';
import type { Clock } from '../../../src/platform/clock';
import { installFakeAndroidPermissions } from './fakeAndroidPermissions';
import { installFakeAppState } from './fakeAppState';
import { installFakeBackgroundActions } from './fakeBackgroundActions';
import { installFakeBlePlx } from './fakeBlePlx';
import { installFakeExpoAudio } from './fakeExpoAudio';
import { installFakeKeepAwake } from './fakeKeepAwake';

/** Replaces the fakes of any earlier test. `clock` times the native side, which is never suspended. */
export function installFakeNativeModules(simulator: Simulator, clock: Clock) {
  const setAppState = installFakeAppState();
  return {
    setAppState,
    audio: installFakeExpoAudio(clock),
    ble: installFakeBlePlx(simulator, clock),
    permissions: installFakeAndroidPermissions(simulator, clock, setAppState),
    activityWindow: installFakeKeepAwake(),
    foregroundService: installFakeBackgroundActions(clock),
  };
}
