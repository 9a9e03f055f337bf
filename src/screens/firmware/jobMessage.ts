import type { NoticeProps } from '../../components/feedback/Notice';
import type { JobFailure, JobStatus } from '../../domain/firmware/firmwareJob';
import { formatSubjects, type ControllerCheck } from '../../domain/writeLog/controllerCheck';
import { formatUserMessage } from '../../utils/appError';

const FAILURE_HEADINGS: Record<JobFailure['kind'], NoticeProps> = {
  failed: { tone: 'danger', title: 'Update failed' },
  cancelled: { tone: 'secondary', title: 'Update cancelled' },
  interrupted: { tone: 'warning', title: 'Update did not finish' },
  unconfirmed: { tone: 'warning', title: 'Update not confirmed yet' },
};

export function getJobMessage(job: JobStatus, checks: ControllerCheck[]): NoticeProps {
  const { state, error, toVersion, areSettingsUnchanged } = job;
  if (error) return { ...FAILURE_HEADINGS[error.kind], detail: formatUserMessage(error) };
  if (state !== 'done') {
    const detail = 'Leave the engine off and Mainjet open.';
    return { tone: 'secondary', title: 'Keep the ignition on', detail };
  }

  const title = 'Firmware updated';
  const versionText = `The controller now runs ${toVersion}.`;
  if (checks.length > 0) {
    const detail = `${versionText} Check its ${formatSubjects(checks)} before you ride.`;
    return { tone: 'warning', title, detail };
  }
  const comparison = areSettingsUnchanged
    ? ' Its map, calibration and spoof settings are as before.'
    : '';
  return { tone: 'success', title, detail: versionText + comparison };
}
