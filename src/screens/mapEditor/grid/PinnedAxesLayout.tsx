import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { scrollTo, useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';
import { AXIS_SIZE } from './gridMetrics';
import type { GridViewport } from './useGridViewport';

interface PinnedAxesLayoutProps {
  viewport: GridViewport;
  corner: ReactNode;
  topAxis: ReactNode;
  leftAxis: ReactNode;
  children: ReactNode;
}

/** Overscroll would move the content away from an axis. */
const SCROLL_PROPS = {
  bounces: false,
  overScrollMode: 'never',
  showsVerticalScrollIndicator: false,
  style: { flex: 1 },
} as const;

/**
 * Scrolls `children` both ways between two axes that stay in view. The top axis shares their
 * horizontal scroll view; the left axis follows their vertical offset on the UI thread.
 */
export function PinnedAxesLayout(props: PinnedAxesLayoutProps) {
  const { viewport, corner, topAxis, leftAxis, children } = props;
  const { axes, cellPitch, horizontalRef, verticalRef, offsetY } = viewport;
  const { width, height } = viewport.contentSize;
  const topAxisWidth = cellPitch.width * axes.rpmBreakpoints.length;
  const leftAxisRef = useAnimatedRef<Animated.ScrollView>();

  useAnimatedReaction(
    () => offsetY.get(),
    (y) => scrollTo(leftAxisRef, 0, y, false),
  );

  return (
    <View style={styles.container}>
      <View style={styles.leftColumn}>
        <View style={styles.topRow}>{corner}</View>
        <Animated.ScrollView ref={leftAxisRef} {...SCROLL_PROPS} scrollEnabled={false}>
          <View style={{ height }}>{leftAxis}</View>
        </Animated.ScrollView>
      </View>
      <Animated.ScrollView
        ref={horizontalRef}
        {...SCROLL_PROPS}
        horizontal
        snapToInterval={cellPitch.width}
      >
        <View style={{ width }}>
          <View style={[styles.topRow, { width: topAxisWidth }]}>{topAxis}</View>
          <Animated.ScrollView ref={verticalRef} {...SCROLL_PROPS} nestedScrollEnabled>
            <View style={{ height }}>{children}</View>
          </Animated.ScrollView>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  leftColumn: { width: AXIS_SIZE },
  topRow: { height: AXIS_SIZE, flexDirection: 'row' },
});
