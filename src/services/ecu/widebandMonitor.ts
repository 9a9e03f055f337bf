import { createStore } from 'zustand/vanilla';
import { hasWidebandInStatus } from '../../domain/firmware/firmwareVersion';
import type { WidebandState } from '../../domain/ecu/telemetry';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { EcuLink } from './link/ecuLink';
import type { StartPolling } from './poller';
import { runWhileConnected } from './runWhileConnected';

const LEGACY_POLL_INTERVAL_MS = 2000;

export interface WidebandMonitor {
  store: ReadonlyStore<WidebandState>;
}

interface WidebandDependencies extends ServiceContext {
  link: EcuLink;
  connection: ConnectionManager;
  startPolling: StartPolling;
}

export function createWidebandMonitor(dependencies: WidebandDependencies): WidebandMonitor {
  const { link, connection, startPolling, onDispose } = dependencies;
  const store = createStore<WidebandState>(() => 'unknown');

  function applyFlag({ wb }: { wb?: 0 | 1 }) {
    if (wb !== undefined) store.setState(wb === 1 ? 'polling' : 'idle');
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
      if (!controller) store.setState('unknown');
    }),
  );

  return { store };
}
