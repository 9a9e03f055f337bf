import type { Unsubscribe } from '../utils/emitter';
import type { TransportError } from './transportError';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface ScanListener {
  /** Called repeatedly for each controller in range. */
  onAdvertisement: (advertisement: Advertisement) => void;
  /** The scan has ended when this is called. */
  onError: (error: TransportError) => void;
}

export interface ConnectOptions {
  /** Limits the wait for the radio link. Null waits until the controller is in range. */
  timeoutMs: number | null;
  /** Discards the phone's cached GATT table, which a firmware update can outdate. */
  shouldRefreshGatt: boolean;
  /** Aborting rejects a pending attempt and leaves no connection. It has no effect afterwards. */
  signal: AbortSignal;
}

export interface ConnectionListener {
  /** One notification. Can be called before `connect` resolves. */
  onFragment: (fragment: Uint8Array) => void;
  /** Called at most once, when an established connection is lost. Never called after `close`. */
  onDisconnect: () => void;
}

export interface TransportConnection {
  maxFragmentByteCount: number;
  /** Resolves when the controller has acknowledged. The caller serializes writes and times them out. */
  write: (fragment: Uint8Array) => Promise<void>;
  /** Idempotent. No listener is called afterwards, and `connect` may be called again at once. */
  close: () => void;
}

/** Bytes to and from one controller. Every failure is a `TransportError`. */
export interface EcuTransport {
  scan: (listener: ScanListener) => Unsubscribe;
  /** Ends any scan, connects and subscribes to notifications. */
  connect: (
    deviceId: string,
    options: ConnectOptions,
    listener: ConnectionListener,
  ) => Promise<TransportConnection>;
}
