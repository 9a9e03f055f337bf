import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { LiveIndicator } from '../../../components/readout/LiveIndicator';
import { AppText } from '../../../components/text/AppText';
import { AFR_RANGE, getGaugePositionPct } from '../../../domain/display/gaugeScales';
import { MIXTURE_UNITS } from '../../../domain/display/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { useTelemetry } from '../../../hooks/useTelemetry';
import { limitToSlowRate } from '../../../store/rateLimits';
import { DARK_PALETTE } from '../../../theme/palette';
import { createThemedStyles } from '../../../theme/paletteContext';
import type { ZonesSelector } from './useZonesSelector';

const TRACK_HEIGHT = 12;
const TICK_LABEL_SIZE = { width: 24, height: 12 };
const MARKER_SIZE = { width: 10, height: 22 };
/** From rich to lean, so that each covers the rest of the one before it. */
const ZONE_NAMES = ['onTarget', 'lean', 'caution', 'danger'] as const;
const TICK_LABELS = {
  afr: range(AFR_RANGE.min + 1, AFR_RANGE.max).map(String),
  lambda: ['0.8', '0.9', '1.0', '1.1'],
};

interface TrackProps {
  selectZones: ZonesSelector;
}

function Zone({ name, selectZones }: TrackProps & { name: (typeof ZONE_NAMES)[number] }) {
  const styles = useStyles();
  const startPct = useTelemetry(
    (state) => getGaugePositionPct(selectZones(state)?.startAfrs[name] ?? Infinity, AFR_RANGE),
    limitToSlowRate,
  );
  return (
    <View style={[styles.zone, styles[name], { transform: [{ translateX: `${startPct}%` }] }]} />
  );
}

function TickLabels() {
  const styles = useStyles();
  const afrMode = usePreferences((preferences) => preferences.afrMode);
  const { convert } = MIXTURE_UNITS[afrMode];
  const unitRange = { min: convert(AFR_RANGE.min), max: convert(AFR_RANGE.max) };
  return TICK_LABELS[afrMode].map((label) => (
    <AppText
      key={label}
      variant="tag"
      tone="secondary"
      allowFontScaling={false}
      style={[styles.tickLabel, { left: `${getGaugePositionPct(Number(label), unitRange)}%` }]}
    >
      {label}
    </AppText>
  ));
}

export function MixtureTrack({ selectZones }: TrackProps) {
  const styles = useStyles();
  const isLive = useTelemetry((state) => selectZones(state) !== null);
  return (
    <View aria-hidden testID="gauge-afr" style={styles.container}>
      <View style={[styles.track, isLive && styles.rich]}>
        {isLive &&
          ZONE_NAMES.map((name) => <Zone key={name} name={name} selectZones={selectZones} />)}
      </View>
      <View style={styles.markerRange}>
        <TickLabels />
        <LiveIndicator channelKey="afr" range={AFR_RANGE}>
          <View style={[styles.marker, !isLive && styles.staleMarker]} />
        </LiveIndicator>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    height: (MARKER_SIZE.height + TRACK_HEIGHT) / 2 + TICK_LABEL_SIZE.height + 2,
    marginHorizontal: -MARKER_SIZE.width / 2,
    overflow: 'hidden',
  },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (MARKER_SIZE.height - TRACK_HEIGHT) / 2,
    marginHorizontal: MARKER_SIZE.width / 2,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  // The edge separates the zones without their colours.
  zone: { ...StyleSheet.absoluteFill, borderLeftWidth: 2, borderColor: palette.card },
  // The light palette's tones are darkened for text, and look alike as fills.
  rich: { backgroundColor: DARK_PALETTE.lessFuel },
  onTarget: { backgroundColor: DARK_PALETTE.success },
  lean: { backgroundColor: DARK_PALETTE.warning },
  caution: { backgroundColor: DARK_PALETTE.accent },
  danger: { backgroundColor: DARK_PALETTE.danger },
  tickLabel: {
    ...TICK_LABEL_SIZE,
    position: 'absolute',
    bottom: 0,
    marginLeft: -TICK_LABEL_SIZE.width / 2,
    fontSize: 11,
    lineHeight: TICK_LABEL_SIZE.height,
    textAlign: 'center',
  },
  markerRange: { ...StyleSheet.absoluteFill, marginHorizontal: MARKER_SIZE.width / 2 },
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    right: -MARKER_SIZE.width / 2,
    borderRadius: MARKER_SIZE.width / 2,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
  staleMarker: { backgroundColor: palette.secondary },
}));
