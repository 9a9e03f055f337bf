import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { memo } from 'react';
import pick from 'lodash/pick';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

const { font, getFontFamily } = FontAwesome5 as {
  font: Record<string, number>;
  getFontFamily: (style: string) => string;
};

/** Loaded at launch. Otherwise each icon of the first screen renders empty, and then again. */
export const ICON_FONT_ASSETS = pick(font, getFontFamily('solid'));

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
