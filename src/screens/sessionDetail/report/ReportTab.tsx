import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SplitLayout } from '../../../components/layout/SplitLayout';
import type { Session } from '../../../domain/recording/session';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import { useServices } from '../../../hooks/useServices';
import { CARD_GAP } from '../../../theme/metrics';
import { CondensingProgress } from '../CondensingProgress';
import { EventsCard } from './EventsCard';
import { MainAction } from './MainAction';
import { PullChart } from './PullChart';
import { VerdictCard } from './VerdictCard';

const INPUT_ENTITIES = [
  'rowTargets',
  'devices',
  'sessions',
  'fuelMaps',
  'writeLog',
  'preferences',
  'tpsCalibrations',
  'spoofSettings',
] as const;

interface ReportTabProps {
  session: Session;
  /** A button beside the main action. It also shows while there is no report. */
  secondaryAction: ReactNode;
  onOpenEvent: (event: SessionEvent) => void;
}

export function ReportTab({ session, secondaryAction, onOpenEvent }: ReportTabProps) {
  const { sessionReports } = useServices();
  const query = useQuery({
    queryKey: [...INPUT_ENTITIES, 'report', session.id],
    queryFn: () => sessionReports.load(session.id),
    // Under a covered screen, each step of a write would start an analysis.
    subscribed: useIsFocused(),
  });

  return (
    <>
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.content}>
        {query.isPending && <CondensingProgress sessionId={session.id} />}
        {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
        {query.isSuccess && (
          <SplitLayout leading={<VerdictCard report={query.data} />}>
            <EventsCard report={query.data} onOpenEvent={onOpenEvent} />
            <PullChart report={query.data} />
          </SplitLayout>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {secondaryAction}
        {query.isSuccess && <MainAction session={session} report={query.data} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: CARD_GAP, paddingVertical: CARD_GAP },
});
