import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import { useStore } from '../../hooks/useStore';
import { useTuning } from '../../hooks/useTuning';
import { useWriteWorkflow } from './useWriteWorkflow';
import type { RouteProps } from '../../navigation/routes';
import { WriteContent } from './WriteContent';
import { WriteFooter } from './WriteFooter';

export function MapWriteScreen({ route }: RouteProps<'MapWrite'>) {
  const workflow = useWriteWorkflow(route.params);
  const review = useStore(workflow.store, (state) =>
    'review' in state ? state.review : undefined,
  );
  // The controller can connect with another setup after a suggestion was applied.
  const tuningConflict = useTuning((state) => state.conflict);
  const conflict = useStore(workflow.store, (state) =>
    route.params.source === 'editor' && !('progress' in state) ? tuningConflict : null,
  );
  return (
    <Screen
      title="Write to ECU"
      subtitle={review && `${review.mapName} → ${review.controller.name}`}
      footer={!conflict && <WriteFooter workflow={workflow} />}
    >
      {conflict ? (
        <EmptyState icon="ban" tone="danger" {...SESSION_CONFLICT_MESSAGES[conflict]} />
      ) : (
        <WriteContent workflow={workflow} />
      )}
    </Screen>
  );
}
