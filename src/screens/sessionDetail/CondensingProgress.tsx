import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const LABEL = 'Preparing this ride';
/** Reading valid caches takes less, and would only flash the bar. */
const PROGRESS_DELAY_MS = 200;

/** The loading state of anything that comes from a session's caches. */
export function CondensingProgress({ sessionId }: { sessionId: string }) {
  const { sessionCache, sessionReports } = useServices();
  const ownProgressPct = useStore(sessionCache.progressStore, (state) => state[sessionId]);
  // A report also needs the caches of earlier rides.
  const progressPct =
    useStore(sessionReports.progressStore, (state) => state[sessionId]) ?? ownProgressPct;
  const isSlow = useDelayedFlag(progressPct !== undefined, PROGRESS_DELAY_MS);
  if (progressPct === undefined || !isSlow) return <LoadingState />;
  return (
    <View style={styles.container}>
      <AppText tone="secondary" style={styles.label}>
        {LABEL}
      </AppText>
      <ProgressBar label={LABEL} valuePct={progressPct} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 32 },
  label: { textAlign: 'center' },
});
