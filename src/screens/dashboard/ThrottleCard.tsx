import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { LiveBar } from '../../components/readout/LiveBar';
import { LiveValue } from '../../components/readout/LiveValue';
import { Readout } from '../../components/readout/Readout';
import { CHANNELS } from '../../constants/channels';
import { COUNTS_SYMBOL } from '../../domain/tps/diagnostics';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { THROTTLE_RANGE } from '../../domain/display/gaugeScales';
import { PERCENT_UNIT } from '../../domain/display/units';
import { useRawThrottle } from '../../hooks/useRawThrottle';
import { formatNumber } from '../../utils/format';
import { InstrumentCard } from './InstrumentCard';
import { useDeviceSummary } from './useDeviceSummary';

function CalibratedThrottleCard() {
  return (
    <InstrumentCard
      label={CHANNELS.tpsPct.label}
      readout={<LiveValue testID="value-tps" channelKey="tpsPct" style={styles.readout} />}
      unitText={PERCENT_UNIT.symbol}
    >
      <LiveBar testID="gauge-tps" channelKey="tpsPct" range={THROTTLE_RANGE} />
    </InstrumentCard>
  );
}

function RawThrottleReadout() {
  const { tpsRaw, isStale } = useRawThrottle();
  return (
    <Readout
      testID="value-tps"
      label={CHANNELS.tpsPct.label}
      text={formatNumber(tpsRaw)}
      unitSymbol={COUNTS_SYMBOL}
      isStale={isStale}
      style={styles.readout}
    />
  );
}

function UncalibratedThrottleCard() {
  const navigation = useNavigation();
  return (
    <InstrumentCard
      label="Throttle counts"
      readout={<RawThrottleReadout />}
      unitText="uncalibrated"
      unitTone="warning"
    >
      <Button
        isCompact
        label="Calibrate"
        style={styles.button}
        onPress={() => navigation.navigate('TpsCalibration')}
      />
    </InstrumentCard>
  );
}

/** Unsupported firmware can neither report counts nor be calibrated, so its throttle is a dash. */
export function ThrottleCard() {
  const device = useDeviceSummary();
  const needsCalibration =
    device !== null && !device.tpsCalibrated && isFirmwareSupported(device.firmwareVersion);
  return needsCalibration ? <UncalibratedThrottleCard /> : <CalibratedThrottleCard />;
}

const styles = StyleSheet.create({
  readout: { fontSize: 30, lineHeight: 36 },
  button: { alignSelf: 'flex-end' },
});
