import clamp from 'lodash/clamp';
import { View, type AccessibilityActionEvent } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useStore } from '../../hooks/useStore';
import type { ScrubberStore } from './scrubberStore';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { ScrubSurface } from './ScrubSurface';

const TRACK_INSETS = { left: 20, right: 20 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.02;

export function TimeSlider({ scrubber, timeText }: { scrubber: ScrubberStore; timeText: string }) {
  const styles = useStyles();
  const fraction = useStore(scrubber);

  function stepScrubber({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    scrubber.setState(clamp(fraction + direction * ACCESSIBILITY_STEP_FRACTION, 0, 1));
  }

  return (
    <View style={styles.row}>
      <View
        testID="scrubber"
        accessible
        // iOS gives the adjustable trait to this role only, not to `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Time in the ride"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={timeText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepScrubber}
        style={styles.slider}
      >
        <ScrubSurface scrubber={scrubber} insets={TRACK_INSETS} cursorStyle={styles.thumb}>
          <View style={styles.touchTarget}>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
            </View>
          </View>
        </ScrubSurface>
      </View>
      <AppText
        variant="number"
        testID="sample-time"
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {timeText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  slider: { flex: 1 },
  touchTarget: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: TRACK_INSETS.left,
  },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.border },
  fill: { flex: 1, backgroundColor: palette.accentFill },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: palette.text },
  // Fits the longest time, so that the track keeps its length during a drag.
  time: { minWidth: 92, textAlign: 'right' },
}));
