import type { SpoofSettings } from './spoofSettings';
import type { SensorValues } from './telemetry';
import type { TpsRange } from './tpsCalibration';
import type { TrimTable } from './trimTable';

export const MAX_SESSION_NAME_LENGTH = 60;

export interface Sample extends SensorValues {
  /** Milliseconds from the start of the session. Strictly increasing. */
  t: number;
}

export interface Session {
  id: string;
  name: string;
  deviceId: string;
  startedAt: string;
  endedAt: string | null;
  sampleRateHz: number;
  sampleCount: number;
  state: 'recording' | 'complete' | 'interrupted';
  /** The controller's table during the ride; null if it was not read. */
  trimTable: TrimTable | null;
  tpsCalibration: TpsRange | null;
  spoofSettings: SpoofSettings | null;
}
