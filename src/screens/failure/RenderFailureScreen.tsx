import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/controls/Button';
import { useServices } from '../../hooks/useServices';
import { FailureLayout } from './FailureLayout';
import { useRecoveryAction } from './useRecoveryAction';

export function RenderFailureScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { settings } = useServices();
  const { actionFailure, runAction } = useRecoveryAction();
  return (
    <FailureLayout error={error} actionFailure={actionFailure} onRetry={resetErrorBoundary}>
      <Button label="Export log" onPress={() => runAction(settings.exportLog)} />
    </FailureLayout>
  );
}
