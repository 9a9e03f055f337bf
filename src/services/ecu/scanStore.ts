import { createStore } from 'zustand/vanilla';
import type { BluetoothAvailability } from '../../platform/bluetoothAccess';
import type { Advertisement } from '../../platform/ecuTransport';
import type { TransportErrorCode } from '../../platform/transportError';

export interface ScanState {
  /** `completed` follows a scan that ran for its whole duration. */
  status: 'idle' | 'scanning' | 'completed';
  /** One for each controller, in the order of discovery. */
  advertisements: Advertisement[];
  /** Null until it is known, which can require the permission prompt. */
  availability: BluetoothAvailability | null;
  /** The error that ended the last scan. */
  failureCode: TransportErrorCode | null;
}

export const createScanStore = () =>
  createStore<ScanState>(() => ({
    status: 'idle',
    advertisements: [],
    availability: null,
    failureCode: null,
  }));

/** What prevents a scan or, if nothing does, what ended the last one. */
export function getScanProblem({
  availability,
  failureCode,
}: ScanState): TransportErrorCode | null {
  return availability === 'ready' ? failureCode : availability;
}
