import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CHANNELS } from '../../constants/channels';
import type { GaugeRange } from '../../domain/display/gaugeScales';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { useGaugePositionPct, useIsTelemetryStale } from '../../hooks/useTelemetry';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { ProgressBar } from '../feedback/ProgressBar';

interface LiveBarProps {
  channelKey: ChannelKey;
  range: GaugeRange;
  style?: StyleProp<ViewStyle>;
  height?: number;
  testID?: string;
}

/** Hidden from screen readers, which read the number beside it. */
export function LiveBar({ channelKey, range, style, height = 12, testID }: LiveBarProps) {
  const { label, tone } = CHANNELS[channelKey];
  const isStale = useIsTelemetryStale();
  return (
    <View aria-hidden testID={testID} style={[style, isStale && { opacity: DISABLED_OPACITY }]}>
      <ProgressBar
        label={label}
        percent={useGaugePositionPct(channelKey, range) ?? 0}
        tone={isStale ? 'secondary' : tone}
        height={height}
      />
    </View>
  );
}
