import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CHANNELS } from '../../constants/channels';
import type { GaugeRange } from '../../domain/display/gaugeScales';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { useIsTelemetryStale } from '../../hooks/useTelemetry';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { usePalette } from '../../theme/paletteContext';
import { LiveIndicator } from './LiveIndicator';

interface LiveBarProps {
  channelKey: ChannelKey;
  range: GaugeRange;
  style?: StyleProp<ViewStyle>;
  height?: number;
  testID?: string;
}

/** Hidden from screen readers, which read the number beside it. */
export function LiveBar({ channelKey, range, style, height = 12, testID }: LiveBarProps) {
  const palette = usePalette();
  const isStale = useIsTelemetryStale();
  const shape = { height, borderRadius: height / 2 };
  const trackStyle = [styles.track, shape, { backgroundColor: palette.border }];
  const backgroundColor = palette[isStale ? 'secondary' : CHANNELS[channelKey].tone];
  return (
    <View aria-hidden testID={testID} style={[trackStyle, isStale && styles.stale, style]}>
      <LiveIndicator channelKey={channelKey} range={range}>
        <View style={[shape, { backgroundColor }]} />
      </LiveIndicator>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  stale: { opacity: DISABLED_OPACITY },
});
