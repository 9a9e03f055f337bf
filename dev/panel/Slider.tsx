import clamp from 'lodash/clamp';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ProgressBar } from '../../src/components/feedback/ProgressBar';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';

/** A touch within this distance of either end selects that end. */
const END_PADDING = 16;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  onChange: (value: number) => void;
}

export function Slider({ label, min, max, step, value, onChange }: SliderProps) {
  const { size, handleLayout } = useLayoutSize();

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    if (!size) return;
    const trackWidth = size.width - 2 * END_PADDING;
    const fraction = clamp((nativeEvent.locationX - END_PADDING) / trackWidth, 0, 1);
    onChange(min + Math.round((fraction * (max - min)) / step) * step);
  }

  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.slider}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      <ProgressBar
        label={label}
        valuePct={((value - min) / (max - min)) * 100}
        tone="live"
        height={20}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: END_PADDING, paddingVertical: 8, pointerEvents: 'box-only' },
});
