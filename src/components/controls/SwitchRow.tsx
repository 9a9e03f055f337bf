import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  track: { width: 50, padding: 4, borderRadius: 15, backgroundColor: palette.border },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.secondary },
  activeThumb: { backgroundColor: palette.onFill },
}));
