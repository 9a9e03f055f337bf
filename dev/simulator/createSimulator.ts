import { createStore } from 'zustand/vanilla';
import { createLineDecoder, encodeFrame, encodeLine } from '../../src/domain/protocol/framing';
import type { AlertName } from '../../src/platform/alertPlayer';
import { sleep, type Clock } from '../../src/platform/clock';
import type { ConnectionListener } from '../../src/platform/ecuTransport';
import type { BatteryStatus } from '../../src/platform/phone';
import {
  commandFrameSchema,
  createCommandProcessor,
  type CommandFrame,
} from './controller/commandProcessor';
import { applyUpdate } from './controller/firmwareCommands';
import { createSensors } from './controller/sensors';
import { createTelemetryStream } from './controller/telemetryStream';
import { parseReplayCsv } from './engine/csvReplay';
import type { EngineConfig } from './engine/engineModel';
import type { FaultHooks } from './faults';
import { DEFAULT_OPTIONS, type SimulatorOptions } from './options';
import { createRadioLink, type RadioLink } from './radio/radioLink';
import { createSimulatedBluetoothAccess, getAvailability } from './radio/simulatedBluetoothAccess';
import { createSimulatedTransport } from './radio/simulatedTransport';
import { createRandom } from './random';

/** From the reply to `fwEnd` until the controller resets. */
const RESET_DELAY_MS = 200;
const SKIP_PAUSE_MS = 20;

export interface SimulatorConfig {
  clock: Clock;
  seed: number;
  initialOptions?: Partial<SimulatorOptions>;
  engineConfig?: EngineConfig;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** One simulated controller with its engine and radio, and the API that controls it. */
export function createSimulator({ clock, seed, initialOptions, engineConfig }: SimulatorConfig) {
  const options = createStore<SimulatorOptions>(() => ({ ...DEFAULT_OPTIONS, ...initialOptions }));
  const sensors = createSensors(options, clock, createRandom(seed), engineConfig);
  const stream = createTelemetryStream(options, sensors, clock);
  const commandLog: { timestampMs: number; frame: CommandFrame }[] = [];
  const alertLog: { timestampMs: number; alert: AlertName }[] = [];
  const repliesById = new Map<number, object>();
  let faults: FaultHooks = {};
  let activeRadio: RadioLink | null = null;
  let bootEndMs = -Infinity;

  function installFirmware(firmwareVersion: string) {
    bootEndMs = clock.getMonotonicMs() + RESET_DELAY_MS + options.getState().bootDurationMs;
    clock.startTimer(RESET_DELAY_MS, () => {
      if (!options.getState().shouldCorruptWrites) applyUpdate(options, firmwareVersion);
      reboot();
    });
  }

  function reboot() {
    bootEndMs = clock.getMonotonicMs() + options.getState().bootDurationMs;
    activeRadio?.drop();
    sensors.setUptimeMs(0);
  }

  function serveCommands(radio: RadioLink) {
    const processCommand = createCommandProcessor(options, sensors, installFirmware, repliesById);

    async function handleCommand(frame: CommandFrame) {
      commandLog.push({ timestampMs: clock.getWallMs(), frame });
      faults.onCommand?.(frame);
      if (radio.closedSignal.aborted) return;
      const reply = encodeFrame(processCommand(frame));
      const delayMs = faults.getReplyDelayMs?.(frame) ?? 0;
      if (!options.getState().isResponding || delayMs === Infinity) return;
      if (delayMs > 0) await sleep(clock, delayMs, radio.closedSignal);
      radio.queueFrame(reply);
    }

    radio.onWrite(
      createLineDecoder((json) => {
        const frame = commandFrameSchema.safeParse(json).data;
        if (frame) void handleCommand(frame);
      }),
    );
  }

  function acceptConnection(listener: ConnectionListener) {
    const radio = (activeRadio = createRadioLink(options, clock, () => faults, listener));
    const stopStream = stream.start(radio);
    serveCommands(radio);
    radio.closedSignal.addEventListener('abort', () => {
      stopStream();
      activeRadio = null;
    });
    return radio.phoneEnd;
  }

  function sendBurst(frameCount: number) {
    if (activeRadio) stream.sendBurst(activeRadio, frameCount);
  }

  /** Delivers a ride, or more of a replay, in bursts of a minute; the engine mode is kept. */
  async function skipAhead(minuteCount: number) {
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
      const { engineMode, telemetryRateHz } = options.getState();
      options.setState({ engineMode: 'ride' });
      sendBurst(60 * telemetryRateHz);
      // The app stores and renders between bursts.
      await sleep(clock, SKIP_PAUSE_MS);
      options.setState({ engineMode });
    }
  }

  /** Like real hardware, the controller takes one connection, so a leaked one blocks the next. */
  const isAdvertising = () =>
    options.getState().isReachable && !activeRadio && clock.getMonotonicMs() >= bootEndMs;

  options.subscribe((state) => {
    if (!state.isReachable || getAvailability(state) !== 'ready') activeRadio?.drop();
  });

  return {
    transport: createSimulatedTransport(options, clock, createRandom(seed + 1), {
      isAdvertising,
      acceptConnection,
    }),
    bluetooth: createSimulatedBluetoothAccess(options),
    optionsStore: options,
    getPhoneBatteryStatus: (): Promise<BatteryStatus> => {
      const { phoneBatteryFraction, isPhoneCharging } = options.getState();
      const chargeFraction = phoneBatteryFraction < 0 ? null : phoneBatteryFraction;
      return Promise.resolve({ chargeFraction, isCharging: isPhoneCharging });
    },

    /** Merges `changes`. Setting `engineMode` also ends a replay. */
    setOptions: (changes: Partial<SimulatorOptions>) => {
      if (changes.engineMode) stream.replayRows([]);
      options.setState(changes);
    },
    getState: options.getState,
    getCommandLog: () => [...commandLog],
    /** The dev entry calls this for each alert that the app sounds. */
    logAlert: (alert: AlertName) => void alertLog.push({ timestampMs: clock.getWallMs(), alert }),
    getAlertLog: () => [...alertLog],
    sendLine: (text: string) => activeRadio?.queueFrame(encodeLine(text)),
    sendBurst,
    skipAhead,
    replayCsv: (text: string) => stream.replayRows(parseReplayCsv(text)),
    isConnected: () => activeRadio !== null,
    /** Drops the link once; the controller stays reachable. */
    dropLink: () => activeRadio?.drop(),
    reboot,
    /** Replaces all fault hooks. */
    setFaults: (hooks: FaultHooks) => {
      faults = hooks;
    },
  };
}
