import { sleep } from '../../platform/clock';
import type { OperationLock } from '../guards/operationLock';
import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { EcuLink } from './link/ecuLink';
import { runWhileConnected } from './runWhileConnected';

const CHECK_INTERVAL_MS = 5000;

interface WatchdogDependencies extends ServiceContext {
  link: EcuLink;
  connection: ConnectionManager;
  operationLock: OperationLock;
}

/**
 * Detects a link that was lost without a disconnect event. After an interval with no frame it sends
 * `getInfo`, and reports a drop if that produces no frame either.
 */
export function startLinkWatchdog(dependencies: WatchdogDependencies): void {
  const { link, clock, connection, operationLock, onDispose } = dependencies;

  async function monitorLink(signal: AbortSignal) {
    while (!signal.aborted) {
      const { acceptedCount } = link.getFrameCounts();
      const isLinkIdle = () =>
        !signal.aborted &&
        operationLock.store.getState() !== 'firmwareUpdate' &&
        link.getFrameCounts().acceptedCount === acceptedCount;

      await sleep(clock, CHECK_INTERVAL_MS, signal);
      if (isLinkIdle()) await link.send('getInfo', {}, { isPoll: true }).catch(() => null);
      if (isLinkIdle()) link.reportDrop();
    }
  }

  onDispose(
    runWhileConnected(connection, () => {
      const monitoring = new AbortController();
      void monitorLink(monitoring.signal);
      return () => monitoring.abort();
    }),
  );
}
