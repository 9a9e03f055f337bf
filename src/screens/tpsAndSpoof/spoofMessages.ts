import type { NoticeProps } from '../../components/feedback/Notice';
import type { SpoofForm } from './useSpoofForm';

/** The result of the latest tap on Write. */
export function describeSpoofOutcome(form: SpoofForm): NoticeProps | null {
  const { parsedDraft, wasSubmitRejected, writeState, hasChanges, check } = form;

  if (wasSubmitRejected && parsedDraft?.settings === null) {
    const row = parsedDraft.firstErrorRow;
    // On a short screen, the message under the row can stay out of view.
    const detail = row
      ? `Correct the marked row. ${row.rpm.message ?? row.offsetPct.message}`
      : 'Correct the throttle cap first.';
    return { tone: 'danger', title: 'Nothing was sent', detail };
  }
  if (writeState.failure) return { tone: 'danger', ...writeState.failure };
  if (writeState.status === 'verified' && !hasChanges && !check) {
    return { tone: 'success', title: 'Spoof settings written', detail: 'Read back and verified.' };
  }
  return null;
}
