import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { formatSessionSubtitle, type Session } from '../../domain/recording/session';
import { useRecording } from '../../hooks/useRecording';
import { useSession } from '../../hooks/useSessions';
import type { RouteProps } from '../../navigation/routes';
import { SessionHeaderButtons } from './SessionHeaderButtons';
import { SessionReview } from './SessionReview';

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const isActive = useRecording((state) => state.sessionId === sessionId);

  function renderContent(session: Session | null) {
    if (!session) return <EmptyState icon="trash" {...RECORDING_MESSAGES.sessionDeleted} />;
    if (isActive)
      return <EmptyState icon="circle" tone="danger" {...RECORDING_MESSAGES.sessionActive} />;
    return <SessionReview session={session} />;
  }

  return (
    <Screen
      title={query.data?.name ?? 'Ride'}
      subtitle={query.data ? formatSessionSubtitle(query.data) : undefined}
      headerRight={query.data && <SessionHeaderButtons session={query.data} />}
      isScrollable={false}
    >
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Screen>
  );
}
