import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import memoize from 'lodash/memoize';
import { TRIM_RULE } from '../domain/fuelMap/trimTable';
import { getElement } from '../utils/getElement';
import { applyOpacity, DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

/** The colours at full intensity. The palette's `text` keeps a contrast of 4.5 on them. */
const HEAT_COLORS = {
  dark: { lessFuel: '#2260CC', moreFuel: '#AA4A08' },
  light: { lessFuel: '#6FA8F8', moreFuel: '#FF8A3D' },
};

/** A table of small trims is shaded on this scale, so that ±1 does not look extreme. */
const MIN_FULL_SCALE_TRIM = 15;

/** The magnitude at the knee of the intensity curve. Most trims are small, so they get most shades. */
const KNEE_TRIM = 7;

/** The magnitude that is shaded at full intensity in a table of `cells`. */
export function getFullScaleTrim(cells: number[][]): number {
  return Math.max(MIN_FULL_SCALE_TRIM, ...cells.flat().map(Math.abs));
}

function getHeat(palette: Palette, trim: number, fullScaleTrim: number) {
  const { lessFuel, moreFuel } = HEAT_COLORS[palette.isDark ? 'dark' : 'light'];
  const compressMagnitude = (magnitude: number) => magnitude / (magnitude + KNEE_TRIM);
  return {
    color: trim < 0 ? lessFuel : moreFuel,
    intensity: Math.min(1, compressMagnitude(Math.abs(trim)) / compressMagnitude(fullScaleTrim)),
  };
}

/** A translucent shade to draw over `palette.card`: blue for less fuel, orange for more. */
export function getHeatColor(palette: Palette, trim: number, fullScaleTrim: number): string {
  const { color, intensity } = getHeat(palette, trim, fullScaleTrim);
  return applyOpacity(color, intensity);
}

function blendOverCard(palette: Palette, color: string, intensity: number): string {
  const cardChannels = hexToBytes(palette.card.slice(1));
  const channels = hexToBytes(color.slice(1)).map((channel, index) =>
    Math.round(channel * intensity + getElement(cardChannels, index) * (1 - intensity)),
  );
  return `#${bytesToHex(channels).toUpperCase()}`;
}

/**
 * Returns the function from a trim to the opaque shade of its cell. The scale is the whole trim
 * range, not the table's own, so an edit changes the shade of no other cell.
 */
export const getTrimColorScale = memoize((palette: Palette): ((trim: number) => string) =>
  memoize((trim: number) => {
    const { color, intensity } = getHeat(palette, trim, TRIM_RULE.max);
    return blendOverCard(palette, color, intensity);
  }),
);

/** The opaque shades of cells that are marked as right, as doubtful or as dangerous. */
export const getStatusShades = memoize((palette: Palette) => ({
  success: blendOverCard(palette, DARK_PALETTE.success, 0.28),
  warning: blendOverCard(palette, DARK_PALETTE.warning, 0.28),
  danger: palette.isDark ? LIGHT_PALETTE.danger : DARK_PALETTE.danger,
}));
