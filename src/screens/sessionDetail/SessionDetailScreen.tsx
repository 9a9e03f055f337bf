import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { formatSessionDuration, type Session } from '../../domain/recording/session';
import type { SessionEvent } from '../../domain/recording/sessionEvent';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTableName } from '../../hooks/useMapLibrary';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { SessionCharts } from './charts/SessionCharts';
import { ExportButton } from './ExportButton';
import { ReportTab } from './report/ReportTab';
import { SessionMenuButton } from './SessionMenuButton';
import { useSessionExport } from './useSessionExport';

const TABS = [
  { value: 'report', label: 'Report' },
  { value: 'charts', label: 'Charts' },
] as const;

interface TabState {
  tab: (typeof TABS)[number]['value'];
  /** The event that the charts open on. */
  event?: SessionEvent;
}

function SessionDetail({ session }: { session: Session }) {
  const isActive = useRecording((state) => state.sessionId === session.id);
  const tableName = useTableName(session.serial, session.tableHash);
  const sessionExport = useSessionExport(session.id);
  const isLandscape = useIsLandscape();
  const [{ tab, event }, setTabState] = useState<TabState>({ tab: 'report' });
  const facts = compact([
    formatSessionDuration(session),
    session.state === 'interrupted' && 'Interrupted',
    session.isDamaged && 'Damaged',
    tableName && `on ${tableName}`,
  ]);
  const exportButton = <ExportButton {...sessionExport} />;
  const tabs = !isActive && (
    <View style={isLandscape && styles.headerTabs}>
      <SegmentedControl
        label="View"
        options={TABS}
        value={tab}
        onChange={(newTab) => setTabState({ tab: newTab })}
      />
    </View>
  );

  return (
    <Screen
      title={session.name}
      subtitle={facts.join(' · ') || undefined}
      headerRight={
        <>
          {isLandscape && tabs}
          <SessionMenuButton session={session} tableName={tableName} onExport={sessionExport.run} />
        </>
      }
      isScrollable={false}
    >
      {!isLandscape && tabs}
      {isActive ? (
        <EmptyState icon="circle" tone="danger" {...RECORDING_MESSAGES.sessionActive} />
      ) : (
        <>
          {/* The report stays mounted, so that it keeps its scroll position. */}
          <View style={tab === 'report' ? styles.fill : styles.hidden}>
            <ReportTab
              session={session}
              secondaryAction={exportButton}
              onOpenEvent={(newEvent) => setTabState({ tab: 'charts', event: newEvent })}
            />
          </View>
          {tab === 'charts' && (
            <SessionCharts session={session} initialEvent={event} secondaryAction={exportButton} />
          )}
        </>
      )}
    </Screen>
  );
}

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { sessionLibrary } = useServices();
  const query = useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: () => sessionLibrary.find(sessionId),
  });
  if (query.data) return <SessionDetail key={query.data.id} session={query.data} />;
  return (
    <Screen title="Ride" isScrollable={false}>
      <QueryContent query={query}>
        {() => <EmptyState icon="trash" {...RECORDING_MESSAGES.sessionDeleted} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  headerTabs: { width: 180 },
});
