import { StyleSheet, View } from 'react-native';
import { getTintStyle, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { Icon } from './Icon';

interface IconChipProps {
  icon: string;
  tone?: Tone;
  size?: number;
}

export function IconChip({ icon, tone = 'accent', size = 34 }: IconChipProps) {
  const tintStyle = getTintStyle(usePalette(), tone);
  return (
    <View style={[styles.chip, tintStyle, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.42)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
});
