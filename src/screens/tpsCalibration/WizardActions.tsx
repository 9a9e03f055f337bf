import { Button, type ButtonProps } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { useAction } from '../../hooks/useAction';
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

  const captureProps = {
    label: 'Capture',
    isBusy: captureReading.isPending,
    onPress: captureReading.run,
  };
  const propsByStep: Record<CalibrationStep['name'], ButtonProps> = {
    closed: captureProps,
    open: captureProps,
    review: {
      testID: 'confirm-button',
      label: writeStatus === 'failed' ? 'Retry' : 'Write',
      icon: writeStatus === 'failed' ? 'redo' : 'upload',
      isBusy: isWriting,
      onPress: writeCalibration.run,
    },
    sweep: { label: 'Done', variant: 'primary', onPress: goBack },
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
