import { CHANNELS } from '../../constants/channels';
import type { DisplayUnit } from '../../domain/display/units';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useChannelText, useIsTelemetryStale } from '../../hooks/useTelemetry';
import type { AppTextProps } from '../text/AppText';
import { Readout } from './Readout';

type LiveValueProps = AppTextProps & { channelKey: ChannelKey };

/** The only component that a change of the number renders, so it has only that subscription. */
function ChannelReadout(props: LiveValueProps & { unit: DisplayUnit; isStale: boolean }) {
  const { channelKey, unit, ...readoutProps } = props;
  return (
    <Readout
      label={CHANNELS[channelKey].label}
      text={useChannelText(channelKey, unit)}
      unitSymbol={unit.symbol}
      {...readoutProps}
    />
  );
}

/** The live number of one channel, in the rider's unit. */
export function LiveValue(props: LiveValueProps) {
  const unit = useChannelUnit(props.channelKey);
  return <ChannelReadout unit={unit} isStale={useIsTelemetryStale()} {...props} />;
}
