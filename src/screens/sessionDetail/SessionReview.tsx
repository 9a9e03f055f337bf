import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SessionStatePill } from '../../components/recording/SessionStatePill';
import { getFirstSampleFraction, type SessionSummary } from '../../domain/recording/sessionSummary';
import { formatSessionSize, type SessionHeader } from '../../domain/recording/session';
import { CHANNEL_KEYS } from '../../domain/ecu/telemetry';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSessionSummary } from '../../hooks/useSessions';
import { createScrubberStore } from './scrubberStore';
import { CARD_GAP } from '../../theme/metrics';
import { ChartCard } from './ChartCard';
import { ExportButton } from './ExportButton';
import { ScrubberPanel } from './ScrubberPanel';

/** The charts scroll, while the scrubber and Export stay in view. */
export function SessionReview({ session }: { session: SessionHeader }) {
  const isLandscape = useIsLandscape();
  const summaryQuery = useSessionSummary(session.id);
  const initialFraction = summaryQuery.data ? getFirstSampleFraction(summaryQuery.data) : 0;
  const scrubber = useMemo(() => createScrubberStore(initialFraction), [initialFraction]);
  const [cardWidth, setCardWidth] = useState(0);
  const hasSamples = session.sampleCount > 0;

  function renderCharts(summary: SessionSummary) {
    if (!hasSamples) {
      return (
        <EmptyState
          icon="chart-line"
          title="Nothing to chart"
          detail="The ride ended before the controller sent a reading. Check that the Dashboard shows live values before you record."
        />
      );
    }
    return CHANNEL_KEYS.map((channelKey) => (
      <ChartCard
        key={channelKey}
        channelKey={channelKey}
        summary={summary}
        scrubber={scrubber}
        width={cardWidth}
      />
    ));
  }

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <ScrollView
        tabIndex={0}
        style={styles.charts}
        contentContainerStyle={styles.chartsContent}
        onContentSizeChange={(width) => setCardWidth(width)}
      >
        <View style={styles.facts}>
          <AppText variant="strong">{formatSessionSize(session)}</AppText>
          <SessionStatePill session={session} />
        </View>
        <QueryContent query={summaryQuery}>{renderCharts}</QueryContent>
      </ScrollView>
      <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
        {hasSamples && summaryQuery.data && (
          <ScrubberPanel
            sessionId={session.id}
            durationMs={summaryQuery.data.durationMs}
            scrubber={scrubber}
          />
        )}
        <ExportButton sessionId={session.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: CARD_GAP, paddingBottom: CARD_GAP },
  landscapeContainer: { flexDirection: 'row' },
  charts: { flex: 1 },
  chartsContent: { flexGrow: 1, gap: CARD_GAP },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: { gap: CARD_GAP, justifyContent: 'flex-end' },
  landscapeControls: { width: 320, maxWidth: '50%' },
});
