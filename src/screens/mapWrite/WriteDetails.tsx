import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { StepList } from '../../components/list/StepList';
import type {
  WriteOutcome,
  WriteProgress,
  WriteReview,
} from '../../services/fuelMap/write/mapWriteStore';
import { CellChangeList } from './CellChangeList';
import { ChangeSummary } from './ChangeSummary';
import { listSteps, listWarnings } from './writeMessages';

interface WriteDetailsProps {
  review: WriteReview;
  /** Absent until the rider confirms. */
  progress?: WriteProgress;
  outcome?: WriteOutcome;
}

/** The changes, with their warnings before the confirmation and the write's steps after it. */
export function WriteDetails({ review, progress, outcome }: WriteDetailsProps) {
  const { table, replaced } = review;
  const stepList = progress && <StepList steps={listSteps(review, progress, outcome)} />;
  if (!replaced.isValid) {
    const detail = `${replaced.violation.message} The controller’s map breaks this rule, so it cannot be compared or backed up. Writing replaces it for good.`;
    return (
      stepList ?? (
        <EmptyState
          icon="exclamation-triangle"
          tone="warning"
          title="The controller’s map is invalid"
          detail={detail}
        />
      )
    );
  }

  const warnings = progress ? [] : listWarnings(replaced.diff);
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
      <SplitLayout leading={<ChangeSummary table={table} diff={replaced.diff} />}>
        {stepList ?? <CellChangeList cellChanges={replaced.diff.cellChanges} />}
      </SplitLayout>
    </>
  );
}
