import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(DARK_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for a style sheet that is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((palette: Palette) => StyleSheet.create(buildStyles(palette)));
  return function useStyles() {
    return getStyles(usePalette());
  };
}
