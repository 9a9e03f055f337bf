import { describeUntestedRange, VERDICT_LABELS } from '../../../constants/verdictMessages';
import type { NextStep } from '../../../domain/report/nextStep';
import type { Tone } from '../../../theme/palette';
import type { UserMessage } from '../../../utils/appError';

interface StepMessage extends UserMessage {
  icon: string;
  tone?: Tone;
}

const STEP_MESSAGES: Record<NextStep['kind'], StepMessage> = {
  calibrate: {
    title: 'Calibrate the throttle',
    detail: 'Do this first, engine stopped',
    icon: 'sliders-h',
  },
  recordBaseline: {
    title: 'Record a baseline ride',
    detail: 'Tap to start, ride 15 minutes',
    icon: 'motorcycle',
  },
  checkMap: {
    title: 'Ride to check the new map',
    detail: 'Tap to start, ride 15 minutes',
    icon: 'motorcycle',
  },
  checkSettings: {
    title: 'Record a new baseline',
    detail: 'Throttle settings have changed',
    icon: 'motorcycle',
  },
  seeReport: { title: 'See how your ride went', detail: 'Open its report', icon: 'clipboard-list' },
};

export function describeNextStep(step: NextStep): StepMessage {
  if (step.kind !== 'seeReport' || !step.storedVerdict) return STEP_MESSAGES[step.kind];
  const { verdict, untestedRange } = step.storedVerdict;
  const untestedText = untestedRange && describeUntestedRange(untestedRange);
  const detail =
    verdict === 'onTarget'
      ? (untestedText ?? 'In the cells that you rode')
      : 'See your last ride’s report';
  return { ...VERDICT_LABELS[verdict], detail };
}
