import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { Notice } from '../../components/feedback/Notice';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import type { BlockReason } from '../../domain/guards/guards';
import type { TpsRange } from '../../domain/tps/tpsCalibration';
import { useController } from '../../hooks/useConnection';
import type { CalibrationStep } from '../../services/tps/calibrationWizardStore';
import { CalibrationOutcome } from './CalibrationOutcome';
import { CountsTile, RangeTiles } from './CountsTile';
import { RangeComparison } from './RangeComparison';
import { StepLayout } from './StepLayout';

function PauseNotice({ reason }: { reason: BlockReason }) {
  if (reason === 'notConnected') return <ConnectionNotice />;
  if (reason === 'firmwareUnsupported') return <UnsupportedFirmwareNotice />;
  return <Notice tone="warning" {...BLOCK_MESSAGES[reason]} />;
}

/** After a failed write the engine may be running on other values than the captured ones. */
function UnverifiedRange({ range }: { range: TpsRange }) {
  const controller = useController();
  if (!controller) return <RangeTiles range={range} />;
  return <RangeComparison controllerRange={controller.tpsCalibration} capturedRange={range} />;
}

export function PausedStep({ reason, step }: { reason: BlockReason; step: CalibrationStep }) {
  const keptCaptures = step.name === 'closed' ? '' : ', with your captures kept';
  return (
    <StepLayout
      title="Paused"
      instruction={`Let go of the throttle. This step continues by itself${keptCaptures}.`}
      notice={<CalibrationOutcome />}
    >
      <PauseNotice reason={reason} />
      {step.name === 'open' && <CountsTile label="Closed" counts={step.closedRaw} />}
      {step.name === 'review' && <UnverifiedRange range={step.range} />}
    </StepLayout>
  );
}
