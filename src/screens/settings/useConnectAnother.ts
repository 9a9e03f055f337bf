import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useDetailWithDelayNote } from './useDetailWithDelayNote';

/** Opens Connect. The controller stays linked until another connects, and Back reconnects it. */
export function useConnectAnother(): Action {
  const { connection, dialogs, operationLock, settings } = useServices();
  const navigation = useNavigation();
  const detail = useDetailWithDelayNote('This disconnects the current one and ends any recording.');
  const hasDisconnectedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasDisconnectedRef.current) connection.reconnect();
      hasDisconnectedRef.current = false;
    }, [connection]),
  );

  return useAction(async () => {
    const title = 'Connect another controller?';
    const isBusy = operationLock.store.getState() !== null;
    if (isBusy && !(await dialogs.confirm({ title, detail, confirmLabel: 'Continue' }))) return;
    await settings.releaseController();
    hasDisconnectedRef.current = true;
    navigation.navigate('Connect');
  });
}
