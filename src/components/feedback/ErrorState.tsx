import { getUserMessage } from '../../utils/appError';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <EmptyState icon="exclamation-circle" tone="danger" {...getUserMessage(error)}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
