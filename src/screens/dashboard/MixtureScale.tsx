import { LinearGradient } from 'expo-linear-gradient';
import range from 'lodash/range';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { AFR_RANGE, getGaugePositionPct } from '../../domain/display/gaugeScales';
import { useGaugePositionPct, useIsTelemetryStale, useTelemetry } from '../../hooks/useTelemetry';
import { DARK_PALETTE } from '../../theme/palette';
import { createThemedStyles, usePalette } from '../../theme/paletteContext';

const LEAN_AFR = 15;
const TRACK_HEIGHT = 12;
const MARKER_SIZE = { width: 10, height: 26 };
const LEAN_POSITION_PCT = getGaugePositionPct(LEAN_AFR, AFR_RANGE);
const HATCH_POSITIONS_PCT = range(LEAN_POSITION_PCT, 97, 5.5);

/** The light palette's tones are darkened for text, and blend into brown as a gradient. */
const { lessFuel, success, warning, danger } = DARK_PALETTE;
const GRADIENT_COLORS = [lessFuel, success, warning, danger] as const;
const GRADIENT_LOCATIONS = [0.05, 0.38, LEAN_POSITION_PCT / 100, 0.85] as const;

function Marker() {
  const styles = useStyles();
  const color = usePalette()[useIsTelemetryStale() ? 'secondary' : 'text'];
  const positionPct = useGaugePositionPct('afr', AFR_RANGE);
  if (positionPct === null) return null;
  return <View style={[styles.marker, { left: `${positionPct}%`, backgroundColor: color }]} />;
}

/** Rich to lean. The lean range is hatched, so that it does not depend on colour. */
export function MixtureScale() {
  const styles = useStyles();
  const isLive = useTelemetry(({ telemetry, isStale }) => !isStale && telemetry?.afr !== null);
  return (
    <View aria-hidden testID="gauge-afr" style={styles.scale}>
      <View>
        <View style={styles.track}>
          {isLive && (
            <LinearGradient
              colors={GRADIENT_COLORS}
              locations={GRADIENT_LOCATIONS}
              start={[0, 0]}
              end={[1, 0]}
              style={styles.gradient}
            />
          )}
          {HATCH_POSITIONS_PCT.map((positionPct) => (
            <View key={positionPct} style={[styles.hatchLine, { left: `${positionPct}%` }]} />
          ))}
        </View>
        <Marker />
      </View>
      <View style={styles.labels}>
        {['Rich', 'Lean'].map((label) => (
          <AppText key={label} variant="tag" tone="secondary" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scale: { gap: 6, marginTop: 2 },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  gradient: { flex: 1 },
  hatchLine: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    backgroundColor: palette.card,
    transform: [{ rotate: '25deg' }],
  },
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE.height) / 2,
    marginLeft: -MARKER_SIZE.width / 2,
    borderRadius: MARKER_SIZE.width / 2,
    borderWidth: 2,
    borderColor: palette.card,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
