import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { hasUnsavedEdits } from '../../services/fuelMap/mapDraftStore';
import { formatCount } from '../../utils/format';

/**
 * Asks before the rider leaves unsaved edits, and deletes their stored copy on confirmation. It is
 * a component because activating a guard renders its caller a second time.
 */
export function DiscardGuard({ unsavedCount }: { unsavedCount: number }) {
  const { dialogs, mapEditor } = useServices();
  useLeaveGuard(unsavedCount > 0, async () => {
    // A covered editor does not render, so `unsavedCount` can predate a write that saved the edits.
    if (!mapEditor.store.getState().drafts.some(hasUnsavedEdits)) return true;
    const shouldDiscard = await dialogs.confirmDiscard(
      `Your edits to ${formatCount(unsavedCount, 'cell')} have not been saved.`,
    );
    if (shouldDiscard) mapEditor.discardStoredDraft().catch(dialogs.showError);
    return shouldDiscard;
  });
  return null;
}
