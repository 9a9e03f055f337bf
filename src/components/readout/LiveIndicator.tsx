import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GaugeRange } from '../../domain/display/gaugeScales';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { useGaugePositionPct } from '../../hooks/useTelemetry';

interface LiveIndicatorProps {
  channelKey: ChannelKey;
  range: GaugeRange;
  children: ReactNode;
}

/**
 * A layer of its parent's size, whose right edge is at the channel's value. A transform moves it,
 * so a frame causes no layout and does not render `children`. Empty while there is no value.
 */
export function LiveIndicator({ channelKey, range, children }: LiveIndicatorProps) {
  const positionPct = useGaugePositionPct(channelKey, range);
  if (positionPct === null) return null;
  const transform = [{ translateX: `${positionPct - 100}%` }] as const;
  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
}
