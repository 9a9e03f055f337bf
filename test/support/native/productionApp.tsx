import { act, fireEvent, render, screen } from '@testing-library/react-native';
import once from 'lodash/once';
import { AppRegistry, Platform } from 'react-native';
import { createSimulator } from '../../../dev/simulator/createSimulator';
import type { SimulatorOptions } from '../../../dev/simulator/options';
import { systemClock } from '../../../src/platform/native/systemClock';
import { createTestStorage } from '../testStorage';
import { installFakeExpoSqlite } from './fakeExpoSqlite';
import { installFakeNativeModules } from './fakeNativeModules';

const ANDROID_API_LEVEL = 36;
const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 30_000;
/** Longer than a screen transition or the bottom sheet's animation. */
const TRANSITION_DURATION_MS = 600;

/** Evaluates index.ts once per test file, so its adapters outlive a launch as they do an activity. */
const loadRootComponent = once(() => {
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_API_LEVEL);
  }
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getComponent();
});

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances time until `query`, such as `() => screen.getByText('Saved')`, stops throwing. */
export async function waitForResult<Result>(query: () => Result): Promise<Result> {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return query();
    } catch (error) {
      if (elapsedMs >= WAIT_TIMEOUT_MS) throw error;
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

async function pressElement(query) {
  fireEvent.press(await waitForResult(query));
  await advanceTime(TRANSITION_DURATION_MS);
}

export const pressButton = (name: string | RegExp) =>
  pressElement(() => screen.getByRole('button', { name }));

/** Presses the first visible element that has `testId`. */
export const pressTestId = (testId: string) => pressElement(() => screen.getAllByTestId(testId)[0]);

let consoleMessages: unknown[][];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void consoleMessages.push(parts));
  }
});

afterEach(async () => {
  // Testing Library has unmounted the app; the services release their native resources.
  await advanceTime(1000);
  jest.useRealTimers();
  expect(consoleMessages).toEqual([]);
});

/**
 * Renders index.ts on fake timers, with only native modules replaced: Bluetooth leads to a new
 * simulator and expo-sqlite to a new SQLite database. A console warning or error fails the test.
 */
export async function launchProductionApp(
  initialOptions: Partial<SimulatorOptions> = {},
  databaseFile?: Uint8Array,
) {
  const RootComponent = loadRootComponent();
  const storage = await createTestStorage(databaseFile);
  jest.useFakeTimers();
  const simulator = createSimulator({ clock: systemClock, seed: 1, initialOptions });
  installFakeExpoSqlite(storage);
  const nativeModules = installFakeNativeModules(simulator, systemClock);
  render(<RootComponent />);
  await advanceTime(0);

  return {
    ...nativeModules,
    simulator,
    storage,
    /** Scans, selects the controller and waits for the Dashboard. */
    async connectController() {
      await pressButton('Scan');
      await pressTestId('device-row');
      await waitForResult(() => screen.getByTestId('value-rpm'));
    },
    /** Unmounts the app and renders it again, with the same database and controller. */
    async relaunch() {
      screen.unmount();
      await advanceTime(1000);
      render(<RootComponent />);
      await advanceTime(0);
    },
  };
}
