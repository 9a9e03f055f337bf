import { IconButton } from '../../components/controls/IconButton';
import type { SessionHeader } from '../../domain/recording/session';
import { useEntityDialogs } from '../../hooks/useEntityDialogs';
import { useGoBack } from '../../hooks/useGoBack';
import { useDeleteSession } from '../../hooks/useDeleteSession';

export function SessionHeaderButtons({ session }: { session: SessionHeader }) {
  const goBack = useGoBack();
  const { promptForName } = useEntityDialogs('sessions');
  const deleteSession = useDeleteSession(session, goBack);

  return (
    <>
      <IconButton icon="pen" label="Rename" onPress={() => void promptForName(session)} />
      <IconButton
        icon="trash"
        label="Delete"
        isDisabled={deleteSession.isPending}
        onPress={deleteSession.run}
      />
    </>
  );
}
