import type { StyleProp, ViewStyle } from 'react-native';
import { LiveBar } from '../../../components/readout/LiveBar';
import { Readout } from '../../../components/readout/Readout';
import type { AppTextProps } from '../../../components/text/AppText';
import { CHANNELS } from '../../../constants/channels';
import { THROTTLE_RANGE } from '../../../domain/display/gaugeScales';
import { COUNTS_SYMBOL } from '../../../domain/tps/diagnostics';
import { useRawThrottle } from '../../../hooks/useRawThrottle';
import { formatNumber } from '../../../utils/format';
import { useNeedsCalibration } from '../useDeviceSummary';
import { FittedReadout, FittedValue } from './FittedReadout';
import { InstrumentLabel, InstrumentTile } from './InstrumentTile';

function RawThrottleReadout(textProps: AppTextProps) {
  const { tpsRaw, isStale } = useRawThrottle();
  return (
    <Readout
      testID="value-tps"
      label={CHANNELS.tpsPct.label}
      text={formatNumber(tpsRaw)}
      unitSymbol={COUNTS_SYMBOL}
      isStale={isStale}
      {...textProps}
    />
  );
}

export function ThrottleTile({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <InstrumentTile label={CHANNELS.tpsPct.label} style={style}>
      {useNeedsCalibration() ? (
        <>
          <FittedReadout
            digitCount={4}
            renderNumber={(props) => <RawThrottleReadout {...props} />}
          />
          <InstrumentLabel variant="tag" tone="warning">
            uncalibrated
          </InstrumentLabel>
        </>
      ) : (
        <>
          <FittedValue hasUnit channelKey="tpsPct" />
          <LiveBar testID="gauge-tps" channelKey="tpsPct" range={THROTTLE_RANGE} height={4} />
        </>
      )}
    </InstrumentTile>
  );
}
