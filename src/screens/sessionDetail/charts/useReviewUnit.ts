import type { ChannelKey } from '../../../domain/ecu/telemetry';
import type { DisplayUnit } from '../../../domain/display/units';
import { useChannelUnit } from '../../../hooks/usePreferences';

/** A ride is studied rather than glanced at, so it gets one more decimal than the live readouts. */
export function useReviewUnit(channelKey: ChannelKey): DisplayUnit {
  const unit = useChannelUnit(channelKey);
  return channelKey === 'rpm' ? unit : { ...unit, decimalPlaces: unit.decimalPlaces + 1 };
}
