import { Image, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import logoImage from '../../../assets/splash-icon.png';
import { applyOpacity, DARK_PALETTE } from '../../theme/palette';
import { createThemedStyles } from '../../theme/paletteContext';

/** Diameters, as fractions of the whole. */
const RING_SCALES = [1, 0.8];
const DISC_SCALE = 0.6;

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: DISC_SCALE }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/** The logo inside rings, which pulse while the radio is active. */
export function ScanLogo({ size, isPulsing }: { size: number; isPulsing: boolean }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const getCircleStyle = (scale: number) => [
    styles.circle,
    { width: size * scale, height: size * scale, borderRadius: size },
  ];
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <View key={scale} style={[getCircleStyle(scale), styles.ring]} />
      ))}
      {isPulsing && (
        <Animated.View
          style={[getCircleStyle(1), styles.pulse, !isMotionReduced && PULSE_ANIMATION]}
        />
      )}
      <View style={[getCircleStyle(DISC_SCALE), styles.container, styles.disc]}>
        <Image source={logoImage} style={styles.logo} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderWidth: 1, borderColor: palette.border },
  ring: { backgroundColor: applyOpacity(palette.raised, 0.4) },
  pulse: {
    borderColor: palette.accentFill,
    backgroundColor: applyOpacity(palette.accentFill, 0.35),
  },
  // The logo is drawn for a dark background.
  disc: { backgroundColor: DARK_PALETTE.background },
  logo: { width: '76%', height: '76%' },
}));
