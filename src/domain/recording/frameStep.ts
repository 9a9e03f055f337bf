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

/** The time between two consecutive frames, from the most reliable clock. Never negative. */
export function measureFrameStep(previous: FrameTiming, current: FrameTiming): FrameStep {
  const elapsedMs = getElapsedMs(previous.receivedAt, current.receivedAt);
  // Between connections the controller may have rebooted, and the phone may have slept for any time.
  if (current.connectionNumber !== previous.connectionNumber) {
    return { durationMs: elapsedMs, source: 'arrival' };
  }

  if (previous.uptimeMs !== null && current.uptimeMs !== null) {
    const uptimeStepMs = current.uptimeMs - previous.uptimeMs;
    const isUnconfirmedLoss =
      uptimeStepMs >= LINK_LOSS_TIMEOUT_MS && elapsedMs < LINK_LOSS_TIMEOUT_MS;
    if (uptimeStepMs > 0 && !isUnconfirmedLoss) {
      return { durationMs: uptimeStepMs, source: 'uptime' };
    }
  }

  // Each frame of a connection wakes the phone, so a long step in wall time alone is a clock change.
  const monotonicStepMs = current.receivedAt.monotonicMs - previous.receivedAt.monotonicMs;
  const wasSuspended =
    elapsedMs - monotonicStepMs >= MIN_SUSPENSION_MS && elapsedMs < LINK_LOSS_TIMEOUT_MS;
  return { durationMs: wasSuspended ? elapsedMs : monotonicStepMs, source: 'arrival' };
}
