import { CHANNELS } from '../../constants/channels';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useChannelText, useIsTelemetryStale } from '../../hooks/useTelemetry';
import type { AppTextProps } from '../text/AppText';
import { Readout } from './Readout';

/** The live number of one channel. It is the only component that a change of that number renders. */
export function LiveValue({ channelKey, ...textProps }: AppTextProps & { channelKey: ChannelKey }) {
  return (
    <Readout
      label={CHANNELS[channelKey].label}
      text={useChannelText(channelKey)}
      unitSymbol={useChannelUnit(channelKey).symbol}
      isStale={useIsTelemetryStale()}
      {...textProps}
    />
  );
}
