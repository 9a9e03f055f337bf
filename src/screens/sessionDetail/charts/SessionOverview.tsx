import { memo, useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { EVENT_KINDS } from '../../../constants/sessionEvents';
import { buildChannelSeries } from '../../../domain/recording/charts/series';
import { getDurationMs, getFraction, getTimeMs } from '../../../domain/recording/charts/timeWindow';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { getTintStyle } from '../../../theme/palette';
import { createThemedStyles, usePalette } from '../../../theme/paletteContext';
import { formatDuration } from '../../../utils/format';
import { useChartModel } from './chartContext';
import { buildLinePath } from './plotGeometry';
import { useLatestQuery } from './useLatestQuery';

const TRACK_INSET = 8;
const MIN_WINDOW_WIDTH = 8;
const EVENT_DOT_SIZE = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Of the window's duration. */
const ACCESSIBILITY_STEP_FRACTION = 0.05;

const OverviewDrawing = memo(function OverviewDrawing({ width, height }: Size) {
  const palette = usePalette();
  const { sessionCharts } = useServices();
  const { session, summary, events, viewport } = useChartModel();
  const { bounds } = viewport;
  const { data } = useLatestQuery('data', bounds, () => sessionCharts.loadData(session.id, bounds));
  // The space above the highest RPM holds the events' dots.
  const range = { min: 0, max: 1.3 * (summary.channels.rpm?.max ?? 0) + 1 };
  const series = buildChannelSeries(data?.buckets ?? [], 'rpm');
  const buildDotPath = (kind: string) =>
    events
      .filter((event) => event.kind === kind)
      .map(({ focusMs }) => `M${getFraction(bounds, focusMs) * width} ${EVENT_DOT_SIZE}h0.1`)
      .join('');

  return (
    <Svg width={width} height={height}>
      <Path
        d={buildLinePath({ window: bounds, range, width, height }, series)}
        fill="none"
        stroke={palette.secondary}
        strokeWidth={0.75}
        strokeLinejoin="round"
      />
      {Object.entries(EVENT_KINDS).map(([kind, { tone }]) => (
        <Path
          key={kind}
          d={buildDotPath(kind)}
          stroke={palette[tone]}
          strokeWidth={EVENT_DOT_SIZE}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});

/** The whole ride with its events and the window. A tap or a drag moves the window and the cursor. */
export function SessionOverview() {
  const styles = useStyles();
  const { viewport } = useChartModel();
  const { bounds, centerOnTime } = viewport;
  const { window, cursorMs } = useStore(viewport.store);
  const { size, handleLayout } = useLayoutSize();
  const trackWidth = size?.width ?? 1;
  const gesture = useMemo(() => {
    const moveWindow = ({ x }: { x: number }) =>
      centerOnTime(getTimeMs(bounds, (x - TRACK_INSET) / trackWidth));
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveWindow).onUpdate(moveWindow);
  }, [bounds, centerOnTime, trackWidth]);

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    centerOnTime(cursorMs + direction * ACCESSIBILITY_STEP_FRACTION * getDurationMs(window));
  }

  const windowFraction = getDurationMs(window) / getDurationMs(bounds);
  const width = Math.max(windowFraction * trackWidth, MIN_WINDOW_WIDTH);
  const left = getFraction(bounds, getTimeMs(window, 0.5)) * trackWidth - width / 2;
  const cursorFraction = getFraction(bounds, cursorMs);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="scrubber"
        accessible
        // iOS gives the adjustable trait to this role only, not to `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Time in the ride"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(cursorFraction * 100)}
        aria-valuetext={formatDuration(cursorMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepCursor}
        style={styles.container}
      >
        <View style={[StyleSheet.absoluteFill, styles.track]} onLayout={handleLayout}>
          {size && <OverviewDrawing {...size} />}
          {windowFraction < 1 ? (
            <View style={[styles.window, { left, width }]} />
          ) : (
            <View style={[styles.window, { left: cursorFraction * trackWidth - 1.5 }]} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  track: { marginHorizontal: TRACK_INSET - 1, marginVertical: 3, pointerEvents: 'none' },
  window: {
    ...getTintStyle(palette, 'accent'),
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: palette.accentFill,
  },
}));
