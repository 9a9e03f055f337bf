import type { ViewStyle } from 'react-native';
import type { WarningKind } from '../../../domain/warnings/warningEpisode';
import { useEngineWarnings } from '../../../hooks/useTelemetry';
import { getTintStyle } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';

/** Highlights the card whose value caused `warning`, while that is active. */
export function useWarningStyle(warning: WarningKind): ViewStyle | null {
  const palette = usePalette();
  const isActive = useEngineWarnings().includes(warning);
  return isActive ? { ...getTintStyle(palette, 'danger'), borderColor: palette.danger } : null;
}
