import { createRandom } from '../../dev/simulator/random';
import { sleep } from '../../src/platform/clock';
import { SECOND_DEVICE_ID, startTwoControllerApp } from '../support/twoControllerApp';

const AXES = { rpmBreakpoints: [1000, 4000, 8000, 12000], tpsBreakpoints: [0, 12.5, 100] };
const TRACE_LENGTH = 40;

export type SoakContext = Awaited<ReturnType<typeof createSoakContext>>;

/** The app, the random source and the log that the actions and oracles of one run share. */
export async function createSoakContext(seed: number) {
  const { getUniform } = createRandom(seed);
  const getInteger = (min: number, max: number) => Math.floor(getUniform(min, max + 1));
  const createTable = () => ({
    ...AXES,
    cells: AXES.tpsBreakpoints.map(() => AXES.rpmBreakpoints.map(() => getInteger(-50, 50))),
  });

  // Odd seeds behave as Android does, and even seeds as iOS does.
  const app = await startTwoControllerApp(
    { trimTable: createTable(), telemetryRateHz: 8 },
    { seed, canRunBackgroundTimers: seed % 2 === 1 },
  );
  app.simulators[SECOND_DEVICE_ID].setOptions({
    trimTable: createTable(),
    firmwareVersion: '0.41.0',
    tpsCalibration: null,
    hasOptionalFields: false,
    mtu: 64,
  });

  const clock = app.time.controllerClock;
  const eventCounts: Record<string, number> = {};
  const trace: string[] = [];
  const violations: string[] = [];

  function logEvent(eventName: string, count = 1) {
    eventCounts[eventName] = (eventCounts[eventName] ?? 0) + count;
    trace.push(`${Math.round(clock.getMonotonicMs())} ms: ${eventName}`);
    if (trace.length > TRACE_LENGTH) trace.shift();
  }

  return {
    app,
    eventCounts,
    trace,
    violations,
    /** The first and the latest backup file since all data was deleted. */
    backups: [] as Uint8Array[],
    logEvent,
    getInteger,
    createTable,
    getNowMs: clock.getMonotonicMs,
    getBoolean: (probability = 0.5) => getUniform() < probability,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[getInteger(0, elements.length - 1)],
    createSpoofSettings: () => ({
      enabled: getUniform() < 0.5,
      throttleCap: getInteger(0, 99),
      rpmCorrection: [{ rpm: getInteger(0, 20_000), offsetPct: getInteger(-40, 40) / 2 }],
    }),
    /** Uses the controller's clock, which is never frozen. */
    sleepBetween: (minMs: number, maxMs: number, signal?: AbortSignal) =>
      sleep(clock, getInteger(minMs, maxMs), signal),
    /** Records a violation without throwing, because the app could catch a listener's exception. */
    checkInvariant(isSatisfied: unknown, message: string) {
      if (!isSatisfied) violations.push(`${Math.round(clock.getMonotonicMs())} ms: ${message}`);
    },
  };
}
