import type { EngineState, Telemetry } from './telemetry';
import { getElapsedMs, type Timestamp } from './timestamp';

/** While the starter turns the engine, its RPM is 0 in some frames, so one frame proves nothing. */
const STOP_CONFIRMATION_MS = 1000;
/** During a longer gap between two frames the engine may have turned. Allows for a 1 Hz stream. */
const MAX_FRAME_GAP_MS = 1200;

/** What the frames up to the one at `receivedAt` say about the engine. */
export interface EngineObservation {
  state: EngineState;
  receivedAt: Timestamp;
  /** The monotonic time since which every frame has had RPM 0, or null if the latest has not. */
  zeroSinceMs: number | null;
}

export function observeEngine(
  lastObservation: EngineObservation | null,
  { rpm, receivedAt }: Pick<Telemetry, 'rpm' | 'receivedAt'>,
): EngineObservation {
  if (rpm !== 0) {
    return { state: rpm === null ? 'unknown' : 'running', receivedAt, zeroSinceMs: null };
  }

  const isConsecutive =
    lastObservation && getElapsedMs(lastObservation.receivedAt, receivedAt) <= MAX_FRAME_GAP_MS;
  const previous = isConsecutive ? lastObservation : null;
  const zeroSinceMs = previous?.zeroSinceMs ?? receivedAt.monotonicMs;
  const isConfirmed = receivedAt.monotonicMs - zeroSinceMs >= STOP_CONFIRMATION_MS;
  const unconfirmedState = previous?.state === 'running' ? 'running' : 'checking';
  return { state: isConfirmed ? 'stopped' : unconfirmedState, receivedAt, zeroSinceMs };
}
