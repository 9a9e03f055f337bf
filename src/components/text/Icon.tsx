import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { memo } from 'react';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

interface IconProps {
  /** The name of a solid Font Awesome 5 glyph. */
  name: string;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 16, tone = 'text' }: IconProps) {
  return <FontAwesome5 aria-hidden solid name={name} size={size} color={usePalette()[tone]} />;
});
