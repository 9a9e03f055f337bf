import { Notice } from '../../components/Notice';
import { computeMaxShiftPct, LARGE_SHIFT_PCT, type TpsRange } from '../../domain/tpsCalibration';
import { useController } from '../../hooks/useConnection';
import { formatNumber } from '../../utils/format';
import { RangeComparison } from './RangeComparison';
import { StepLayout } from './StepLayout';

function ShiftNotice({ shiftPct }: { shiftPct: number | null }) {
  const title = 'A large change shifts the map’s throttle rows';
  if (shiftPct === null) {
    const detail =
      'There is no valid calibration to compare with. Check the mixture on your next ride.';
    return <Notice tone="secondary" title={title} detail={detail} />;
  }
  const shift = `the same grip position reads up to ${formatNumber(shiftPct, 1)} % differently`;
  return shiftPct >= LARGE_SHIFT_PCT ? (
    <Notice
      tone="warning"
      title={title}
      detail={`This one is large: ${shift}. Check the mixture on your next ride.`}
    />
  ) : (
    <Notice tone="secondary" title={title} detail={`This one is small: ${shift}.`} />
  );
}

export function ReviewStep({ range, hasFailed }: { range: TpsRange; hasFailed: boolean }) {
  const controllerRange = useController()?.tpsCalibration ?? null;
  const ranges = { controllerRange, capturedRange: range };
  if (hasFailed) {
    return (
      <StepLayout
        title="Write again"
        instruction="Until a write is verified, the bike runs on the values that the controller holds."
      >
        <RangeComparison headings={['Controller', 'Captured']} {...ranges} />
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
