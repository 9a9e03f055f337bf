import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { TRANSPORT_ERROR_MESSAGES } from '../../platform/transportError';
import { MAX_ATTEMPT_COUNT } from '../../services/ecu/attemptPlans';
import type { ConnectionState } from '../../services/ecu/connectionStore';
import type { UserMessage } from '../../utils/appError';

const RECONNECTING_TEXT = 'Disconnected — reconnecting';

/** Null while data arrives. */
export function describeConnectionProblem(state: ConnectionState): UserMessage | null {
  const { status, attemptNumber, failureCode, telemetryStatus } = state;
  if (telemetryStatus === 'missing') {
    const detail =
      status === 'connected'
        ? 'Is the ignition on?'
        : `${RECONNECTING_TEXT} (${attemptNumber}/${MAX_ATTEMPT_COUNT})`;
    return { title: BLOCK_MESSAGES.noData.title, detail };
  }
  switch (status) {
    case 'connected':
      return null;
    case 'connecting':
      return { title: 'Looking for your controller', detail: 'Turn the ignition on.' };
    case 'reconnecting':
      return {
        title: RECONNECTING_TEXT,
        detail: `Attempt ${attemptNumber} of ${MAX_ATTEMPT_COUNT}. Is the ignition on?`,
      };
    case 'disconnected':
      return failureCode ? TRANSPORT_ERROR_MESSAGES[failureCode] : BLOCK_MESSAGES.notConnected;
  }
}
