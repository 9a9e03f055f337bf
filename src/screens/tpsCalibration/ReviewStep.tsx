import { Notice } from '../../components/feedback/Notice';
import {
  computeMaxShiftPct,
  LARGE_SHIFT_PCT,
  type TpsRange,
} from '../../domain/tps/tpsCalibration';
import { useController } from '../../hooks/useConnection';
import type { SettingWriteState } from '../../services/tps/settingWriteStore';
import { formatNumber } from '../../utils/format';
import { CalibrationOutcome } from './CalibrationOutcome';
import { RangeTiles } from './CountsTile';
import { RangeComparison } from './RangeComparison';
import { StepLayout } from './StepLayout';

function ShiftNotice({ shiftPct }: { shiftPct: number | null }) {
  const advice =
    'A large change shifts the map’s throttle rows, so check the mixture on your next ride.';
  if (shiftPct === null)
    return <Notice tone="secondary" title="First calibration" detail={advice} />;
  if (shiftPct === 0) return <Notice tone="secondary" title="Same values as before" />;

  const title = `Throttle reading moves by up to ${formatNumber(shiftPct, 1)}\u00A0%`;
  return shiftPct >= LARGE_SHIFT_PCT ? (
    <Notice tone="warning" title={title} detail={advice} />
  ) : (
    <Notice tone="secondary" title={title} detail="That is a small change." />
  );
}

interface ReviewStepProps {
  range: TpsRange;
  writeStatus: SettingWriteState['status'];
}

export function ReviewStep({ range, writeStatus }: ReviewStepProps) {
  const controllerRange = useController()?.tpsCalibration ?? null;
  const ranges = { controllerRange, capturedRange: range };
  if (writeStatus === 'writing') {
    return (
      <StepLayout
        title="Writing"
        instruction="Leave the ignition on and the engine off while Mainjet writes the values and reads them back."
      >
        <RangeTiles range={range} />
      </StepLayout>
    );
  }
  if (writeStatus === 'failed') {
    return (
      <StepLayout
        title="Write again"
        instruction="Until a write is verified, the bike runs on the values that the controller holds."
        notice={<CalibrationOutcome />}
      >
        <RangeComparison {...ranges} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      title="Review and write"
      instruction="You can let go of the grip."
      notice={<ShiftNotice shiftPct={computeMaxShiftPct(controllerRange, range)} />}
    >
      <RangeComparison headings={['Old', 'New']} {...ranges} />
    </StepLayout>
  );
}
