import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palette';
import { PaletteContext } from '../../theme/paletteContext';

/** Applies the rider's appearance setting to `children` and the status bar. */
export function PaletteProvider({ children }: { children: ReactNode }) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const isLight = (appearance === 'system' ? systemScheme : appearance) === 'light';
  return (
    <PaletteContext value={isLight ? LIGHT_PALETTE : DARK_PALETTE}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      {children}
    </PaletteContext>
  );
}
