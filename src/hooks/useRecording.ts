import { useQuery } from '@tanstack/react-query';
import type { AutomaticStopReason } from '../domain/recording/session';
import type { RecordingState } from '../services/recording/recordingStore';
import { useEntityDialogs } from './useEntityDialogs';
import { useServices } from './useServices';
import { useStore } from './useStore';

const NAME_PROMPT_MESSAGE = {
  title: 'Name this ride',
  detail: 'If you cancel, the ride is kept under its date and time.',
};

export function useRecording<Selection>(select: (state: RecordingState) => Selection): Selection {
  return useStore(useServices().recorder.store, select);
}

/** Returns a function that ends the recording and then opens the name prompt. */
export function useEndSession(): () => Promise<void> {
  const { recorder, sessionLibrary } = useServices();
  const { promptForName } = useEntityDialogs('sessions');

  return async () => {
    const { status, sessionId } = recorder.store.getState();
    const shouldPrompt = status === 'recording' && sessionId !== null;
    const [session] = await Promise.all([
      shouldPrompt ? sessionLibrary.find(sessionId) : null,
      recorder.stop(),
    ]);
    if (session) void promptForName(session, NAME_PROMPT_MESSAGE);
  };
}

export function useUnseenStopReason(): AutomaticStopReason | null {
  const { sessionLibrary } = useServices();
  const query = useQuery({
    queryKey: ['sessions', 'unseenStopReason'],
    queryFn: sessionLibrary.findUnseenStopReason,
  });
  return query.data ?? null;
}
