import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { LiveBar } from '../../components/readout/LiveBar';
import { LiveValue } from '../../components/readout/LiveValue';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { useIsTelemetryStale } from '../../hooks/useTelemetry';
import { fitDial } from './dialGeometry';
import { RpmDial } from './RpmDial';
import { useRpmScale } from './useRpmScale';

/** A smaller dial is illegible, so a bar replaces it. */
const MIN_DIAL_RADIUS = 100;
const BAR_FONT_SIZE = 40;
/** Five digits at this multiple of the radius clear the tick labels. */
const FONT_SIZE_RATIO = 0.39;

function RpmCaption() {
  return (
    <AppText variant="label" tone="secondary" aria-live="polite" maxFontSizeMultiplier={1.2}>
      {useIsTelemetryStale() ? 'RPM · not live' : 'RPM'}
    </AppText>
  );
}

function RpmReadout({ fontSize }: { fontSize: number }) {
  return (
    <View style={styles.readout}>
      <LiveValue
        testID="value-rpm"
        channelKey="rpm"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
      />
      <RpmCaption />
    </View>
  );
}

function FittedGauge({ bounds }: { bounds: Size }) {
  const scale = useRpmScale();
  const dial = fitDial(bounds);
  if (dial.radius < MIN_DIAL_RADIUS) {
    return (
      <View style={styles.barRow}>
        <RpmReadout fontSize={BAR_FONT_SIZE} />
        <LiveBar testID="gauge-rpm" channelKey="rpm" range={scale} style={styles.bar} />
      </View>
    );
  }
  return (
    <View style={[styles.dial, dial.size, { paddingBottom: dial.strokeWidth / 2 }]}>
      <RpmReadout fontSize={Math.round(dial.radius * FONT_SIZE_RATIO)} />
      <RpmDial dial={dial} scale={scale} />
    </View>
  );
}

/** Takes the height that its siblings leave, so a notice shrinks it and displaces nothing else. */
export function RpmGauge() {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size && <FittedGauge bounds={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', justifyContent: 'flex-end' },
  readout: { minWidth: 152, alignItems: 'center' },
  barRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: 15 },
  bar: { flex: 1 },
});
