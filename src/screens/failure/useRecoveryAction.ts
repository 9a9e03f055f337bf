import { useState } from 'react';
import { getUserMessage, type UserMessage } from '../../utils/appError';

/** Replaces `useAction`, whose query client and dialogs are absent on a failure screen. */
export function useRecoveryAction() {
  const [actionFailure, setActionFailure] = useState<UserMessage | null>(null);
  function runAction(action: () => Promise<void>) {
    setActionFailure(null);
    action().catch((error: unknown) => setActionFailure(getUserMessage(error)));
  }
  return { actionFailure, runAction };
}
