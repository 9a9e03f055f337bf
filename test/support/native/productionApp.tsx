import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform, ScrollView, type AppStateStatus } from 'react-native';
import { createSimulator } from '../../../dev/simulator/createSimulator';
import type { SimulatorOptions } from '../../../dev/simulator/options';
import { systemClock } from '../../../src/platform/native/systemClock';
import { createTestStorage } from '../testStorage';
import { assertNativeTree } from './assertNativeTree';
import { installFakeExpoSqlite } from './fakeExpoSqlite';
import { installFakeNativeModules } from './fakeNativeModules';

const ANDROID_API_LEVEL = 36;
const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
const STEP_DURATION_MS = 100;
const WAIT_TIMEOUT_MS = 30_000;
/** Longer than a screen transition or the bottom sheet's animation. */
const TRANSITION_DURATION_MS = 600;
const IGNORED_WARNINGS = [
  // Caused by importing @react-navigation/stack.
  'InteractionManager has been deprecated',
  '[Reanimated] scrollTo() is not supported with Jest',
];

const consoleMessages: unknown[][] = [];

for (const level of ['warn', 'error'] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    const isIgnored = IGNORED_WARNINGS.some((prefix) => String(parts[0]).startsWith(prefix));
    if (!isIgnored) consoleMessages.push(parts);
  });
}

// Reanimated subscribes to scroll events by view tag, which the mocked ScrollView lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

function loadRootComponent() {
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_API_LEVEL);
  }
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

/** index.ts is evaluated once per test file, so its adapters outlive a launch. */
const RootComponent = loadRootComponent();

// With an empty cache, the first render also transforms React Native's lazily loaded modules.
jest.setTimeout(240_000);

const advanceTimers = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const laidOutElements = new WeakSet();

/** The test renderer computes no layout, and gauges, grids and charts wait for their size. */
function emitLayoutEvents() {
  const isPending = (element) =>
    element.type === 'View' && element.props.onLayout && !laidOutElements.has(element);
  for (const element of screen.UNSAFE_root.findAll(isPending)) {
    laidOutElements.add(element);
    fireEvent(element, 'layout', { nativeEvent: { layout: VIEW_LAYOUT }, persist() {} });
  }
}

/** Advances in steps, because React renders only at the end of each. Checks every rendered tree. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_DURATION_MS) {
    await advanceTimers(STEP_DURATION_MS);
    emitLayoutEvents();
    assertNativeTree(screen.toJSON());
  }
}

/** Advances time until `query`, such as `() => screen.getByText('Saved')`, stops throwing. */
export async function waitForResult<Result>(query: () => Result): Promise<Result> {
  for (let elapsedMs = 0; ; elapsedMs += STEP_DURATION_MS) {
    try {
      return query();
    } catch (error) {
      if (elapsedMs >= WAIT_TIMEOUT_MS) throw error;
    }
    await advanceTime(STEP_DURATION_MS);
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

async function renderRootComponent() {
  render(<RootComponent />);
  await advanceTime(STEP_DURATION_MS);
}

/** Also waits until the services have released their native resources. */
export async function unmountApp() {
  await cleanupAsync();
  await advanceTimers(1000);
}

afterEach(async () => {
  await unmountApp();
  jest.useRealTimers();
  expect(consoleMessages.splice(0)).toEqual([]);
});

/**
 * Renders index.ts on fake timers, with only native modules replaced: Bluetooth leads to a new
 * simulator and expo-sqlite to a new SQLite database. A console warning or error fails the test.
 */
export async function launchProductionApp(
  initialOptions: Partial<SimulatorOptions> = {},
  databaseFile?: Uint8Array,
) {
  const storage = await createTestStorage(databaseFile);
  jest.useFakeTimers();
  const simulator = createSimulator({ clock: systemClock, seed: 1, initialOptions });
  installFakeExpoSqlite(storage);
  const nativeModules = installFakeNativeModules(simulator, systemClock);
  await renderRootComponent();

  return {
    ...nativeModules,
    simulator,
    storage,
    setAppState: (state: AppStateStatus) => act(() => nativeModules.setAppState(state)),
    /** Scans, selects the controller and waits for the Dashboard. */
    async connectController() {
      await pressButton('Scan');
      await pressTestId('device-row');
      await waitForResult(() => screen.getByTestId('value-rpm'));
    },
    /** Unmounts the app and renders it again, with the same database and controller. */
    async relaunch() {
      await unmountApp();
      await renderRootComponent();
    },
  };
}
