import { getMaxFragmentByteCount } from '../../../src/domain/protocol/gatt';
import { sleep, type Clock } from '../../../src/platform/clock';
import type { ConnectionListener, TransportConnection } from '../../../src/platform/ecuTransport';
import { TransportError } from '../../../src/platform/transportError';
import { splitBytes } from '../../../src/utils/bytes';
import { createEmitter, type Subscribe } from '../../../src/utils/emitter';
import type { FaultHooks } from '../faults';
import type { OptionsStore } from '../options';

export const INTERVALS_PER_WRITE = 2;
export const NOTIFICATIONS_PER_INTERVAL = 4;
const NOTIFICATION_QUEUE_CAPACITY = 16;

/** One simulated BLE connection. `phoneEnd` is the app's side; the rest is the controller's. */
export interface RadioLink {
  phoneEnd: TransportConnection;
  closedSignal: AbortSignal;
  onWrite: Subscribe<Uint8Array>;
  queueFrame: (frame: Uint8Array) => void;
  /** Drops the whole frame if the notification queue is full. */
  queueDroppableFrame: (frame: Uint8Array) => void;
  /** Delivers the queue and then `frames` now, regardless of the radio's rate. */
  deliverAtOnce: (frames: Uint8Array[]) => void;
  /** Ends the connection and reports its loss to the app. */
  drop: () => void;
}

export function createRadioLink(
  options: OptionsStore,
  clock: Clock,
  getFaults: () => FaultHooks,
  listener: ConnectionListener,
): RadioLink {
  const closure = new AbortController();
  const writes = createEmitter<Uint8Array>();
  const notificationQueue: Uint8Array[] = [];
  const connectedMs = clock.getMonotonicMs();
  let isNotifying = false;

  const isClosed = () => closure.signal.aborted;
  const getFragmentLimit = () => getMaxFragmentByteCount(options.getState().mtu);

  /** Connection events lie on a fixed grid, so a late timer does not delay the following ones. */
  function waitForConnectionEvents(eventCount: number) {
    const intervalMs = options.getState().connectionIntervalMs;
    const elapsedMs = clock.getMonotonicMs() - connectedMs;
    // The tolerance keeps a timer that fires slightly early in its own interval.
    const eventIndex = Math.floor(elapsedMs / intervalMs + 0.05) + eventCount;
    return sleep(clock, intervalMs > 0 ? eventIndex * intervalMs - elapsedMs : 0, closure.signal);
  }

  function deliverFragments(fragments: Uint8Array[]) {
    for (const fragment of fragments) {
      const isLost = isClosed() || getFaults().shouldLoseFragment?.('toApp', fragment);
      if (!isLost && !isClosed()) listener.onFragment(fragment);
    }
  }

  async function drainNotificationQueue() {
    isNotifying = true;
    while (notificationQueue.length > 0 && !isClosed()) {
      await waitForConnectionEvents(1);
      deliverFragments(notificationQueue.splice(0, NOTIFICATIONS_PER_INTERVAL));
    }
    isNotifying = false;
  }

  function queueFrame(frame: Uint8Array) {
    notificationQueue.push(...splitBytes(frame, getFragmentLimit()));
    if (!isNotifying) void drainNotificationQueue();
  }

  async function write(fragment: Uint8Array) {
    if (fragment.length > getFragmentLimit()) throw new TransportError('writeFailed');
    await waitForConnectionEvents(INTERVALS_PER_WRITE);
    const { pairingFailure } = options.getState();
    if (pairingFailure) throw new TransportError(pairingFailure);
    const isLost = isClosed() || getFaults().shouldLoseFragment?.('toController', fragment);
    if (isClosed()) throw new TransportError('disconnected');
    if (!isLost) writes.emit(fragment);
  }

  return {
    phoneEnd: {
      get maxFragmentByteCount() {
        return getFragmentLimit();
      },
      write,
      close: () => closure.abort(),
    },
    closedSignal: closure.signal,
    onWrite: writes.subscribe,
    queueFrame,
    queueDroppableFrame(frame) {
      if (notificationQueue.length < NOTIFICATION_QUEUE_CAPACITY) queueFrame(frame);
    },
    deliverAtOnce(frames) {
      deliverFragments(notificationQueue.splice(0));
      for (const frame of frames) deliverFragments(splitBytes(frame, getFragmentLimit()));
    },
    drop() {
      if (isClosed()) return;
      closure.abort();
      listener.onDisconnect();
    },
  };
}
