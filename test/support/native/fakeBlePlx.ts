import mapValues from 'lodash/mapValues';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { Simulator } from '../../../dev/simulator/createSimulator';
import { sleep, type Clock } from '../../../src/platform/clock';
import { createFakeBleCentral } from './fakeBleCentral';
import { createFakeBlePeripheral } from './fakeBlePeripheral';
import { createBleRejection, type NativeBleError } from './nativeBleErrors';

/** Calls, results and events cross between threads in order, each with this delay. */
const BRIDGE_DELAY_MS = 1;

/**
 * Implements `NativeModules.BlePlx` over `simulator`, for the current platform, so that the
 * library's own JavaScript runs unchanged. It follows the library's Java and Swift source.
 */
export function installFakeBlePlx(simulator: Simulator, clock: Clock) {
  const calls: { name: string; parameters: unknown[] }[] = [];
  const overrides = new Map<string, () => unknown>();

  const emitEvent = (name: string, payload: unknown) =>
    clock.startTimer(BRIDGE_DELAY_MS, () => DeviceEventEmitter.emit(name, payload));
  const central = createFakeBleCentral(simulator, clock, emitEvent);
  const peripheral = createFakeBlePeripheral(simulator, clock, emitEvent);

  const bridgeMethod =
    (method, name) =>
    async (...parameters) => {
      calls.push({ name, parameters });
      const implementation = overrides.get(name) ?? method;
      overrides.delete(name);
      await sleep(clock, BRIDGE_DELAY_MS);
      try {
        return await implementation(...parameters);
      } finally {
        await sleep(clock, BRIDGE_DELAY_MS);
      }
    };
  const methods = mapValues({ ...central.methods, ...peripheral.methods }, bridgeMethod);
  Object.assign(NativeModules.BlePlx, methods, { destroyClient() {} });

  return {
    behavior: peripheral.behavior,
    isScanning: central.isScanning,
    /** Fails the notification subscription and keeps the link. */
    failMonitor: peripheral.failMonitor,
    /** Ends the link or attempt with the given native error. */
    endLink: peripheral.endLink,
    emitEvent,
    getCallNames: () => calls.map(({ name }) => name),
    /** The parameters of each call to the method `name`. */
    getCalls: (name: string) =>
      calls.filter((call) => call.name === name).map(({ parameters }) => parameters),
    failNextCall: (name: string, error: NativeBleError) =>
      overrides.set(name, () => Promise.reject(createBleRejection(error))),
    /** The next call to the method `name` has no effect and never settles. */
    blockNextCall: (name: string) => overrides.set(name, () => new Promise(() => {})),
    /** Counts the listeners of scans and connections. The state listener lasts as long as the app. */
    getListenerCount: () =>
      ['ScanEvent', 'ReadEvent', 'DisconnectionEvent'].reduce(
        (count, name) => count + DeviceEventEmitter.listenerCount(name),
        0,
      ),
  };
}
