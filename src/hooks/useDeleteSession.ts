import type { SessionHeader } from '../domain/recording/session';
import { useAction, type Action } from './useAction';
import { useEntityDialogs } from './useEntityDialogs';
import { useServices } from './useServices';

/** Deletes `session` after a confirmation. `onDeleted` is not called if the rider cancels. */
export function useDeleteSession(session: SessionHeader, onDeleted?: () => void): Action {
  const { sessionLibrary } = useServices();
  const { confirmDeletion } = useEntityDialogs('sessions');

  return useAction(async () => {
    sessionLibrary.assertEnded(session.id);
    if (!(await confirmDeletion(session))) return;
    await sessionLibrary.delete(session.id);
    onDeleted?.();
  });
}
