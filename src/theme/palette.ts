/** The colours that text and icons can have. */
export type Tone =
  'text' | 'secondary' | 'accent' | 'lessFuel' | 'live' | 'success' | 'warning' | 'danger';

export type ColorName =
  Tone | 'background' | 'card' | 'raised' | 'border' | 'accentFill' | 'onFill';

export interface Palette extends Record<ColorName, string> {
  isDark: boolean;
  /** Dims the screen behind a dialog. */
  scrim: string;
  /** The opacity of the surface under text of the same tone. */
  tintOpacity: number;
}

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0D1527',
  card: '#162035',
  raised: '#1A2744',
  border: '#243354',
  scrim: '#03060DB8',
  tintOpacity: 0.1,
  accentFill: '#FF8A3D',
  onFill: '#0D1527',
  text: '#E2E8F0',
  secondary: '#94A3B8',
  accent: '#FF8A3D',
  lessFuel: '#60A5FA',
  live: '#34D5C4',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F1F4F9',
  card: '#FFFFFF',
  raised: '#E4EAF3',
  border: '#CFD8E6',
  scrim: '#0D152780',
  tintOpacity: 0.18,
  accentFill: '#FF8A3D',
  onFill: '#0D1527',
  text: '#0D1527',
  secondary: '#4A586E',
  accent: '#9C3D00',
  lessFuel: '#1A4FC4',
  live: '#08625A',
  success: '#066343',
  warning: '#7A4C00',
  danger: '#A81A1A',
};

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** The surface and outline of a pill, chip or notice. */
export function getTintStyle({ tintOpacity }: Palette, tone: Tone) {
  // The light palette's tones are darkened for text, and turn grey as tints.
  const color = DARK_PALETTE[tone];
  return {
    backgroundColor: applyOpacity(color, tintOpacity),
    borderColor: applyOpacity(color, 4 * tintOpacity),
  };
}
