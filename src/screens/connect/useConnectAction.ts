import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** Connects to a device, then opens the Dashboard as soon as no other screen covers this one. */
export function useConnectAction(): Action<[deviceId: string]> {
  const { connection } = useServices();
  const navigation = useNavigation();
  const [hasConnected, setHasConnected] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (hasConnected) navigation.reset({ routes: [{ name: 'Dashboard' }] });
    }, [hasConnected, navigation]),
  );
  return useAction(async (deviceId) => setHasConnected(await connection.connect(deviceId)));
}
