import { waitForState } from '../../store/waitForState';
import type { EcuServices } from '../ecu/createEcuServices';

const TIMEOUT_MS = 5000;

/** Waits out a gap in the telemetry. If it lasts, the guards report it. */
export async function waitForEngineData({ connection, liveData, clock }: EcuServices) {
  const isSettled = () =>
    ['stopped', 'running'].includes(liveData.getEngineState()) ||
    connection.store.getState().controller === null;
  if (isSettled()) return;

  const timeout = new AbortController();
  const cancelTimer = clock.startTimer(TIMEOUT_MS, () => timeout.abort());
  await waitForState(liveData.store, isSettled, timeout.signal);
  cancelTimer();
}
