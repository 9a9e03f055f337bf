import { createStore } from 'zustand/vanilla';
import { hasWidebandInStatus } from '../../domain/firmware/firmwareVersion';
import type { WidebandState } from '../../domain/ecu/telemetry';
import type { CancelTimer, Clock } from '../../platform/clock';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { EcuLink } from './link/ecuLink';
import type { StartPolling } from './poller';
import { runWhileConnected } from './runWhileConnected';

const LEGACY_POLL_INTERVAL_MS = 2000;
/** Longer than a poll interval and one retry. */
const STATE_LIFETIME_MS = 5000;

export interface WidebandMonitor {
  store: ReadonlyStore<WidebandState>;
}

interface WidebandDependencies extends ServiceContext {
  link: EcuLink;
  backgroundClock: Clock;
  connection: ConnectionManager;
  startPolling: StartPolling;
}

export function createWidebandMonitor(dependencies: WidebandDependencies): WidebandMonitor {
  const { link, backgroundClock, connection, startPolling, onDispose } = dependencies;
  const store = createStore<WidebandState>(() => 'unknown');
  let cancelExpiry: CancelTimer | undefined;

  function expireState() {
    cancelExpiry?.();
    store.setState('unknown');
  }

  function applyFlag({ wb }: { wb?: 0 | 1 }) {
    if (wb === undefined) return;
    cancelExpiry?.();
    cancelExpiry = backgroundClock.startTimer(STATE_LIFETIME_MS, expireState);
    store.setState(wb === 1 ? 'polling' : 'idle');
  }

  onDispose(
    link.onStatus((status) => {
      if (hasWidebandInStatus(status.fw)) applyFlag(status);
    }),
  );
  onDispose(
    runWhileConnected(connection, ({ firmwareVersion }) =>
      hasWidebandInStatus(firmwareVersion)
        ? undefined
        : startPolling('wbStatus', LEGACY_POLL_INTERVAL_MS, applyFlag),
    ),
  );
  // Covers a failed attempt too, which can have received a `status` frame.
  onDispose(
    connection.store.subscribe(({ controller }) => {
      if (!controller) expireState();
    }),
  );

  return { store };
}
