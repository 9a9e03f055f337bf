import type { NavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { isChangingController } from '../domain/guards/guards';
import { useServices } from '../hooks/useServices';

/**
 * Props for `NavigationContainer`. After an unmount during a write or an update, the next mount
 * opens the same screens, so that the rider sees its progress and outcome.
 */
export function useResumableNavigation() {
  const { operationLock, savedNavigation } = useServices();
  // The state is consumed here, so that a screen that fails to render is reopened only once.
  const [initialState] = useState(() => savedNavigation.take() as NavigationState | undefined);
  const stateRef = useRef(initialState);

  useEffect(
    () => () => {
      if (isChangingController(operationLock.store.getState()))
        savedNavigation.put(stateRef.current);
    },
    [operationLock, savedNavigation],
  );

  return {
    initialState,
    onStateChange(state: NavigationState | undefined) {
      stateRef.current = state;
    },
  };
}
