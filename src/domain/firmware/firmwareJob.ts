import type { UserMessage } from '../../utils/appError';

/** A job is `idle` until the map has been backed up. */
type FirmwareJobState = 'idle' | 'transferring' | 'verifying' | 'rebooting' | 'done' | 'failed';

/** One attempt to install an image. A retry is a new job. */
export interface FirmwareJob {
  id: string;
  deviceId: string;
  fromVersion: string;
  toVersion: string;
  /** In bytes, without the file's padding. */
  fileSize: number;
  /** As acknowledged by the controller. */
  bytesSent: number;
  /** The time that `bytesSent` took. */
  transferDurationMs: number;
  state: FirmwareJobState;
  /** False if there was no valid map to read. */
  isMapBackedUp: boolean;
  error: (UserMessage & { failedState: FirmwareJobState }) | null;
}

/** The fields that stay constant during the transfer. */
export type JobStatus = Omit<FirmwareJob, 'bytesSent' | 'transferDurationMs'>;

export function isJobActive(job: FirmwareJob | null): boolean {
  return job !== null && job.state !== 'done' && job.state !== 'failed';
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
