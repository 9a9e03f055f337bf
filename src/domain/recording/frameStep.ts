import { LINK_LOSS_TIMEOUT_MS } from './session';
import type { Telemetry } from '../ecu/telemetry';
import { getElapsedMs } from '../ecu/timestamp';

/** Wall time that leads monotonic time by less than this is rounding or slew, not a suspension. */
const MIN_SUSPENSION_MS = 250;

export interface FrameTiming extends Pick<Telemetry, 'uptimeMs' | 'receivedAt'> {
  connectionNumber: number;
}

export interface FrameStep {
  durationMs: number;
  /** An `arrival` step includes the delays of the radio and the phone. */
  source: 'uptime' | 'arrival';
}

/** The time between the arrival of two consecutive frames, by the phone's clocks. Never negative. */
export function measureArrivalStepMs(previous: FrameTiming, current: FrameTiming): number {
  const elapsedMs = getElapsedMs(previous.receivedAt, current.receivedAt);
  // Between connections the phone may have slept for any time.
  if (current.connectionNumber !== previous.connectionNumber) return elapsedMs;

  // Each frame of a connection wakes the phone, so a long step in wall time alone is a clock change.
  const uptimeStepMs = (current.uptimeMs ?? -Infinity) - (previous.uptimeMs ?? Infinity);
  const isClockChange = elapsedMs >= LINK_LOSS_TIMEOUT_MS && uptimeStepMs < LINK_LOSS_TIMEOUT_MS;
  const monotonicStepMs = current.receivedAt.monotonicMs - previous.receivedAt.monotonicMs;
  const wasSuspended = elapsedMs - monotonicStepMs >= MIN_SUSPENSION_MS && !isClockChange;
  return wasSuspended ? elapsedMs : monotonicStepMs;
}
