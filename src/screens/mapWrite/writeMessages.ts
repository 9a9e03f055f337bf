import type { Step } from '../../components/list/StepList';
import type { TableDiff, ValueChange } from '../../domain/fuelMap/tableDiff';
import { formatGridSize } from '../../domain/fuelMap/trimTable';
import type {
  WriteOutcome,
  WriteProgress,
  WriteReview,
} from '../../services/fuelMap/write/mapWriteStore';
import type { UserMessage } from '../../utils/appError';
import { formatRange } from '../../utils/format';

export function describeChangedRegion({ cellChanges, rpmChanges, tpsChanges }: TableDiff): string {
  if (cellChanges.length === 0) {
    return rpmChanges.length + tpsChanges.length === 0
      ? 'The controller already holds this map.'
      : 'Only breakpoints change.';
  }
  const rpmRange = formatRange(cellChanges.map(({ rpm }) => rpm));
  const tpsRange = formatRange(cellChanges.map(({ tpsPct }) => tpsPct));
  return `At ${rpmRange} rpm and ${tpsRange} % throttle.`;
}

function describeAxisChanges(axisName: string, changes: ValueChange[]): UserMessage | null {
  if (changes.length === 0) return null;
  const changeList = changes
    .map(({ oldValue, newValue }) => `${oldValue} → ${newValue}`)
    .join(', ');
  return {
    title: `${axisName} breakpoints change`,
    detail: `${changeList}. Their trims move with them.`,
  };
}

/** What the rider has to know before confirming, the most serious first. */
export function listWarnings({ leanRisk, rpmChanges, tpsChanges }: TableDiff): UserMessage[] {
  return [
    leanRisk && {
      title: 'Less fuel at high throttle',
      detail: `This removes ${leanRisk.removedPoints} points at ${leanRisk.rpm} rpm and ${leanRisk.tpsPct} % throttle. Running lean under load can damage the engine.`,
    },
    describeAxisChanges('RPM', rpmChanges),
    describeAxisChanges('TPS', tpsChanges),
  ].filter((warning) => warning !== null);
}

const READ_BACK_DETAILS: Record<WriteOutcome['readBack'], string> = {
  written: 'Every cell matches',
  previous: 'It is the previous map',
  other: 'It differs from the map that was sent',
  unavailable: 'The controller could not be read',
};

const UNVERIFIED_DETAILS: Record<WriteOutcome['readBack'], string> = {
  written: 'The controller reported an error, so it may not keep this map.',
  previous: 'The controller still holds the previous map.',
  other:
    'The controller holds a different map from the one sent. Do not ride until a write verifies.',
  unavailable:
    'Mainjet cannot tell which map the controller holds. Do not ride until a write verifies.',
};

export function describeOutcome(
  { isVerified, readBack }: WriteOutcome,
  { sendFailure }: WriteProgress,
): UserMessage {
  if (isVerified) return { title: 'Write verified', detail: 'This map now matches the ECU.' };
  const detail = [UNVERIFIED_DETAILS[readBack], sendFailure?.detail].filter(Boolean).join(' ');
  return { title: 'Write not verified', detail };
}

function describeBackupStep({ replaced }: WriteReview, { step }: WriteProgress): Step {
  if (step === 'backup') return { title: 'Backing up the current map', status: 'running' };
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
  if (step === 'backup') return { title: 'Send the map', detail, status: 'waiting' };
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

export function listSteps(
  review: WriteReview,
  progress: WriteProgress,
  outcome?: WriteOutcome,
): Step[] {
  return [
    { title: 'Engine stopped', detail: '0 rpm when the write began', status: 'done' },
    describeBackupStep(review, progress),
    describeSendStep(review, progress, outcome),
    describeReadBackStep(progress, outcome),
  ];
}
