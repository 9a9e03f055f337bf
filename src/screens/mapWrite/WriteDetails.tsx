import { Notice } from '../../components/Notice';
import { StepList } from '../../components/StepList';
import type { WriteOutcome, WriteProgress, WriteReview } from '../../store/mapWriteStore';
import { CellChangeList } from './CellChangeList';
import { ChangeSummary } from './ChangeSummary';
import { LandscapeColumns } from './LandscapeColumns';
import { listSteps, listWarnings } from './writeMessages';

interface WriteDetailsProps {
  review: WriteReview;
  /** Absent until the rider confirms. */
  progress?: WriteProgress;
  outcome?: WriteOutcome;
}

/** The changes, with their warnings before the confirmation and the write's steps after it. */
export function WriteDetails({ review, progress, outcome }: WriteDetailsProps) {
  const diff = review.replaced.isValid ? review.replaced.diff : null;
  return (
    <>
      {!progress &&
        listWarnings(review).map((warning) => (
          <Notice key={warning.title} tone="warning" {...warning} />
        ))}
      <LandscapeColumns>
        {diff && <ChangeSummary table={review.table} diff={diff} />}
        {progress ? (
          <StepList steps={listSteps(review, progress, outcome)} />
        ) : (
          diff && <CellChangeList cellChanges={diff.cellChanges} />
        )}
      </LandscapeColumns>
    </>
  );
}
