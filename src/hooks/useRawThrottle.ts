import { findTpsRaw } from '../domain/tps/diagnostics';
import { useDiagnostics, useDiagnosticsPolling } from './useDiagnostics';

/** Leaves radio time for telemetry at MTU 23, where one poll takes about 200 ms. */
const POLL_INTERVAL_MS = 300;

/** The throttle sensor's raw counts, polled while the component is mounted and in view. */
export function useRawThrottle(): { tpsRaw: number | null; isStale: boolean } {
  useDiagnosticsPolling(POLL_INTERVAL_MS);
  return {
    tpsRaw: useDiagnostics(({ readings }) => findTpsRaw(readings)),
    isStale: useDiagnostics(({ isStale }) => isStale),
  };
}
