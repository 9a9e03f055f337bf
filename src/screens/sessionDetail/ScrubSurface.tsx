import clamp from 'lodash/clamp';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStore } from '../../hooks/useStore';
import type { ScrubberStore } from './scrubberStore';

/** A drag that first moves this far sideways scrubs; one that first moves this far vertically scrolls. */
const DRAG_THRESHOLD = 8;

interface ScrubSurfaceProps {
  scrubber: ScrubberStore;
  /** The distances from the left and right edges to the start and end of the ride. */
  insets: { left: number; right: number };
  /** The look of the mark that is centred on the scrubber's position. */
  cursorStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Cursor({ scrubber, cursorStyle }: Pick<ScrubSurfaceProps, 'scrubber' | 'cursorStyle'>) {
  const fraction = useStore(scrubber);
  return (
    <View style={[styles.cursorAnchor, { left: `${fraction * 100}%` }]}>
      <View testID="scrubber-cursor" style={cursorStyle} />
    </View>
  );
}

/** Moves the shared scrubber on a tap or a sideways drag. Only its cursor re-renders meanwhile. */
export function ScrubSurface({ scrubber, insets, cursorStyle, children }: ScrubSurfaceProps) {
  const { size: trackSize, handleLayout } = useLayoutSize();
  const gesture = useMemo(() => {
    function moveScrubber({ x }: { x: number }) {
      if (trackSize) scrubber.setState(clamp((x - insets.left) / trackSize.width, 0, 1));
    }
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveScrubber)
      .onUpdate(moveScrubber);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveScrubber);
    return Gesture.Race(drag, tap);
  }, [scrubber, insets.left, trackSize]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        <View style={[styles.track, insets]} onLayout={handleLayout}>
          <Cursor scrubber={scrubber} cursorStyle={cursorStyle} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  cursorAnchor: { flex: 1, width: 0, alignItems: 'center', justifyContent: 'center' },
});
