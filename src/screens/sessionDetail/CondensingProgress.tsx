import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const LABEL = 'Preparing this ride';

/** The loading state of anything that comes from a session's caches. */
export function CondensingProgress({ sessionId }: { sessionId: string }) {
  const percent = useStore(useServices().sessionCache.progressStore, (state) => state[sessionId]);
  if (percent === undefined) return <LoadingState />;
  return (
    <View style={styles.container}>
      <AppText tone="secondary" style={styles.label}>
        {LABEL}
      </AppText>
      <ProgressBar label={LABEL} percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 32 },
  label: { textAlign: 'center' },
});
