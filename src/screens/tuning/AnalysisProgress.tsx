import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';
import { SCREEN_PADDING } from '../../theme/metrics';

export function AnalysisProgress() {
  const { sessionTuner } = useServices();
  const progressPct = useTuning((state) => state.progressPct ?? 0);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="caption">
          {progressPct < 100 ? `Reading the rides… ${progressPct} %` : 'Working out the trims…'}
        </AppText>
        <ProgressBar label="Analysis" valuePct={progressPct} />
      </View>
      <Button label="Cancel" onPress={sessionTuner.cancelAnalysis} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SCREEN_PADDING },
  progress: { flex: 1, gap: 6 },
});
