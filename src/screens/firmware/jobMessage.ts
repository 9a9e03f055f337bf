import type { JobStatus } from '../../domain/firmwareJob';
import type { UserMessage } from '../../utils/appError';

interface JobMessage extends UserMessage {
  tone: 'danger' | 'success' | 'secondary';
}

export function getJobMessage({ state, error, toVersion }: JobStatus): JobMessage {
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
