import { createStore } from 'zustand/vanilla';
import type { CommandResult, DiagnosticReading } from '../../domain/protocol/commands';
import { STALE_AGE_MS } from '../../domain/ecu/telemetry';
import type { Timestamp } from '../../domain/ecu/timestamp';
import { getAgeMs, getTimestamp, type CancelTimer } from '../../platform/clock';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { EcuServices } from '../ecu/createEcuServices';

/** The controller's `getDiag` rows, which are the only source of raw throttle counts. */
export interface DiagnosticsState {
  /** The rows of the latest `getDiag` reply. They stay after a drop, as stale. */
  readings: DiagnosticReading[] | null;
  isStale: boolean;
}

export interface Diagnostics {
  store: ReadonlyStore<DiagnosticsState>;
  /** Every reply. After a gap, the store has turned stale before this emits. */
  onReadings: Subscribe<DiagnosticReading[]>;
  /** Polls while the app is in the foreground, until the returned function is called. */
  startAutoRefresh: (intervalMs: number) => () => void;
  /** Reads once. Unlike a poll, it rejects if it is blocked or fails. */
  refresh: () => Promise<void>;
  /** Updates `isStale` from the latest reply's timestamp, in case timers were suspended. */
  updateStaleness: () => void;
}

export function createDiagnostics(services: EcuServices): Diagnostics {
  const { link, guards, connection, clock, lifecycle, startPolling, onDispose } = services;
  const store = createStore<DiagnosticsState>(() => ({ readings: null, isStale: true }));
  const replies = createEmitter<DiagnosticReading[]>();
  const disposal = createEmitter();
  let receivedAt: Timestamp | null = null;
  let cancelStaleTimer: CancelTimer | undefined;

  function markStale() {
    cancelStaleTimer?.();
    if (!store.getState().isStale) store.setState({ isStale: true });
  }

  function updateStaleness() {
    if (receivedAt && getAgeMs(clock, receivedAt) >= STALE_AGE_MS) markStale();
  }

  function handleReply({ rows }: CommandResult<'getDiag'>) {
    updateStaleness();
    receivedAt = getTimestamp(clock);
    cancelStaleTimer?.();
    cancelStaleTimer = clock.startTimer(STALE_AGE_MS, markStale);
    store.setState({ readings: rows, isStale: false });
    replies.emit(rows);
  }

  function startAutoRefresh(intervalMs: number) {
    let stopPolling: (() => void) | null = null;
    function setPolling(shouldPoll: boolean) {
      stopPolling?.();
      stopPolling = shouldPoll ? startPolling('getDiag', intervalMs, handleReply) : null;
    }
    function stopAutoRefresh() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setPolling(false);
    }
    const unsubscribers = [
      lifecycle.onForegroundChange(setPolling),
      disposal.subscribe(stopAutoRefresh),
    ];
    setPolling(lifecycle.isForeground());
    return stopAutoRefresh;
  }

  onDispose(disposal.emit);
  onDispose(markStale);
  onDispose(lifecycle.onForegroundChange(updateStaleness));
  onDispose(
    connection.store.subscribe(({ controller, deviceId }, previousState) => {
      if (!controller) markStale();
      if (deviceId !== previousState.deviceId) store.setState({ readings: null });
    }),
  );

  return {
    store,
    onReadings: replies.subscribe,
    startAutoRefresh,
    updateStaleness,
    async refresh() {
      guards.assertAllowed('read');
      handleReply(await link.send('getDiag', {}));
    },
  };
}
