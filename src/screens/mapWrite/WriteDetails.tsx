import { memo } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { CellChangeList } from '../../components/fuelMap/CellChangeList';
import { ChangeSummary } from '../../components/fuelMap/ChangeSummary';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { StepList } from '../../components/list/StepList';
import type {
  WriteOutcome,
  WriteProgress,
  WriteReview,
} from '../../services/fuelMap/write/mapWriteStore';
import { listWarnings } from './reviewWarnings';
import { listSteps } from './writeMessages';

interface WriteDetailsProps {
  review: WriteReview;
  /** Absent until the backup has committed. */
  progress?: WriteProgress;
  outcome?: WriteOutcome;
}

/** The changes, with their warnings before the write and its steps from then on. */
export const WriteDetails = memo(function WriteDetails(props: WriteDetailsProps) {
  const { review, progress, outcome } = props;
  const { replaced } = review;
  const stepList = progress && <StepList steps={listSteps(review, progress, outcome)} />;
  const warnings = progress ? [] : listWarnings(review);
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
      {replaced.isValid ? (
        <SplitLayout
          leading={
            <ChangeSummary
              diff={replaced.diff}
              equalText="The controller already holds this map."
            />
          }
        >
          {stepList ?? <CellChangeList cellChanges={replaced.diff.cellChanges} />}
        </SplitLayout>
      ) : (
        (stepList ?? (
          <EmptyState
            icon="exclamation-triangle"
            tone="warning"
            title="The controller’s map is invalid"
            detail={`${replaced.violation.message} The controller’s map breaks this rule, so it cannot be compared or backed up. Writing replaces it for good.`}
          />
        ))
      )}
    </>
  );
});
