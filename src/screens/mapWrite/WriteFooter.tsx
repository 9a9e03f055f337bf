import { Button } from '../../components/controls/Button';
import { useAction } from '../../hooks/useAction';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useStore } from '../../hooks/useStore';
import type { WriteWorkflow } from '../../services/fuelMap/write/writeWorkflow';
import { OutcomePanel } from './OutcomePanel';
import { WritingNotice } from './WritingNotice';

/** Holds the outcome too, so that it is in view at any scroll position. */
export function WriteFooter({ workflow }: { workflow: WriteWorkflow }) {
  const state = useStore(workflow.store);
  const blockReason = useBlockReason('mapWrite');
  const confirmWrite = useAction(workflow.confirm);

  if (state.status === 'writing') return <WritingNotice />;
  if (state.status === 'finished') return <OutcomePanel {...state} onRetry={workflow.retry} />;
  if (state.status !== 'reviewing' || blockReason) return null;

  const { isValid } = state.review.replaced;
  return (
    <Button
      testID="confirm-button"
      icon="upload"
      label={isValid ? 'Confirm and write' : 'Overwrite the invalid map'}
      variant={isValid ? 'primary' : 'danger'}
      onPress={() => confirmWrite.run(state.review)}
    />
  );
}
