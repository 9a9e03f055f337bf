import { Screen } from '../../components/layout/Screen';
import { useStore } from '../../hooks/useStore';
import { useWriteWorkflow } from './useWriteWorkflow';
import type { RouteProps } from '../../navigation/routes';
import { WriteContent } from './WriteContent';
import { WriteFooter } from './WriteFooter';

export function MapWriteScreen({ route }: RouteProps<'MapWrite'>) {
  const workflow = useWriteWorkflow(route.params);
  const review = useStore(workflow.store, (state) =>
    'review' in state ? state.review : undefined,
  );
  return (
    <Screen
      title="Write to ECU"
      subtitle={review && `${review.mapName} → ${review.controller.name}`}
      footer={<WriteFooter workflow={workflow} />}
    >
      <WriteContent workflow={workflow} />
    </Screen>
  );
}
