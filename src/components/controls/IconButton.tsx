import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { Icon } from '../text/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'testID' | 'isRepeatable'> {
  icon: string;
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, isDisabled, ...touchableProps }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.button} {...touchableProps}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
