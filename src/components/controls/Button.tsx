import { ActivityIndicator } from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { getTintStyle, type ColorName } from '../../theme/palette';
import { createThemedStyles, usePalette } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'style' | 'testID' | 'aria-label' | 'isRepeatable'
> {
  label: string;
  variant?: ButtonVariant;
  icon?: string;
  isCompact?: boolean;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  /** Only for a self-evident reason. A blocked action stays enabled and says why when tapped. */
  isDisabled?: boolean;
}

const LABEL_TONES: Record<ButtonVariant, ColorName> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
};

export function Button({
  label,
  variant = 'secondary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...touchableProps}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={palette[tone]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant={isCompact ? 'strong' : 'button'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 50,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  primary: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  secondary: { backgroundColor: palette.raised, borderColor: palette.border },
  danger: getTintStyle(palette, 'danger'),
  label: { flexShrink: 1, textAlign: 'center' },
}));
