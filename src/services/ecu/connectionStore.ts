import { createStore } from 'zustand/vanilla';
import type { ControllerInfo } from '../../domain/ecu/device';
import type { TransportErrorCode } from '../../platform/transportError';

export interface ConnectedController extends ControllerInfo {
  deviceId: string;
  /** Increases with every connection, also to the same device. */
  connectionNumber: number;
}

/** `pending` lasts until a connection's first frame; `missing` follows a few seconds without one. */
export type TelemetryStatus = 'pending' | 'received' | 'missing';

export interface ConnectionState {
  /** `reconnecting` follows a drop or a failed attempt. No attempt is pending when `disconnected`. */
  status: 'disconnected' | 'connecting' | 'reconnecting' | 'connected';
  /** The device of the connection or of the latest attempt; null after a deliberate disconnect. */
  deviceId: string | null;
  /** From 1 while connecting or reconnecting, otherwise 0. */
  attemptNumber: number;
  /** Why the status is `disconnected`, unless that was deliberate. */
  failureCode: TransportErrorCode | null;
  /** Non-null exactly while the status is `connected`. */
  controller: ConnectedController | null;
  /** Stays `missing` during the attempts that it has caused. */
  telemetryStatus: TelemetryStatus;
}

export const DISCONNECTED_STATE: ConnectionState = {
  status: 'disconnected',
  deviceId: null,
  attemptNumber: 0,
  failureCode: null,
  controller: null,
  telemetryStatus: 'pending',
};

export const createConnectionStore = () => createStore<ConnectionState>(() => DISCONNECTED_STATE);
