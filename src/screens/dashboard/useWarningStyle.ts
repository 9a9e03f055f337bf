import type { ViewStyle } from 'react-native';
import type { EngineWarning } from '../../domain/warnings/engineWarnings';
import { useEngineWarnings } from '../../hooks/useTelemetry';
import { getTintStyle } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

/** Highlights the card whose value caused `warning`, while that is active. */
export function useWarningStyle(warning: EngineWarning): ViewStyle | null {
  const palette = usePalette();
  const isActive = useEngineWarnings().includes(warning);
  return isActive ? { ...getTintStyle(palette, 'danger'), borderColor: palette.danger } : null;
}
