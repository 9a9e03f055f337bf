import type { Step } from '../../components/list/StepList';
import { createUnverifiedMapMessage, UNVERIFIED_MAP_MESSAGES } from '../../constants/mapMessages';
import { formatGridSize } from '../../domain/fuelMap/trimTable';
import type {
  WriteOutcome,
  WriteProgress,
  WriteReview,
} from '../../services/fuelMap/write/mapWriteStore';
import type { UserMessage } from '../../utils/appError';

const READ_BACK_DETAILS: Record<WriteOutcome['readBack'], string> = {
  written: 'Every cell matches',
  previous: 'It is the same map as before',
  other: 'It differs from the map that was sent',
  unavailable: 'The controller could not be read',
  unsaved: 'Your phone could not save the result',
};

function describeFailure({ entry, readBack }: WriteOutcome): UserMessage {
  if (readBack !== 'previous') {
    return (
      UNVERIFIED_MAP_MESSAGES[entry.outcome] ??
      createUnverifiedMapMessage('Nothing changed, so the earlier write is still not verified.')
    );
  }
  const detail = 'The controller holds the same map as before.';
  return entry.reply === 'ok'
    ? { title: 'Write not verified', detail: `Nothing changed. ${detail}` }
    : { title: 'Nothing changed', detail };
}

export function describeOutcome(
  outcome: WriteOutcome,
  { sendFailure }: WriteProgress,
): UserMessage {
  if (outcome.isVerified) {
    const isRestore = outcome.entry.origin === 'restore';
    return {
      title: 'Write verified',
      detail: isRestore ? 'The previous map is restored.' : 'This map now matches the ECU.',
    };
  }
  const { title, detail } = describeFailure(outcome);
  return { title, detail: sendFailure ? `${detail} ${sendFailure.detail}` : detail };
}

function describeBackupStep({ replaced }: WriteReview): Step {
  return !replaced.isValid
    ? { title: 'No backup', detail: 'The controller’s map was invalid', status: 'skipped' }
    : { title: 'Current map backed up', detail: 'Kept in the write log', status: 'done' };
}

function describeSendStep(
  { table }: WriteReview,
  { step, sendFailure }: WriteProgress,
  outcome?: WriteOutcome,
): Step {
  const detail = `${formatGridSize(table)} cells`;
  if (step === 'send') return { title: 'Sending the map', detail, status: 'running' };
  return sendFailure && !outcome?.isVerified
    ? { title: 'Map not confirmed', detail: sendFailure.title, status: 'failed' }
    : { title: 'Map sent', detail, status: 'done' };
}

function describeReadBackStep({ step }: WriteProgress, outcome?: WriteOutcome): Step {
  if (!outcome)
    return { title: 'Read back and compare', status: step === 'readBack' ? 'running' : 'waiting' };
  return {
    title: outcome.readBack === 'unavailable' ? 'Not read back' : 'Read back and compared',
    detail: READ_BACK_DETAILS[outcome.readBack],
    status: outcome.readBack === 'written' ? 'done' : 'failed',
  };
}

/** `progress.step` must be past `backup`. */
export function listSteps(
  review: WriteReview,
  progress: WriteProgress,
  outcome?: WriteOutcome,
): Step[] {
  return [
    { title: 'Engine stopped', detail: '0 rpm when the write began', status: 'done' },
    describeBackupStep(review),
    describeSendStep(review, progress, outcome),
    describeReadBackStep(progress, outcome),
  ];
}
