import { createStore } from 'zustand/vanilla';
import type { TelemetryFrame } from '../../domain/protocol/frames';
import { observeEngine, type EngineObservation } from '../../domain/ecu/engineObservation';
import { discardImpossibleValues } from '../../domain/ecu/sensorRanges';
import {
  STALE_AGE_MS,
  type EngineState,
  type SettledEngineState,
  type Telemetry,
} from '../../domain/ecu/telemetry';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { getAgeMs, getTimestamp, type CancelTimer } from '../../platform/clock';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { waitForState } from '../../store/waitForState';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { EcuLink } from './link/ecuLink';
import type { WidebandMonitor } from './widebandMonitor';

/** One display frame. Frames that arrive faster are coalesced, so a burst leaves no backlog. */
const MIN_STORE_UPDATE_INTERVAL_MS = 16;

export interface TelemetryState {
  /** The latest reading. It stays after a drop, as stale. */
  telemetry: Telemetry | null;
  isStale: boolean;
  engineState: EngineState;
}

export interface LiveData {
  /** The latest reading, for display. */
  store: ReadonlyStore<TelemetryState>;
  /** Every reading, with none coalesced. */
  onTelemetry: Subscribe<Telemetry>;
  /** Evaluated from the latest frame's timestamp, so it is right even if timers are suspended. */
  getEngineState: () => EngineState;
  /** True while the RPM is 0, but has not been for long enough to count as stopped. */
  isStopPending: () => boolean;
  /** Resolves once a pending stop is confirmed or interrupted, and at once if there is none. */
  waitForEngineState: () => Promise<SettledEngineState>;
}

interface LiveDataDependencies extends ServiceContext {
  link: EcuLink;
  connection: ConnectionManager;
  wideband: WidebandMonitor;
}

export function createLiveData(dependencies: LiveDataDependencies): LiveData {
  const { link, connection, wideband, clock, lifecycle, onDispose } = dependencies;
  const store = createStore<TelemetryState>(() => ({
    telemetry: null,
    isStale: true,
    engineState: 'unknown',
  }));
  const readings = createEmitter<Telemetry>();
  /** The latest reading of the current connection. */
  let latestTelemetry: Telemetry | null = null;
  let observation: EngineObservation | null = null;
  let lastStoreUpdateMs = -Infinity;
  let cancelTimer: CancelTimer | undefined;

  const getRemainingFreshMs = () =>
    latestTelemetry ? STALE_AGE_MS - getAgeMs(clock, latestTelemetry.receivedAt) : 0;

  const getEngineState = () =>
    observation && getRemainingFreshMs() > 0 ? observation.state : 'unknown';

  const isStopPending = () =>
    latestTelemetry?.rpm === 0 && ['running', 'checking'].includes(getEngineState());

  async function waitForEngineState() {
    const zeroSinceMs = observation?.zeroSinceMs;
    // The store coalesces frames, so an interruption may show only as a later `zeroSinceMs`.
    await waitForState(store, () => !isStopPending() || observation?.zeroSinceMs !== zeroSinceMs);
    const engineState = getEngineState();
    return engineState === 'checking' ? 'unknown' : engineState;
  }

  function scheduleStoreUpdate(delayMs: number) {
    cancelTimer?.();
    if (delayMs > 0) cancelTimer = clock.startTimer(delayMs, updateStore);
  }

  function updateStore() {
    const remainingFreshMs = getRemainingFreshMs();
    lastStoreUpdateMs = clock.getMonotonicMs();
    scheduleStoreUpdate(remainingFreshMs);
    store.setState((state) => ({
      telemetry: latestTelemetry ?? state.telemetry,
      isStale: remainingFreshMs <= 0,
      engineState: getEngineState(),
    }));
  }

  function handleFrame(frame: TelemetryFrame) {
    // Until `getInfo` has replied, it is unknown whether `tps` has a meaning.
    const { controller } = connection.store.getState();
    if (!controller) return;

    const isStoreUpdateScheduled =
      latestTelemetry !== null && latestTelemetry !== store.getState().telemetry;
    latestTelemetry = discardImpossibleValues({
      // Rounded up, so that only a true 0 counts as stopped.
      rpm: frame.rpm !== null && frame.rpm > 0 ? Math.ceil(frame.rpm) : frame.rpm,
      tpsPct: isCalibrated(controller.tpsCalibration) ? frame.tps : null,
      afr: wideband.store.getState() === 'idle' ? null : frame.afr,
      coolantC: frame.clt,
      intakeC: frame.iat,
      batteryV: frame.batteryV,
      uptimeMs: frame.uptimeMs,
      receivedAt: getTimestamp(clock),
    });
    observation = observeEngine(observation, latestTelemetry);
    const updateDelayMs =
      lastStoreUpdateMs + MIN_STORE_UPDATE_INTERVAL_MS - latestTelemetry.receivedAt.monotonicMs;
    readings.emit(latestTelemetry);
    if (updateDelayMs <= 0) updateStore();
    else if (!isStoreUpdateScheduled) scheduleStoreUpdate(updateDelayMs);
  }

  onDispose(() => cancelTimer?.());
  onDispose(link.onTelemetry(handleFrame));
  onDispose(lifecycle.onForegroundChange(updateStore));
  onDispose(
    connection.store.subscribe(({ controller, deviceId }, previousState) => {
      if (controller) return;
      latestTelemetry = observation = null;
      if (deviceId !== previousState.deviceId) store.setState({ telemetry: null });
      updateStore();
    }),
  );

  return {
    store,
    onTelemetry: readings.subscribe,
    getEngineState,
    isStopPending,
    waitForEngineState,
  };
}
