import type { NoticeProps } from '../../components/feedback/Notice';
import type { SpoofForm } from './useSpoofForm';

/** The result of the latest tap on Write. */
export function describeSpoofOutcome(form: SpoofForm): NoticeProps | null {
  const { parsedDraft, wasSubmitRejected, writeState, hasChanges, check } = form;

  if (wasSubmitRejected && parsedDraft?.settings === null) {
    const fieldName = parsedDraft.throttleCap.isValid ? 'the marked row' : 'the throttle cap';
    return { tone: 'danger', title: 'Nothing was sent', detail: `Correct ${fieldName} first.` };
  }
  if (writeState.failure) return { tone: 'danger', ...writeState.failure };
  if (writeState.status === 'verified' && !hasChanges && !check) {
    return { tone: 'success', title: 'Spoof settings written', detail: 'Read back and verified.' };
  }
  return null;
}
