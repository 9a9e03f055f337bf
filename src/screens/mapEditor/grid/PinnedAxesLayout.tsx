import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';
import { AXIS_SIZE, type Size } from './gridMetrics';

export interface PinnedAxesHandle {
  scrollToOffset: (x: number, y: number) => void;
}

interface PinnedAxesLayoutProps {
  ref: Ref<PinnedAxesHandle>;
  contentSize: Size;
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
} as const;

/**
 * Scrolls `children` both ways between two axes that stay in view. The top axis shares their
 * horizontal scroll view; the left axis follows their vertical offset on the UI thread.
 */
export function PinnedAxesLayout({
  ref,
  contentSize,
  corner,
  topAxis,
  leftAxis,
  children,
}: PinnedAxesLayoutProps) {
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const leftAxisRef = useAnimatedRef<Animated.ScrollView>();
  const syncLeftAxis = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollTo(leftAxisRef, 0, contentOffset.y, false);
  });

  useImperativeHandle(ref, () => ({
    scrollToOffset(x, y) {
      horizontalRef.current?.scrollTo({ x });
      verticalRef.current?.scrollTo({ y });
    },
  }));

  return (
    <View style={styles.container}>
      <View style={styles.leftColumn}>
        <View style={styles.topRow}>{corner}</View>
        <Animated.ScrollView
          ref={leftAxisRef}
          {...SCROLL_PROPS}
          scrollEnabled={false}
          style={styles.fill}
        >
          <View style={{ height: contentSize.height }}>{leftAxis}</View>
        </Animated.ScrollView>
      </View>
      <ScrollView ref={horizontalRef} {...SCROLL_PROPS} horizontal style={styles.fill}>
        <View style={{ width: contentSize.width }}>
          <View style={styles.topRow}>{topAxis}</View>
          <Animated.ScrollView
            ref={verticalRef}
            {...SCROLL_PROPS}
            nestedScrollEnabled
            onScroll={syncLeftAxis}
            style={styles.fill}
          >
            <View style={contentSize}>{children}</View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  leftColumn: { width: AXIS_SIZE },
  topRow: { height: AXIS_SIZE, flexDirection: 'row' },
  fill: { flex: 1 },
});
