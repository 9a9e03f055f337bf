import { formatCount, formatDateTime, formatDuration } from '../../utils/format';
import type { SpoofSettings } from '../tps/spoofSettings';
import type { ChannelKey, SensorValues } from '../ecu/telemetry';
import type { TpsRange } from '../tps/tpsCalibration';
import type { TrimTable } from '../fuelMap/trimTable';

export const MAX_SESSION_NAME_LENGTH = 60;
export const MAX_SESSION_DURATION_MS = 4 * 60 * 60 * 1000;
/** This long without a frame counts as a lost link. */
export const LINK_LOSS_TIMEOUT_MS = 30_000;

export interface Sample extends SensorValues {
  /** Milliseconds from the start of the session. Strictly increasing. */
  t: number;
}

/** The value to show. A reading beyond the sensor's range counts as the AFR. */
export function getChannelValue(sample: Sample, channelKey: ChannelKey): number | null {
  return channelKey === 'afr' ? (sample.afr ?? sample.overRangeAfr ?? null) : sample[channelKey];
}

/** The controller's settings during a ride. Every field is null if they did not stay the same. */
export interface ControllerSnapshot {
  /** Also null if the table was not read. */
  trimTable: TrimTable | null;
  tpsCalibration: TpsRange | null;
  spoofSettings: SpoofSettings | null;
}

export const UNKNOWN_SNAPSHOT: ControllerSnapshot = {
  trimTable: null,
  tpsCalibration: null,
  spoofSettings: null,
};

export type AutomaticStopReason = 'linkLost' | 'timeLimit' | 'appClosed';

/** A session without its snapshot. */
export interface SessionHeader {
  id: string;
  name: string;
  serial: string;
  /** The controller's BLE id during the recording. */
  deviceId: string;
  startedAt: string;
  /** `startedAt` plus the last sample's `t`, so that a clock change cannot distort the duration. */
  endedAt: string | null;
  sampleRateHz: number;
  sampleCount: number;
  state: 'recording' | 'complete' | 'interrupted';
  /** The hash of the snapshot's `trimTable`. */
  tableHash: string | null;
  /** True if part of the stored snapshot is unreadable. All of it then counts as unknown. */
  isDamaged: boolean;
}

export interface Session extends SessionHeader, ControllerSnapshot {}

export type NewSession = Omit<Session, 'tableHash' | 'isDamaged'>;

/** Null until the session has ended. */
export function formatSessionDuration({ startedAt, endedAt }: SessionHeader) {
  return endedAt === null ? null : formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}

/** Such as "22:34 · 20,317 samples". Null until the session has ended. */
export function formatSessionSize(session: SessionHeader) {
  const durationText = formatSessionDuration(session);
  return durationText && `${durationText} · ${formatCount(session.sampleCount, 'sample')}`;
}

/** The start time to show under the name; undefined if the name is that same text, as by default. */
export function formatSessionSubtitle({ name, startedAt }: SessionHeader): string | undefined {
  const startText = formatDateTime(startedAt);
  return startText === name ? undefined : startText;
}
