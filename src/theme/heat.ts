import { applyOpacity, type Palette } from './palette';

/** The colours at full intensity. The palette's `text` keeps a contrast of 4.5 on them. */
const HEAT_COLORS = {
  dark: { lessFuel: '#2459B8', moreFuel: '#A3470F' },
  light: { lessFuel: '#6FA8F8', moreFuel: '#FF8A3D' },
};

/** A table of small trims is shaded on this scale, so that ±1 does not look extreme. */
const MIN_FULL_SCALE_TRIM = 15;

/** The magnitude that is shaded at full intensity in a table of `cells`. */
export function getFullScaleTrim(cells: number[][]): number {
  return Math.max(MIN_FULL_SCALE_TRIM, ...cells.flat().map(Math.abs));
}

/** A translucent shade to draw over `palette.card`: blue for less fuel, orange for more. */
export function getHeatColor(palette: Palette, trim: number, fullScaleTrim: number): string {
  const { lessFuel, moreFuel } = HEAT_COLORS[palette.isDark ? 'dark' : 'light'];
  const intensity = Math.min(1, Math.abs(trim) / fullScaleTrim) ** 0.75;
  return applyOpacity(trim < 0 ? lessFuel : moreFuel, intensity);
}
