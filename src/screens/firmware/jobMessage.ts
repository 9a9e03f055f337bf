import type { NoticeProps } from '../../components/feedback/Notice';
import type { JobStatus } from '../../domain/firmware/firmwareJob';
import type { UserMessage } from '../../utils/appError';

export function getJobMessage({ state, error, toVersion }: JobStatus): NoticeProps & UserMessage {
  if (error) {
    return { tone: 'danger', title: 'Update failed', detail: `${error.title}. ${error.detail}` };
  }
  if (state === 'done') {
    const detail = `The controller restarted and now runs ${toVersion}.`;
    return { tone: 'success', title: 'Firmware updated', detail };
  }
  return {
    tone: 'secondary',
    title: 'Keep the ignition on',
    detail: 'Leave the engine off and Mainjet open.',
  };
}
