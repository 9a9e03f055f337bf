import { View } from 'react-native';
import { describeConnectionProblem } from '../../../components/connection/connectionProblem';
import { WarningBanner } from '../../../components/feedback/WarningBanner';
import { AppText } from '../../../components/text/AppText';
import { useConnection } from '../../../hooks/useConnection';
import { useEngineWarnings } from '../../../hooks/useTelemetry';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/paletteContext';

/** A lost link or an engine warning, in one line. They exclude each other: stale data never warns. */
export function RidingAlert() {
  const styles = useStyles();
  const problemTitle = useConnection((state) => describeConnectionProblem(state)?.title);
  const hasWarning = useEngineWarnings().length > 0;
  if (problemTitle === undefined && !hasWarning) return null;
  return (
    <View style={styles.container}>
      {hasWarning ? (
        <View style={styles.warning}>
          <WarningBanner />
        </View>
      ) : (
        <View accessible role="alert" aria-live="polite" style={styles.problem}>
          <AppText variant="strong" tone="warning" maxFontSizeMultiplier={1} style={styles.title}>
            {problemTitle}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { height: MIN_TOUCH_SIZE },
  // The banner extends this far beyond its parent.
  warning: { flex: 1, marginVertical: 3, marginHorizontal: 1 },
  problem: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.warning,
    backgroundColor: palette.card,
  },
  title: { textAlign: 'center' },
}));
