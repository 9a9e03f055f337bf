import { Button, type ButtonProps } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/gestures';
import { useAction } from '../../hooks/useAction';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import type { CalibrationStep } from '../../services/tps/calibrationWizardStore';
import type { SettingWriteState } from '../../services/tps/settingWriteStore';

interface WizardActionsProps {
  stepName: CalibrationStep['name'];
  writeStatus: SettingWriteState['status'];
  isPaused: boolean;
}

export function WizardActions({ stepName, writeStatus, isPaused }: WizardActionsProps) {
  const { calibrationWizard } = useServices();
  const goBack = useGoBack();
  const isLandscape = useIsLandscape();
  const captureReading = useAction(calibrationWizard.capture);
  const writeCalibration = useAction(calibrationWizard.write);
  const isWriting = writeStatus === 'writing';
  // Capture, Write and Done share one position, so a double tap would otherwise skip a step.
  const canWrite = useDelayedFlag(stepName === 'review', DOUBLE_TAP_INTERVAL_MS);
  const canFinish = useDelayedFlag(stepName === 'sweep', DOUBLE_TAP_INTERVAL_MS);

  const captureProps = { label: 'Capture', onPress: captureReading.run };
  const propsByStep: Record<CalibrationStep['name'], ButtonProps> = {
    closed: captureProps,
    open: captureProps,
    review: {
      testID: 'confirm-button',
      label: writeStatus === 'failed' ? 'Retry' : 'Write',
      icon: writeStatus === 'failed' ? 'redo' : 'upload',
      isBusy: isWriting,
      isDisabled: !canWrite,
      onPress: writeCalibration.run,
    },
    sweep: {
      label: 'Done',
      variant: 'primary',
      isDisabled: !canFinish,
      onPress: goBack,
    },
  };

  const primaryButton = (
    <Button variant={isPaused ? 'secondary' : 'primary'} {...propsByStep[stepName]} />
  );
  const restartButton = (
    <Button label="Start again" isDisabled={isWriting} onPress={calibrationWizard.restart} />
  );
  return isLandscape ? (
    <EqualColumns>
      {restartButton}
      {primaryButton}
    </EqualColumns>
  ) : (
    <>
      {primaryButton}
      {restartButton}
    </>
  );
}
