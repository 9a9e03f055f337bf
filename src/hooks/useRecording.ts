import { useQuery } from '@tanstack/react-query';
import type { AutomaticStopReason } from '../domain/recording/session';
import type { RecordingState } from '../services/recording/recordingStore';
import { useAction, type Action } from './useAction';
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

/** True from a failure to save an ended ride until a retry succeeds. */
export function useIsSaveRetryable(): boolean {
  return useRecording(({ status, hasSaveFailed }) => status === 'saving' && hasSaveFailed);
}

/** Ends the recording, and then opens the name prompt unless the ride was empty. */
export function useEndSession(): Action {
  const { recorder } = useServices();
  const { promptForName } = useEntityDialogs('sessions');

  return useAction(async () => {
    const isRetry = recorder.store.getState().status === 'saving';
    const session = await recorder.stop();
    if (session && !isRetry) void promptForName(session, NAME_PROMPT_MESSAGE);
  });
}

export function useUnseenStopReason(): AutomaticStopReason | null {
  const { sessionLibrary } = useServices();
  const query = useQuery({
    queryKey: ['sessions', 'unseenStopReason'],
    queryFn: sessionLibrary.findUnseenStopReason,
  });
  return query.data ?? null;
}
