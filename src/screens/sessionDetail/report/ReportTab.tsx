import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SplitLayout } from '../../../components/layout/SplitLayout';
import type { Session } from '../../../domain/recording/session';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import { useSessionReport } from '../../../hooks/useSessionReport';
import { CARD_GAP } from '../../../theme/metrics';
import { CondensingProgress } from '../CondensingProgress';
import { EventsCard } from './EventsCard';
import { MainAction } from './MainAction';
import { PullChart } from './PullChart';
import { VerdictCard } from './VerdictCard';

/** A longer refetch is a new analysis, during which the old verdict may no longer hold. */
const MAX_STALE_DURATION_MS = 300;

interface ReportTabProps {
  session: Session;
  /** A button beside the main action. It also shows while there is no report. */
  secondaryAction: ReactNode;
  onOpenEvent: (event: SessionEvent) => void;
}

export function ReportTab({ session, secondaryAction, onOpenEvent }: ReportTabProps) {
  const query = useSessionReport(session.id);
  const isRefetchSlow = useDelayedFlag(query.isFetching, MAX_STALE_DURATION_MS);
  const isLoading =
    query.isPending || (query.isFetching && (isRefetchSlow || !query.isFetchedAfterMount));
  const report = query.isSuccess && !isLoading && query.data;

  return (
    <>
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.content}>
        {isLoading && <CondensingProgress sessionId={session.id} />}
        {query.isError && !isLoading && (
          <ErrorState error={query.error} onRetry={() => void query.refetch()} />
        )}
        {report && (
          <SplitLayout leading={<VerdictCard report={report} />}>
            <EventsCard report={report} onOpenEvent={onOpenEvent} />
            <PullChart report={report} />
          </SplitLayout>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {secondaryAction}
        {report && <MainAction session={session} report={report} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: CARD_GAP, paddingVertical: CARD_GAP },
});
