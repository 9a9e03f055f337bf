import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme/metrics';
import { useTapFilter } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Takes taps in quick succession. Only for a control that a tap neither moves nor replaces. */
  isRepeatable?: boolean;
  onPress: () => void;
}

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ style, isRepeatable, onPress, ...pressableProps }: TouchableProps) {
  const acceptTap = useTapFilter();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => {
        if (acceptTap(event, isRepeatable)) onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
