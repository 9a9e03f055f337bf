import compact from 'lodash/compact';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { formatSessionDuration, type Session } from '../../domain/recording/session';
import { useTableName } from '../../hooks/useMapLibrary';
import { useRecording } from '../../hooks/useRecording';
import { useSession } from '../../hooks/useSessions';
import type { RouteProps } from '../../navigation/routes';
import { SessionCharts } from './charts/SessionCharts';
import { ExportButton } from './ExportButton';
import { SessionMenuButton } from './SessionMenuButton';
import { useSessionExport } from './useSessionExport';

function SessionDetail({ session }: { session: Session }) {
  const isActive = useRecording((state) => state.sessionId === session.id);
  const tableName = useTableName(session.serial, session.tableHash);
  const sessionExport = useSessionExport(session.id);
  const facts = compact([
    formatSessionDuration(session),
    session.state === 'interrupted' && 'Interrupted',
    session.isDamaged && 'Damaged',
    tableName && `on ${tableName}`,
  ]);

  return (
    <Screen
      title={session.name}
      subtitle={facts.join(' · ') || undefined}
      headerRight={
        <SessionMenuButton session={session} tableName={tableName} onExport={sessionExport.run} />
      }
      isScrollable={false}
    >
      {isActive ? (
        <EmptyState icon="circle" tone="danger" {...RECORDING_MESSAGES.sessionActive} />
      ) : (
        <SessionCharts session={session} secondaryAction={<ExportButton {...sessionExport} />} />
      )}
    </Screen>
  );
}

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>) {
  const query = useSession(route.params.sessionId);
  if (query.data) return <SessionDetail key={query.data.id} session={query.data} />;
  return (
    <Screen title="Ride" isScrollable={false}>
      <QueryContent query={query}>
        {() => <EmptyState icon="trash" {...RECORDING_MESSAGES.sessionDeleted} />}
      </QueryContent>
    </Screen>
  );
}
