import { randomUUID } from 'node:crypto';
import { createSimulator } from '../../dev/simulator/createSimulator';
import type { EngineConfig } from '../../dev/simulator/engine/engineModel';
import { CONTROLLER_DEVICE_ID, type SimulatorOptions } from '../../dev/simulator/options';
import type { AppDependencies } from '../../src/platform/appDependencies';
import { createServices } from '../../src/services/createServices';
import { createFakePhone } from './fakePhone';
import { createTestStorage } from './testStorage';
import { createVirtualTime, type VirtualTime } from './virtualTime';

interface TestAppConfig {
  seed?: number;
  engineConfig?: EngineConfig;
  databaseFile?: Uint8Array;
  /** False behaves as iOS does. */
  canRunBackgroundTimers?: boolean;
  /** Returns the adapters that replace those in `defaults`. */
  createOverrides?: (defaults: AppDependencies, time: VirtualTime) => Partial<AppDependencies>;
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** The real services, link and SQLite against the simulator, on virtual time. */
export async function startApp(
  initialOptions: Partial<SimulatorOptions> = {},
  {
    seed = 1,
    engineConfig,
    databaseFile,
    canRunBackgroundTimers = true,
    createOverrides,
  }: TestAppConfig = {},
) {
  const time = createVirtualTime();
  const clock = time.controllerClock;
  const simulator = createSimulator({ clock, seed, initialOptions, engineConfig });
  const storage = await createTestStorage(databaseFile);
  const phone = createFakePhone(simulator.getPhoneBatteryStatus, canRunBackgroundTimers);
  const defaults: AppDependencies = {
    ...phone.adapters,
    transport: simulator.transport,
    bluetooth: simulator.bluetooth,
    alertPlayer: { play: async (alert) => simulator.logAlert(alert) },
    clock: time.appClock,
    databaseFiles: storage.databaseFiles,
    openSqlConnection: storage.openConnection,
    createUuid: randomUUID,
  };
  const dependencies = { ...defaults, ...createOverrides?.(defaults, time) };

  const app = {
    time,
    simulator,
    storage,
    phone,
    services: await createServices(dependencies),
    /** Discards the services with no chance to save, as a kill does, and starts new ones. */
    async restart() {
      await app.services.dispose();
      app.services = await createServices(dependencies);
    },
    /** Waits for the connection, a settled engine state and the automatic map read. */
    async waitUntilLive() {
      await time.advanceUntil(() => app.services.liveData.getEngineState() !== 'unknown');
      await time.advance(1000);
      await time.waitFor(app.services.liveData.waitForEngineState());
    },
    getAlertNames: () => simulator.getAlertLog().map(({ alert }) => alert),
    /** The `cmd` of each command that the controller has received. */
    getCommandNames: () => simulator.getCommandLog().map(({ frame }) => frame.cmd),
  };
  return app;
}

export async function startConnectedApp(...parameters: Parameters<typeof startApp>) {
  const app = await startApp(...parameters);
  await app.time.waitFor(app.services.connection.connect(CONTROLLER_DEVICE_ID));
  await app.waitUntilLive();
  return app;
}
