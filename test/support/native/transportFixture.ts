import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createSimulator } from '../../../dev/simulator/createSimulator';
import { CONTROLLER_DEVICE_ID, type SimulatorOptions } from '../../../dev/simulator/options';
import { createLineDecoder } from '../../../src/domain/protocol/framing';
import { createBleAdapters } from '../../../src/platform/native/ble/createBleAdapters';
import { nativeAppLifecycle } from '../../../src/platform/native/nativeAppLifecycle';
import { createServices } from '../../../src/services/createServices';
import { createFakePhone } from '../fakePhone';
import { createTestStorage } from '../testStorage';
import { createVirtualTime } from '../virtualTime';
import { installFakeNativeModules } from './fakeNativeModules';

/** The system versions whose Bluetooth rules differ, for the platform of the Jest project. */
export const SYSTEM_VERSIONS =
  Platform.OS === 'android'
    ? [30, 31].map((apiLevel) => ({ name: `Android API ${apiLevel}`, apiLevel }))
    : [{ name: 'iOS', apiLevel: null }];

// The manager is a singleton, and each test needs its own.
afterEach(() => BleManager.sharedInstance?.destroy());

/** The simulator's own transport, on virtual time. */
export function createSimulatorFixture(initialOptions: Partial<SimulatorOptions> = {}) {
  const time = createVirtualTime();
  const simulator = createSimulator({ clock: time.controllerClock, seed: 1, initialOptions });
  return { time, simulator, transport: simulator.transport, bluetooth: simulator.bluetooth };
}

/** The ble-plx adapters over the fake native module and the simulator, on virtual time. */
export function createBleFixture(apiLevel: number | null, options?: Partial<SimulatorOptions>) {
  const { time, simulator } = createSimulatorFixture(options);
  const nativeModules = installFakeNativeModules(simulator, time.controllerClock);
  return { time, simulator, ...nativeModules, ...createBleAdapters(time.appClock, apiLevel) };
}

export const requestAccess = ({ time, bluetooth }) => time.waitFor(bluetooth.requestAccess());

export function startScan({ transport }) {
  const listener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  return { ...listener, stop: transport.scan(listener) };
}

/** Starts an attempt. `frames` collects the decoded notifications. */
export function startAttempt({ transport }, { deviceId = CONTROLLER_DEVICE_ID, ...options } = {}) {
  const abortController = new AbortController();
  const frames = [];
  const listener = {
    onFragment: jest.fn(createLineDecoder((frame) => frames.push(frame))),
    onDisconnect: jest.fn(),
  };
  const result = transport.connect(
    deviceId,
    { timeoutMs: 3000, shouldRefreshGatt: false, signal: abortController.signal, ...options },
    listener,
  );
  // A test may inspect the rejection later.
  result.catch(() => {});
  return { ...listener, frames, result, abort: () => abortController.abort() };
}

export async function openConnection(fixture, options?) {
  const attempt = startAttempt(fixture, options);
  return { ...attempt, ...(await fixture.time.waitFor(attempt.result)) };
}

/** The real services, link and SQLite over the adapters of `fixture`. */
export async function startServices({ time, simulator, transport, bluetooth }) {
  const phone = createFakePhone(simulator.getPhoneBatteryStatus, Platform.OS === 'android');
  return createServices({
    ...phone.adapters,
    transport,
    bluetooth,
    alertPlayer: { play: async (alert) => simulator.logAlert(alert) },
    lifecycle: nativeAppLifecycle,
    clock: time.appClock,
    openSqlConnection: (await createTestStorage()).openConnection,
    createUuid: randomUUID,
  });
}
