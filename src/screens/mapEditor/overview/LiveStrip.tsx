import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { LiveValue } from '../../../components/readout/LiveValue';
import { StatusPill, type StatusPillProps } from '../../../components/text/StatusPill';
import { Touchable } from '../../../components/controls/Touchable';
import type { ChannelKey } from '../../../domain/ecu/telemetry';
import { useController } from '../../../hooks/useConnection';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useHasLiveCell } from '../../../hooks/useLiveCell';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { useStore } from '../../../hooks/useStore';
import { useIsTelemetryStale, useTelemetry } from '../../../hooks/useTelemetry';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { GridViewport } from '../grid/gridViewport';

const DIGIT_WIDTH = 9;

/** `digitCount` reserves the width of the longest value, so that the strip does not shift. */
function LiveReading({ channelKey, digitCount }: { channelKey: ChannelKey; digitCount: number }) {
  return (
    <View style={useIsLandscape() ? styles.stackedReading : styles.reading}>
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

/** The pill also makes the grid follow the live cell again, and shows crosshairs while it does not. */
export const LiveStrip = memo(function LiveStrip({ viewport }: { viewport: GridViewport }) {
  const isConnected = useController() !== null;
  const isStale = useIsTelemetryStale();
  const hasLiveCell = useHasLiveCell(viewport.axes);
  const isFollowing = useStore(viewport.store, (state) => state.isFollowingLiveCell);
  const isUncalibrated = useTelemetry(({ telemetry }) => telemetry?.tpsPct === null) && !isStale;
  const pill = <StatusPill {...getPill(isConnected, isStale, !isUncalibrated)} />;
  return (
    <View testID="live-strip" style={styles.strip}>
      {hasLiveCell ? (
        <Touchable
          aria-label="Show live cell"
          onPress={() => viewport.setFollowing(true)}
          style={styles.followButton}
        >
          {pill}
          {!isFollowing && <Icon name="crosshairs" tone="live" />}
        </Touchable>
      ) : (
        pill
      )}
      <View style={styles.readings}>
        <LiveReading channelKey="rpm" digitCount={5} />
        {!isUncalibrated && <LiveReading channelKey="tpsPct" digitCount={3} />}
        <LiveReading channelKey="afr" digitCount={4} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  followButton: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  readings: { flexDirection: 'row', gap: 10 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  stackedReading: { alignItems: 'flex-end' },
  value: { textAlign: 'right' },
  unit: { fontSize: 12, lineHeight: 14 },
});
