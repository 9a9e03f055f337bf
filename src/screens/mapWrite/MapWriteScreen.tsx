import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useWriteWorkflow } from '../../hooks/useWriteWorkflow';
import type { RouteProps } from '../../navigation/routes';
import { UnwritableMapError } from '../../services/fuelMap/write/loadReview';
import { BlockedState } from './BlockedState';
import { OutcomeFooter } from './OutcomeFooter';
import { WriteDetails } from './WriteDetails';
import { WritingFooter } from './WritingFooter';

export function MapWriteScreen({ navigation, route }: RouteProps<'MapWrite'>) {
  const { workflow, state } = useWriteWorkflow(route.params);
  const blockReason = useBlockReason('mapWrite');
  const confirm = useAction(workflow.confirm);

  function renderContent() {
    if (state.status === 'writing' || state.status === 'finished')
      return <WriteDetails {...state} />;
    if (state.status === 'reviewFailed' && state.error instanceof UnwritableMapError) {
      return <EmptyState icon="ban" tone="danger" {...state.error.userMessage} />;
    }
    if (blockReason) return <BlockedState reason={blockReason} />;
    if (state.status === 'reading') return <LoadingState label="Reading the controller’s map" />;
    if (state.status === 'reviewing') return <WriteDetails review={state.review} />;
    return <ErrorState error={state.error} onRetry={workflow.retry} />;
  }

  function renderFooter() {
    if (state.status === 'writing') return <WritingFooter />;
    if (state.status === 'finished') {
      return (
        <OutcomeFooter
          outcome={state.outcome}
          progress={state.progress}
          onDone={() => navigation.goBack()}
          onRetry={workflow.retry}
          onRestore={() => navigation.replace('MapWrite', { source: 'previous' })}
        />
      );
    }
    if (state.status !== 'reviewing' || blockReason) return null;
    const { isValid } = state.review.replaced;
    return (
      <Button
        testID="confirm-button"
        icon="upload"
        label={isValid ? 'Confirm and write' : 'Overwrite the invalid map'}
        variant={isValid ? 'primary' : 'danger'}
        onPress={() => confirm.run(state.review)}
      />
    );
  }

  const subtitle =
    'review' in state ? `${state.review.mapName} → ${state.review.controller.name}` : undefined;
  return (
    <Screen title="Write to ECU" subtitle={subtitle} footer={renderFooter()}>
      {renderContent()}
    </Screen>
  );
}
