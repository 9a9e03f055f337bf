import { useFocusEffect } from '@react-navigation/native';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Notice } from '../../components/feedback/Notice';
import { findTpsRaw } from '../../domain/tps/diagnostics';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useServices } from '../../hooks/useServices';
import type { CaptureRejection } from '../../services/tps/calibrationWizardStore';
import { describeRejection } from './captureMessages';
import { CountsTile } from './CountsTile';
import { SensorCard } from './SensorCard';
import { StepLayout } from './StepLayout';

const CLOSED_TEXT = {
  title: 'Close throttle',
  instruction:
    'Let go of the grip, with any fast-idle lever off, and wait until the reading settles.',
};

const OPEN_TEXT = {
  title: 'Open fully',
  instruction: 'Twist the grip to its stop and hold it there until the reading settles.',
};

interface CaptureStepProps {
  /** Null while the closed position is being captured. */
  closedRaw: number | null;
  rejection: CaptureRejection | null;
}

function TravelTile({ closedRaw }: { closedRaw: number }) {
  const tpsRaw = useDiagnostics(({ readings, isStale }) => (isStale ? null : findTpsRaw(readings)));
  const counts = tpsRaw === null ? null : tpsRaw - closedRaw;
  return <CountsTile label="Travel" icon="arrows-alt-h" tone="accent" counts={counts} />;
}

export function CaptureStep({ closedRaw, rejection }: CaptureStepProps) {
  useFocusEffect(useServices().throttleSampler.startSampling);
  const { title, instruction } = closedRaw === null ? CLOSED_TEXT : OPEN_TEXT;
  return (
    <StepLayout
      title={title}
      instruction={rejection ? undefined : instruction}
      notice={rejection && <Notice tone="warning" {...describeRejection(rejection)} />}
    >
      <SensorCard closedRaw={closedRaw} />
      {closedRaw !== null && (
        <EqualColumns>
          <CountsTile label="Closed" counts={closedRaw} />
          <TravelTile closedRaw={closedRaw} />
        </EqualColumns>
      )}
    </StepLayout>
  );
}
