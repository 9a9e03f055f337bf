import clamp from 'lodash/clamp';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  valuePct: number;
  /** The other end of the fill, on either side of `valuePct`. */
  startPct?: number;
  tone?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  valuePct,
  startPct = 0,
  tone = 'accentFill',
  height = 10,
}: ProgressBarProps) {
  const palette = usePalette();
  const filledPct = clamp(valuePct, 0, 100);
  const originPct = clamp(startPct, 0, 100);
  const fillExtent = {
    left: `${Math.min(originPct, filledPct)}%`,
    width: `${Math.abs(filledPct - originPct)}%`,
  } as const;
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
      <View style={[shape, fillExtent, { backgroundColor: palette[tone] }]} />
    </View>
  );
}
