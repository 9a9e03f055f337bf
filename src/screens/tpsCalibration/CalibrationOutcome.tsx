import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

/** Empty until a write has ended. */
export function CalibrationOutcome() {
  const { store, writeStore } = useServices().calibrationWizard;
  const isVerified = useStore(store, ({ step }) => step.name === 'sweep');
  const failure = useStore(writeStore, (state) => state.failure);
  if (failure) return <Notice tone="danger" {...failure} />;
  if (!isVerified) return null;
  return (
    <Notice
      tone="success"
      title="Calibration verified"
      detail="Written to the controller and read back."
    />
  );
}
