import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import {
  createSpoofDraft,
  hasSpoofChanges,
  parseSpoofDraft,
  sortRows,
  type SpoofDraft,
} from '../../domain/tps/spoofDraft';
import type { ControllerCheck } from '../../domain/writeLog/controllerCheck';
import { useAction } from '../../hooks/useAction';
import { useControllerChecks } from '../../hooks/useControllerChecks';
import { useSpoofSettings } from '../../hooks/useControllerSettings';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const CONFIRMATION_TITLES = {
  running: 'Write with the engine running?',
  unknown: 'Write while the engine may be running?',
};

const UNVERIFIED_LEAVE_DIALOG = {
  title: 'Leave without a verified write?',
  detail:
    'The controller may hold the values that you sent, or others. Check them before you ride.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

const isSpoofCheck = ({ subject }: ControllerCheck) => subject === 'spoof';

export type SpoofForm = ReturnType<typeof useSpoofForm>;

/** The form follows the controller until the first edit. From then on only the rider changes it. */
export function useSpoofForm() {
  const { controllerChecks, dialogs, phone, spoofWriter } = useServices();
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  const settings = useSpoofSettings();
  const check = useControllerChecks()?.find(isSpoofCheck);
  const writeState = useStore(spoofWriter.store);
  const [editedDraft, setEditedDraft] = useState<SpoofDraft | null>(null);
  const [wasSubmitRejected, setWasSubmitRejected] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);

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
    Keyboard.dismiss();
    setEditedDraft(
      (typedDraft) => typedDraft && { ...typedDraft, rows: sortRows(typedDraft.rows) },
    );
    setSubmitCount((count) => count + 1);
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
    // `check` may still be loading directly after a write.
    const currentCheck = (await controllerChecks.list(serial)).find(isSpoofCheck);
    if (currentCheck?.kind === 'unverified') return dialogs.confirm(UNVERIFIED_LEAVE_DIALOG);
    return dialogs.confirmDiscard('Your spoof changes have not been written to the controller.');
  });

  return {
    draft,
    parsedDraft,
    hasChanges,
    check,
    submitCount,
    wasSubmitRejected,
    writeState,
    editDraft,
    writeSettings,
  };
}
