import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import type { SessionHeader } from '../../domain/session';
import { useDeleteSession, useSessionNamePrompt } from '../../hooks/useSessionDialogs';

export function SessionHeaderButtons({ session }: { session: SessionHeader }) {
  const navigation = useNavigation();
  const promptForName = useSessionNamePrompt();
  const deleteSession = useDeleteSession(session, () => {
    // The rider may have gone back while a long ride was being deleted.
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <IconButton
        icon="pen"
        label="Rename"
        onPress={() => promptForName(session, { title: 'Rename ride' })}
      />
      <IconButton
        icon="trash"
        label="Delete"
        isDisabled={deleteSession.isPending}
        onPress={deleteSession.run}
      />
    </>
  );
}
