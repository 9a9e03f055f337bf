import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useConnection } from '../../hooks/useConnection';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { RestingView } from './resting/RestingView';
import { RidingView } from './riding/RidingView';

/** Also while reconnecting, or a phone on the handlebar would lock during a short drop. */
function useKeepAwakeWhileConnected() {
  const { phone } = useServices();
  const isActive = useConnection(({ status }) => status !== 'disconnected');
  useFocusEffect(
    useCallback(() => (isActive ? phone.keepScreenAwake() : undefined), [phone, isActive]),
  );
}

export function DashboardScreen() {
  useKeepAwakeWhileConnected();
  return useRecording(({ status }) => status === 'idle') ? <RestingView /> : <RidingView />;
}
