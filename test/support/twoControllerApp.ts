import { createSimulator, type Simulator } from '../../dev/simulator/createSimulator';
import { CONTROLLER_DEVICE_ID, type SimulatorOptions } from '../../dev/simulator/options';
import { sleep } from '../../src/platform/clock';
import { startApp } from './testApp';

export const SECOND_DEVICE_ID = 'D4:3A:2C:20:41:02';
export const SECOND_SERIAL = 'MJ1-002042';

/** An unconnected app with two controllers in range, whose SQL statements can take virtual time. */
export async function startTwoControllerApp(
  options: Partial<SimulatorOptions> = {},
  { seed = 1, canRunBackgroundTimers = true, databaseFile = undefined } = {},
) {
  const initialOptions: Partial<SimulatorOptions> = { engineMode: 'off', ...options };
  const simulators: Record<string, Simulator> = {};
  let statementLatencyMs = 0;

  const app = await startApp(initialOptions, {
    seed,
    databaseFile,
    canRunBackgroundTimers,
    createOverrides({ transport, openSqlConnection }, { controllerClock: clock }) {
      simulators[SECOND_DEVICE_ID] = createSimulator({
        clock,
        seed: seed + 1,
        initialOptions: { ...initialOptions, serial: SECOND_SERIAL },
      });
      const addLatency =
        (runSql) =>
        async (...parameters) => {
          if (statementLatencyMs > 0) await sleep(clock, statementLatencyMs);
          return runSql(...parameters);
        };
      return {
        transport: {
          ...transport,
          connect: (deviceId, ...parameters) =>
            simulators[deviceId].transport.connect(CONTROLLER_DEVICE_ID, ...parameters),
        },
        async openSqlConnection(path) {
          const connection = await openSqlConnection(path);
          return {
            ...connection,
            runStatement: addLatency(connection.runStatement),
            runScript: addLatency(connection.runScript),
          };
        },
      };
    },
  });
  simulators[CONTROLLER_DEVICE_ID] = app.simulator;

  return Object.assign(app, {
    simulators,
    setStatementLatency: (latencyMs: number) => void (statementLatencyMs = latencyMs),
    async connectDevice(deviceId: string) {
      await app.time.waitFor(app.services.connection.connect(deviceId));
      await app.waitUntilLive();
    },
  });
}
