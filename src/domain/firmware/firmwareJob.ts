import type { UserMessage } from '../../utils/appError';

/** A job is `idle` until the controller's settings have been backed up. */
type FirmwareJobState = 'idle' | 'transferring' | 'verifying' | 'rebooting' | 'done' | 'failed';

export interface JobFailure extends UserMessage {
  /** `unconfirmed` means that the image was sent and the controller has not connected since. */
  kind: 'failed' | 'cancelled' | 'interrupted' | 'unconfirmed';
  failedState: FirmwareJobState;
}

/** The fields that survive a kill. */
export interface StoredFirmwareJob {
  id: string;
  serial: string;
  fromVersion: string;
  toVersion: string;
  /** In bytes, without the file's padding. */
  fileSize: number;
  state: FirmwareJobState;
  startedAt: string;
}

/** One attempt to install an image. A retry is a new job. */
export interface FirmwareJob extends StoredFirmwareJob {
  /** As acknowledged by the controller. */
  bytesSent: number;
  /** The time that `bytesSent` took. */
  transferDurationMs: number;
  /** False if there was no valid map to read. */
  isMapBackedUp: boolean;
  /** True only if map, calibration and spoof settings were read before and after, and are equal. */
  areSettingsUnchanged: boolean;
  error: JobFailure | null;
}

/** The fields that stay constant during the transfer. */
export type JobStatus = Omit<FirmwareJob, 'bytesSent' | 'transferDurationMs'>;

export function isJobActive(job: JobStatus | null): boolean {
  return job !== null && job.state !== 'done' && job.state !== 'failed';
}

export function isJobCancellable(job: JobStatus | null): boolean {
  return job?.state === 'idle' || job?.state === 'transferring';
}

/** Rounded down, so that 100 means every byte. */
export function getSentPct({ bytesSent, fileSize }: FirmwareJob): number {
  return Math.floor((bytesSent * 100) / fileSize);
}

/** Extrapolates the mean rate so far. Null until the first chunk is acknowledged. */
export function estimateRemainingMs(job: FirmwareJob): number | null {
  const { bytesSent, fileSize, transferDurationMs } = job;
  return bytesSent === 0 ? null : (transferDurationMs * (fileSize - bytesSent)) / bytesSent;
}
