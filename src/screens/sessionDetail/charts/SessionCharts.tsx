import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import type { Session } from '../../../domain/recording/session';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useServices } from '../../../hooks/useServices';
import { CARD_GAP } from '../../../theme/metrics';
import { CondensingProgress } from '../CondensingProgress';
import { ChartContext, type ChartModel } from './chartContext';
import { ChartStack } from './ChartStack';
import { CursorProvider } from './CursorProvider';
import { ShowInMapButton } from './ShowInMapButton';
import { StepControls } from './StepControls';
import { createViewport } from './viewport';
import { ZoomControls } from './ZoomControls';

interface SessionChartsProps {
  session: Session;
  /** The event to open on, in place of the whole ride. It is read once, when the charts appear. */
  initialEvent?: Pick<SessionEvent, 'kind' | 'focusMs'>;
  /** A button beside "Show in map". It also shows while there are no charts. */
  secondaryAction?: ReactNode;
}

type LoadedChartsProps = SessionChartsProps & Omit<ChartModel, 'viewport'>;

function LoadedCharts(props: LoadedChartsProps) {
  const { session, summary, events, getTargetAfr, initialEvent, secondaryAction } = props;
  const isLandscape = useIsLandscape();
  const [viewport] = useState(() => {
    const newViewport = createViewport(summary);
    const event = events.find(
      ({ kind, focusMs }) => kind === initialEvent?.kind && focusMs === initialEvent.focusMs,
    );
    if (event) newViewport.showEvent(event, events.indexOf(event));
    return newViewport;
  });
  const model = useMemo(
    () => ({ session, summary, events, getTargetAfr, viewport }),
    [session, summary, events, getTargetAfr, viewport],
  );

  return (
    <ChartContext value={model}>
      <CursorProvider>
        <View style={[styles.container, isLandscape && styles.row]}>
          <ChartStack />
          <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
            <ZoomControls />
            <StepControls />
            <View style={styles.row}>
              {secondaryAction}
              <ShowInMapButton />
            </View>
          </View>
        </View>
      </CursorProvider>
    </ChartContext>
  );
}

/** The charts of an ended session, with their controls. It fills the space that it is given. */
export function SessionCharts(props: SessionChartsProps) {
  const { id, serial, sampleCount } = props.session;
  const { sessionCharts, sessionLibrary } = useServices();
  const query = useQuery({
    // The events depend on the targets and on the controller's hot limit.
    queryKey: ['rowTargets', 'devices', 'charts', id],
    queryFn: async () => ({
      summary: await sessionLibrary.getSummary(id),
      events: await sessionLibrary.listEvents(id),
      getTargetAfr: await sessionCharts.loadTargets(serial),
    }),
    gcTime: 0,
  });

  if (query.data && sampleCount > 0) return <LoadedCharts {...props} {...query.data} />;
  return (
    <View style={styles.container}>
      {query.isPending && <CondensingProgress sessionId={id} />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon="chart-line"
          title="Nothing to chart"
          detail="The ride ended before the controller sent a reading. Check that the Dashboard shows live values before you record."
        />
      )}
      {props.secondaryAction}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 8, paddingBottom: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  controls: { gap: 8 },
  landscapeControls: { width: 260, justifyContent: 'flex-end' },
});
