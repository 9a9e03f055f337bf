import { PermissionsAndroid, type AppStateStatus } from 'react-native';
import type { Simulator } from '../../../dev/simulator/createSimulator';
import { sleep, type Clock } from '../../../src/platform/clock';

const PROMPT_DURATION_MS = 500;

/** Runtime permissions. Those for Bluetooth follow the simulator's `permissionState`. */
export function installFakeAndroidPermissions(
  simulator: Simulator,
  clock: Clock,
  setAppState: (state: AppStateStatus) => void,
) {
  const permissions = {
    /** The rider's response to the next prompts. */
    response: 'granted' as 'granted' | 'denied' | 'never_ask_again',
    /** The permissions of each request that reached the system. */
    prompts: [] as string[][],
  };
  let areNotificationsGranted = false;

  const isForNotifications = (name) => name === 'android.permission.POST_NOTIFICATIONS';
  const isGranted = (name) =>
    isForNotifications(name)
      ? areNotificationsGranted
      : simulator.getState().permissionState === 'granted';

  /** The system's activity pauses the app's, even when it denies without a dialog. */
  async function requestPermissions(names) {
    if (names.every(isGranted)) return 'granted';
    permissions.prompts.push(names);
    setAppState('background');
    await sleep(clock, PROMPT_DURATION_MS);
    const isAllowed = permissions.response === 'granted';
    if (names.some(isForNotifications)) areNotificationsGranted = isAllowed;
    else simulator.setOptions({ permissionState: isAllowed ? 'granted' : 'denied' });
    clock.startTimer(1, () => setAppState('active'));
    return permissions.response;
  }

  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => isGranted(name));
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation((name) => requestPermissions([name]));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    const result = await requestPermissions(names);
    return Object.fromEntries(names.map((name) => [name, result]));
  });
  return permissions;
}
