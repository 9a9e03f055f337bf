import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Profiler } from 'react';
import { AppRegistry, AppState, Platform, ScrollView, type AppStateStatus } from 'react-native';
import { createSimulator } from '../../../dev/simulator/createSimulator';
import type { SimulatorOptions } from '../../../dev/simulator/options';
import { systemClock } from '../../../src/platform/native/systemClock';
import * as appRuntimeModule from '../../../src/services/appRuntime';
import { createTestStorage, type TestStorage } from '../testStorage';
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

/** A copy, so that a test can suspend the app's timers alone. */
const nativeClock = { ...systemClock };
const consoleMessages: unknown[][] = [];

/** Whatever a test does not take fails it. */
export const takeConsoleMessages = () => consoleMessages.splice(0);

for (const level of ['warn', 'error'] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    const isIgnored = IGNORED_WARNINGS.some((prefix) => String(parts[0]).startsWith(prefix));
    if (!isIgnored) consoleMessages.push(parts);
  });
}

// Reanimated subscribes to scroll events by view tag, which the mocked ScrollView lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

function loadEntry() {
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_API_LEVEL);
  }
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const createAppRuntime = jest.spyOn(appRuntimeModule, 'createAppRuntime');
  // The services then start with the first mount, when the fakes are installed.
  AppState.currentState = 'background';
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return { RootComponent: getComponent(), runtime: createAppRuntime.mock.results[0].value };
}

/** index.ts is evaluated once per test file, so its adapters and its runtime outlive a launch. */
const { RootComponent, runtime } = loadEntry();
const onCommit = jest.fn();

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

export const waitForText = (text: string | RegExp) => waitForResult(() => screen.getByText(text));

export const waitForTestId = (testId: string) => waitForResult(() => screen.getByTestId(testId));

export const enterText = async (testId: string, text: string) =>
  fireEvent.changeText(await waitForTestId(testId), text);

export const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

export function preparePickedFile(fileName: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ name: fileName, uri: file.uri }] });
}

/** As when Android creates the activity. */
export async function mountApp() {
  render(
    <Profiler id="app" onRender={onCommit}>
      <RootComponent />
    </Profiler>,
  );
  await advanceTime(STEP_DURATION_MS);
}

/** As when Android destroys the activity, and the process then runs without it for `durationMs`. */
export async function unmountApp(durationMs = 0) {
  await cleanupAsync();
  await advanceTimers(durationMs);
}

async function killApp() {
  await unmountApp();
  void runtime.store.getState().services?.dispose();
  await advanceTimers(1000);
}

function launchApp() {
  runtime.store.setState(runtime.store.getInitialState(), true);
  return mountApp();
}

afterEach(async () => {
  await killApp();
  jest.useRealTimers();
  expect(takeConsoleMessages()).toEqual([]);
});

/**
 * Renders index.ts on fake timers, with only native modules replaced: Bluetooth leads to a new
 * simulator and expo-sqlite to a new SQLite database. A console warning or error fails the test.
 */
export async function launchProductionApp(
  initialOptions: Partial<SimulatorOptions> = {},
  prepareStorage?: (storage: TestStorage) => void,
) {
  const storage = await createTestStorage();
  prepareStorage?.(storage);
  jest.useFakeTimers();
  const simulator = createSimulator({ clock: nativeClock, seed: 1, initialOptions });
  installFakeExpoSqlite(storage);
  const nativeModules = installFakeNativeModules(simulator, nativeClock);
  await launchApp();

  return {
    ...nativeModules,
    simulator,
    storage,
    getServices: () => runtime.store.getState().services,
    getCommitCount: () => onCommit.mock.calls.length,
    setAppState: (state: AppStateStatus) => act(() => nativeModules.setAppState(state)),
    /** Scans, selects the controller and waits for the Dashboard. */
    async connectController() {
      await pressButton('Scan');
      await pressTestId('device-row');
      await waitForResult(() => screen.getByTestId('value-rpm'));
    },
    /** Ends the process and starts another, with the same database and controller. */
    async relaunch() {
      await killApp();
      await launchApp();
    },
  };
}

export async function launchConnectedApp(options?: Partial<SimulatorOptions>) {
  const app = await launchProductionApp({ engineMode: 'off', ...options });
  await app.connectController();
  return app;
}

/** From the Dashboard, reads the controller's map and leaves one cell edited. */
export async function editMapCell(cellTestId: string, trimText: string) {
  await pressTestId('nav-maps');
  await pressButton('Read from ECU');
  await pressTestId('map-row');
  await pressTestId(cellTestId);
  await enterText('cell-input', trimText);
  await pressButton('Apply');
}
