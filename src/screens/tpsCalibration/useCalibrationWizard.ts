import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useExternalValue, useStore } from '../../hooks/useStore';

/** The wizard's state. Its captures are discarded when the calling screen unmounts. */
export function useCalibrationWizard() {
  const { calibrationWizard, guards } = useServices();
  useEffect(() => calibrationWizard.restart, [calibrationWizard]);
  return {
    ...useStore(calibrationWizard.store),
    writeState: useStore(calibrationWizard.writeStore),
    pauseReason: useExternalValue(guards.onInputChange, calibrationWizard.getPauseReason),
  };
}
