import { memo, type RefObject } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { LiveValue } from '../../components/readout/LiveValue';
import { StatusPill, type StatusPillProps } from '../../components/text/StatusPill';
import { Touchable } from '../../components/controls/Touchable';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import type { TableAxes } from '../../domain/fuelMap/trimTable';
import { useController } from '../../hooks/useConnection';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useIsTelemetryStale } from '../../hooks/useTelemetry';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import type { MapGridHandle } from './grid/MapGrid';
import { useLiveCell } from '../../hooks/useLiveCell';

const DIGIT_WIDTH = 9;

/** `digitCount` reserves the width of the longest value, so that the strip does not shift. */
function LiveReading({ channelKey, digitCount }: { channelKey: ChannelKey; digitCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.reading}>
      <LiveValue
        channelKey={channelKey}
        variant="number"
        style={[styles.value, { minWidth: digitCount * DIGIT_WIDTH }]}
      />
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.unit}>
        {useChannelUnit(channelKey).symbol}
      </AppText>
    </View>
  );
}

function getPill(isConnected: boolean, isStale: boolean, isCalibrated: boolean): StatusPillProps {
  if (!isConnected) return { label: 'Offline', tone: 'secondary' };
  if (isStale) return { label: 'No data', tone: 'secondary' };
  return isCalibrated
    ? { label: 'Live', tone: 'live' }
    : { label: 'TPS uncalibrated', tone: 'warning' };
}

interface LiveStripProps {
  axes: TableAxes;
  gridRef: RefObject<MapGridHandle | null>;
}

export const LiveStrip = memo(function LiveStrip({ axes, gridRef }: LiveStripProps) {
  const styles = useStyles();
  const isConnected = useController() !== null;
  const isStale = useIsTelemetryStale();
  const liveCell = useLiveCell(axes);
  const isUncalibrated = !isStale && !liveCell;
  return (
    <View testID="live-strip" style={styles.strip}>
      <View style={[styles.readings, !liveCell && styles.endPadding]}>
        <StatusPill {...getPill(isConnected, isStale, !isUncalibrated)} />
        <LiveReading channelKey="rpm" digitCount={5} />
        {!isUncalibrated && <LiveReading channelKey="tpsPct" digitCount={3} />}
        <LiveReading channelKey="afr" digitCount={4} />
      </View>
      {liveCell && (
        <Touchable
          aria-label="Show live cell"
          onPress={() => gridRef.current?.revealCells([liveCell])}
          style={styles.locateButton}
        >
          <Icon name="crosshairs" tone="live" />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  readings: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 9,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  endPadding: { paddingRight: 12 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { textAlign: 'right' },
  unit: { fontSize: 12 },
  locateButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
