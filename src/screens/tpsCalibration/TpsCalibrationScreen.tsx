import { EngineBadge } from '../../components/connection/EngineBadge';
import { Screen } from '../../components/layout/Screen';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { useCalibrationWizard } from './useCalibrationWizard';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { CaptureStep } from './CaptureStep';
import { PausedStep } from './PausedStep';
import { ReviewStep } from './ReviewStep';
import { StepProgress } from './StepProgress';
import { SweepStep } from './SweepStep';
import { WizardActions } from './WizardActions';

const STEP_COUNT = 3;
const STEP_NUMBERS = { closed: 1, open: 2, review: 3, sweep: 3 };

export function TpsCalibrationScreen() {
  const { calibrationWizard, dialogs } = useServices();
  const { step, rejection, writeState, pauseReason } = useCalibrationWizard();
  const stepNumber = STEP_NUMBERS[step.name];

  // The header's button, the system's back button and the swipe all go back one step.
  useLeaveGuard(step.name === 'open' || step.name === 'review', () => {
    if (writeState.status === 'writing') dialogs.showMessage(BLOCK_MESSAGES.operationActive);
    else calibrationWizard.goBack();
    return Promise.resolve(false);
  });

  function renderStep() {
    if (step.name === 'sweep') return <SweepStep range={step.range} canSweep={!pauseReason} />;
    // A pause replaces the whole step, so nothing asks for throttle unless the guard passes.
    if (pauseReason) return <PausedStep reason={pauseReason} step={step} />;
    switch (step.name) {
      case 'closed':
        return <CaptureStep closedRaw={null} rejection={rejection} />;
      case 'open':
        return <CaptureStep closedRaw={step.closedRaw} rejection={rejection} />;
      case 'review':
        return <ReviewStep range={step.range} writeStatus={writeState.status} />;
    }
  }

  return (
    <Screen
      title="Calibrate throttle"
      subtitle={step.name === 'sweep' ? 'Finished' : `Step ${stepNumber} of ${STEP_COUNT}`}
      headerRight={<EngineBadge />}
      footer={
        <WizardActions
          isPaused={pauseReason !== null}
          stepName={step.name}
          writeStatus={writeState.status}
        />
      }
    >
      <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
      {renderStep()}
    </Screen>
  );
}
