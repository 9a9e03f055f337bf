import pick from 'lodash/pick';
import type { Clock } from '../src/platform/clock';
import type { DevHost } from './hosts/devHost';
import { createSimulator, type Simulator } from './simulator/createSimulator';
import { PERSISTENT_OPTION_NAMES, type SimulatorOptions } from './simulator/options';

const STORAGE_KEY = 'mainjet-simulator';
const SEED = 2041;

/** Creates a simulator that keeps its map, calibration, spoof settings and firmware across reloads. */
export function startPersistentSimulator(clock: Clock, host: DevHost): Simulator {
  const storedJson = host.storage.getItem(STORAGE_KEY) ?? '{}';
  const storedOptions = JSON.parse(storedJson) as Partial<SimulatorOptions>;
  const initialOptions = { ...storedOptions, ...host.initialOptions };
  const simulator = createSimulator({ clock, seed: SEED, initialOptions });

  function storeOptions(options: SimulatorOptions) {
    host.storage.setItem(STORAGE_KEY, JSON.stringify(pick(options, PERSISTENT_OPTION_NAMES)));
  }
  storeOptions(simulator.getState());
  simulator.optionsStore.subscribe(storeOptions);
  return simulator;
}
