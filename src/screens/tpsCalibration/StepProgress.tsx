import times from 'lodash/times';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/paletteContext';

/** Decorative: the header states the step in words. */
export function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {times(stepCount, (index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: 6, marginBottom: 4 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.border },
  reachedSegment: { backgroundColor: palette.accentFill },
}));
