import { useDeferredValue } from 'react';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useStore } from '../../hooks/useStore';
import { UnwritableMapError } from '../../services/fuelMap/write/loadReview';
import type { WriteWorkflow } from '../../services/fuelMap/write/writeWorkflow';
import { BlockedState } from './BlockedState';
import { UnwritableState } from './UnwritableState';
import { WriteDetails } from './WriteDetails';

export function WriteContent({ workflow }: { workflow: WriteWorkflow }) {
  const state = useStore(workflow.store);
  const blockReason = useBlockReason('mapWrite');
  // The steps render while the radio is busy, so they delay neither the commit nor a command.
  const progress = useDeferredValue(
    'progress' in state && state.progress.step !== 'backup' ? state.progress : undefined,
  );

  if (state.status === 'writing') return <WriteDetails review={state.review} progress={progress} />;
  if (state.status === 'finished') return <WriteDetails {...state} />;
  if (state.status === 'reviewFailed' && state.error instanceof UnwritableMapError) {
    return <UnwritableState error={state.error} />;
  }
  if (blockReason) return <BlockedState reason={blockReason} />;
  if (state.status === 'reading') return <LoadingState label="Reading the controller’s map" />;
  if (state.status === 'reviewing') return <WriteDetails review={state.review} />;
  return <ErrorState error={state.error} onRetry={workflow.retry} />;
}
