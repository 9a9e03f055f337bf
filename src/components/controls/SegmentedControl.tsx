import { View } from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="tag" tone={isSelected ? 'onFill' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    flexDirection: 'row',
    // With large text, a second row is more legible than broken words.
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: CONTROL_RADIUS - 3,
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: palette.accentFill },
  label: { fontSize: 14, textAlign: 'center' },
}));
