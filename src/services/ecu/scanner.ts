import type { BluetoothAvailability } from '../../platform/bluetoothAccess';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { createScanStore, type ScanState } from './scanStore';
import type { ServiceContext } from '../serviceContext';
import { createAdvertisementCollector } from './advertisementCollector';
import type { ConnectionManager } from './connectionManager';
import type { EcuLink } from './link/ecuLink';

const SCAN_DURATION_MS = 10_000;

interface Scanner {
  store: ReadonlyStore<ScanState>;
  /**
   * Asks for permission if needed, then scans. A scan that a problem or the background interrupts
   * starts again when that is over. A call during a scan has no effect.
   */
  start: () => Promise<void>;
  /** Ends the scan and keeps its results. */
  stop: () => void;
  /** Ends the scan and discards its results. */
  reset: () => void;
}

interface ScannerDependencies extends ServiceContext {
  link: EcuLink;
  connection: ConnectionManager;
}

export function createScanner(dependencies: ScannerDependencies): Scanner {
  const { link, connection, bluetooth, clock, lifecycle, backgroundErrors, onDispose } =
    dependencies;
  const store = createScanStore();
  /** True from `start` until the scan has completed or is stopped. */
  let isScanRequested = false;
  let releaseScan: (() => void) | null = null;

  function suspendScan() {
    if (!releaseScan) return;
    releaseScan();
    releaseScan = null;
    store.setState({ status: 'idle' });
  }

  function endScan(state: Partial<ScanState>) {
    isScanRequested = false;
    suspendScan();
    store.setState(state);
  }

  function resumeScan() {
    if (!isScanRequested || releaseScan || !lifecycle.isForeground()) return;
    store.setState({ status: 'scanning', advertisements: [] });
    const cancelTimer = clock.startTimer(SCAN_DURATION_MS, () => endScan({ status: 'completed' }));
    const unsubscribe = link.scan({
      onAdvertisement: createAdvertisementCollector(clock, (advertisements) =>
        store.setState({ advertisements }),
      ),
      onError({ code }) {
        suspendScan();
        store.setState({ failureCode: code });
      },
    });
    releaseScan = () => {
      cancelTimer();
      unsubscribe();
    };
  }

  function applyAvailability(availability: BluetoothAvailability | null) {
    store.setState({ availability, failureCode: null });
    if (availability === 'ready') resumeScan();
    else suspendScan();
  }

  /** Never prompts: on Android a prompt ends with a return to the foreground, which would loop. */
  function refreshAvailability() {
    bluetooth.getAvailability().then(applyAvailability).catch(backgroundErrors.emit);
  }

  const reset = () => endScan({ status: 'idle', advertisements: [] });

  onDispose(reset);
  onDispose(bluetooth.onAvailabilityChange(applyAvailability));
  onDispose(
    lifecycle.onForegroundChange((isForeground) => {
      // In the background, the timer that ends a scan may never fire.
      if (isForeground) refreshAvailability();
      else suspendScan();
    }),
  );
  onDispose(
    connection.store.subscribe(({ status }) => {
      if (status === 'connecting') endScan({ failureCode: null });
    }),
  );
  refreshAvailability();

  return {
    store,
    reset,
    stop: () => endScan({}),
    async start() {
      // Clears the failure of the previous attempt.
      connection.disconnect();
      isScanRequested = true;
      applyAvailability(await bluetooth.requestAccess());
    },
  };
}
