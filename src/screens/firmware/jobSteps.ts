import type { Step } from '../../components/list/StepList';
import type { JobStatus } from '../../domain/firmware/firmwareJob';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { formatCount } from '../../utils/format';

function describeBackup({ state, error, isMapBackedUp }: JobStatus) {
  const isPending = (error?.failedState ?? state) === 'idle';
  return isPending || isMapBackedUp ? 'Map, calibration and spoof' : 'Without the invalid map';
}

/** One step for each state that a running job passes through. */
export function getJobSteps(job: JobStatus): Step[] {
  const steps = [
    { state: 'idle', title: 'Back up the settings', detail: describeBackup(job) },
    { state: 'transferring', title: 'Send the file', detail: formatCount(job.fileSize, 'byte') },
    { state: 'verifying', title: 'Verify', detail: 'The controller checks every byte' },
    { state: 'rebooting', title: 'Reboot', detail: 'Version and settings are read back' },
  ].filter(({ state }) => state !== 'idle' || isFirmwareSupported(job.fromVersion));

  const currentState = job.error?.failedState ?? job.state;
  const currentIndex =
    job.state === 'done' ? steps.length : steps.findIndex(({ state }) => state === currentState);

  function getStatus(index: number): Step['status'] {
    if (index === currentIndex) return job.error ? 'failed' : 'running';
    return index < currentIndex ? 'done' : 'waiting';
  }
  return steps.map(({ title, detail }, index) => ({ title, detail, status: getStatus(index) }));
}
