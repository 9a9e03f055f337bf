import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/paletteContext';

/** Fills the window and keeps `children` clear of the status bar, notch and home indicator. */
export function SafeBackground({ children }: { children?: ReactNode }) {
  const backgroundColor = usePalette().background;
  return <SafeAreaView style={{ flex: 1, backgroundColor }}>{children}</SafeAreaView>;
}
