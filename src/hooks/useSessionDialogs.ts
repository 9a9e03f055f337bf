import { parseNameInput } from '../domain/nameInput';
import { MAX_SESSION_NAME_LENGTH, type SessionHeader } from '../domain/session';
import type { PromptOptions } from '../store/dialogStore';
import { useAction, type Action } from './useAction';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that asks for a session's name. Dismissing the prompt changes nothing. */
export function useSessionNamePrompt() {
  const { sessions } = useServices().repositories;
  const dialogs = useDialogs();

  return (session: SessionHeader, wording: Pick<PromptOptions, 'title' | 'detail'>): void =>
    void dialogs.prompt({
      ...wording,
      fieldLabel: 'Ride name',
      initialText: session.name,
      confirmLabel: 'Save',
      parseText: (text) => parseNameInput(text, MAX_SESSION_NAME_LENGTH),
      submit: (name) => sessions.update(session.id, { name }),
    });
}

/** Deletes `session` after a confirmation. `onDeleted` is not called if the rider cancels. */
export function useDeleteSession(session: SessionHeader, onDeleted?: () => void): Action {
  const { sessionLibrary } = useServices();
  const dialogs = useDialogs();

  return useAction(async () => {
    sessionLibrary.assertEnded(session.id);
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this ride?',
      detail: `“${session.name}” will be removed from this phone. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sessionLibrary.delete(session.id);
    onDeleted?.();
  });
}
