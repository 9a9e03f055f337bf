import { View, type ViewProps } from 'react-native';
import { CARD_RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    padding: 14,
    gap: 10,
  },
}));
