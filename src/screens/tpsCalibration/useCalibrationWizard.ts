import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

/** The wizard's state. Its captures are discarded when the calling screen unmounts. */
export function useCalibrationWizard() {
  const { calibrationWizard, guards } = useServices();
  useEffect(() => calibrationWizard.restart, [calibrationWizard]);
  return {
    ...useStore(calibrationWizard.store),
    writeState: useStore(calibrationWizard.writeStore),
    pauseReason: useSyncExternalStore(guards.onInputChange, calibrationWizard.getPauseReason),
  };
}
