import { ABORT_SEQUENCE } from '../../../domain/protocol/framing';
import { raceTimeout, TIMED_OUT, type Clock } from '../../../platform/clock';
import type { TransportConnection } from '../../../platform/ecuTransport';
import { TransportError } from '../../../platform/transportError';
import { splitBytes } from '../../../utils/bytes';

/** The first write of a connection waits for the phone's pairing prompt, which lasts up to 30 s. */
const FIRST_WRITE_TIMEOUT_MS = 35_000;
const WRITE_TIMEOUT_MS = 5000;

/** Writes `frame` in fragments. `shouldContinue` runs before each one; false or a throw aborts. */
export type WriteFrame = (
  frame: Uint8Array,
  shouldContinue: () => boolean,
  isFragmentLengthOdd?: boolean,
) => Promise<void>;

interface WriterListener {
  onFragmentWritten: () => void;
  /** Must close the connection: an unacknowledged write blocks all later ones. */
  onWriteTimeout: () => void;
}

export function createFrameWriter(
  connection: TransportConnection,
  clock: Clock,
  { onFragmentWritten, onWriteTimeout }: WriterListener,
): WriteFrame {
  let timeoutMs = FIRST_WRITE_TIMEOUT_MS;
  let hasPartialFrame = false;

  async function writeFragment(fragment: Uint8Array) {
    if ((await raceTimeout(clock, timeoutMs, connection.write(fragment))) === TIMED_OUT) {
      onWriteTimeout();
      throw new TransportError('disconnected');
    }
    timeoutMs = WRITE_TIMEOUT_MS;
    onFragmentWritten();
  }

  async function abortPartialFrame() {
    if (hasPartialFrame) await writeFragment(ABORT_SEQUENCE);
    hasPartialFrame = false;
  }

  return async (frame, shouldContinue, isFragmentLengthOdd) => {
    let fragmentByteCount = connection.maxFragmentByteCount;
    if (isFragmentLengthOdd && fragmentByteCount % 2 === 0) fragmentByteCount--;
    await abortPartialFrame();
    for (const fragment of splitBytes(frame, fragmentByteCount)) {
      if (!shouldContinue()) return;
      hasPartialFrame = true;
      await writeFragment(fragment);
    }
    hasPartialFrame = false;
  };
}
