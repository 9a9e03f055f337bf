import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import {
  createSpoofDraft,
  hasSpoofChanges,
  parseSpoofDraft,
  type SpoofDraft,
} from '../../domain/tps/spoofDraft';
import { useAction } from '../../hooks/useAction';
import { useSpoofSettings } from '../../hooks/useControllerSettings';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';

const CONFIRMATION_TITLES = {
  running: 'Write with the engine running?',
  unknown: 'Write while the engine may be running?',
};

export type SpoofForm = ReturnType<typeof useSpoofForm>;

/** The form follows the controller until the first edit. From then on only the rider changes it. */
export function useSpoofForm() {
  const { spoofWriter, phone } = useServices();
  const dialogs = useDialogs();
  const settings = useSpoofSettings();
  const writeState = useStore(spoofWriter.store);
  const [editedDraft, setEditedDraft] = useState<SpoofDraft | null>(null);
  const [wasSubmitRejected, setWasSubmitRejected] = useState(false);

  const draft = editedDraft ?? (settings && createSpoofDraft(settings));
  const parsedDraft = draft && parseSpoofDraft(draft);
  const hasChanges = editedDraft !== null && hasSpoofChanges(editedDraft, settings);
  const isWriting = writeState.status === 'writing';

  if (wasSubmitRejected && parsedDraft?.settings) setWasSubmitRejected(false);

  // Null after the first edit, so that a read-back does not change the identity of `editDraft`.
  const initialSettings = editedDraft ? null : settings;
  const editDraft = useCallback(
    (getChanges: (currentDraft: SpoofDraft) => Partial<SpoofDraft>) =>
      setEditedDraft((previousDraft) => {
        const currentDraft =
          previousDraft ?? (initialSettings && createSpoofDraft(initialSettings));
        return currentDraft && { ...currentDraft, ...getChanges(currentDraft) };
      }),
    [initialSettings],
  );

  const writeSettings = useAction(async () => {
    if (!parsedDraft?.settings) {
      setWasSubmitRejected(true);
      phone.playHaptic('rejection');
      return;
    }
    await spoofWriter.write(parsedDraft.settings, (engineState) =>
      dialogs.confirm({
        title: CONFIRMATION_TITLES[engineState],
        detail:
          'The throttle signal changes at once. Write only with the bike standing in neutral.',
        confirmLabel: 'Write anyway',
      }),
    );
  });

  useEffect(() => spoofWriter.reset, [spoofWriter]);
  useLeaveGuard(hasChanges || isWriting, async () => {
    if (isWriting) {
      dialogs.showMessage(BLOCK_MESSAGES.operationActive);
      return false;
    }
    return dialogs.confirmDiscard('Your spoof changes have not been written to the controller.');
  });

  return {
    draft,
    parsedDraft,
    hasChanges,
    wasSubmitRejected,
    writeState,
    editDraft,
    writeSettings,
  };
}
