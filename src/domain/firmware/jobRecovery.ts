import type { UserMessage } from '../../utils/appError';
import type { FirmwareJob, StoredFirmwareJob } from './firmwareJob';
import { isSameVersion } from './firmwareVersion';

/** The job that an earlier launch left, because it was killed or its failure was not dismissed. */
export function recoverJob(storedJob: StoredFirmwareJob): FirmwareJob {
  const { state: failedState, toVersion } = storedJob;
  const wasImageSent = failedState === 'verifying' || failedState === 'rebooting';
  const message: UserMessage = wasImageSent
    ? {
        title: `Mainjet closed before the controller reported ${toVersion}`,
        detail: 'It checks when it next connects.',
      }
    : {
        title: `Firmware ${toVersion} was not installed`,
        detail: 'Choose the file again to restart the update.',
      };
  return {
    ...storedJob,
    state: 'failed',
    bytesSent: 0,
    transferDurationMs: 0,
    isMapBackedUp: false,
    areSettingsUnchanged: false,
    error: { ...message, kind: wasImageSent ? 'unconfirmed' : 'interrupted', failedState },
  };
}

/** Revises a failed job with the version that its controller reports on a later connection. */
export function settleJob(job: FirmwareJob, firmwareVersion: string): FirmwareJob {
  const { error, toVersion } = job;
  if (!error) return job;
  if (isSameVersion(firmwareVersion, toVersion)) return { ...job, state: 'done', error: null };
  if (error.kind !== 'unconfirmed') return job;
  const title = `The controller reports ${firmwareVersion}, not ${toVersion}`;
  return { ...job, error: { ...error, kind: 'interrupted', title, detail: 'Try again.' } };
}
