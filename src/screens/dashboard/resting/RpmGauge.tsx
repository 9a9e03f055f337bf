import { StyleSheet, View } from 'react-native';
import { LiveBar } from '../../../components/readout/LiveBar';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useIsTelemetryStale } from '../../../hooks/useTelemetry';
import { FittedValue } from '../instruments/FittedReadout';
import { InstrumentLabel } from '../instruments/InstrumentTile';
import { fitDial } from './dialGeometry';
import { RpmDial } from './RpmDial';
import { useRpmScale } from './useRpmScale';

/** A smaller dial is illegible, so a bar replaces it. */
const MIN_DIAL_RADIUS = 100;
/** As multiples of the radius. A number of this size clears the tick labels. */
const NUMBER_RATIOS = { width: 1.2, height: 0.46 };
const MIN_SIZE = { width: 240, height: 54 };
const CAPTION_HEIGHT = 16;

function RpmCaption() {
  return (
    <InstrumentLabel aria-live="polite">
      {useIsTelemetryStale() ? 'RPM · not live' : 'RPM'}
    </InstrumentLabel>
  );
}

/** Takes the height that its siblings leave, so a notice shrinks it before anything scrolls. */
export function RpmGauge() {
  const scale = useRpmScale();
  const { size, handleLayout } = useLayoutSize();
  const bounds = size ?? MIN_SIZE;
  const dial = fitDial(bounds);
  const { radius } = dial;
  const hasDial = radius >= MIN_DIAL_RADIUS;
  const numberSize = hasDial
    ? { width: radius * NUMBER_RATIOS.width, height: radius * NUMBER_RATIOS.height }
    : {
        width: bounds.width / 2,
        height: Math.min(bounds.height - CAPTION_HEIGHT, bounds.width / 5),
      };
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={hasDial ? [styles.dial, dial.size] : styles.barRow}>
        {hasDial && <RpmDial dial={dial} scale={scale} />}
        <View style={styles.readout}>
          <View style={numberSize}>
            <FittedValue channelKey="rpm" justifyContent="center" />
          </View>
          <RpmCaption />
        </View>
        {!hasDial && (
          <LiveBar testID="gauge-rpm" channelKey="rpm" range={scale} style={styles.bar} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: MIN_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dial: { position: 'absolute', justifyContent: 'flex-end' },
  readout: { alignItems: 'center' },
  barRow: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 12,
  },
  bar: { flex: 1 },
});
