import clamp from 'lodash/clamp';
import { View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent: number;
  tone?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  percent,
  tone = 'accentFill',
  height = 10,
}: ProgressBarProps) {
  const palette = usePalette();
  const filledPct = clamp(percent, 0, 100);
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPct)}
      style={[shape, { backgroundColor: palette.border, overflow: 'hidden' }]}
    >
      <View style={[shape, { backgroundColor: palette[tone], width: `${filledPct}%` }]} />
    </View>
  );
}
