import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LiveThrottleBar } from '../../components/LiveThrottleBar';
import { LiveValue, Readout } from '../../components/LiveValue';
import { COUNTS_SYMBOL } from '../../domain/diagnostics';
import { isCalibrated } from '../../domain/tpsCalibration';
import { useTpsCalibration } from '../../hooks/useControllerSettings';
import { useRawThrottle } from '../../hooks/useRawThrottle';
import { formatDateTime, formatNumber } from '../../utils/format';
import { SectionCard } from './SectionCard';

interface StatProps {
  label: string;
  unitSymbol: string;
  children: ReactNode;
}

function Stat({ label, unitSymbol, children }: StatProps) {
  return (
    <View style={styles.stat}>
      <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {children}
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
          {unitSymbol}
        </AppText>
      </View>
    </View>
  );
}

function CountsStat({ label, counts, testID }: { label: string; counts: number; testID: string }) {
  return (
    <Stat label={label} unitSymbol={COUNTS_SYMBOL}>
      <AppText testID={testID} variant="readout" maxFontSizeMultiplier={1.2}>
        {counts}
      </AppText>
    </Stat>
  );
}

function RawThrottleStat() {
  const { tpsRaw, isStale } = useRawThrottle();
  const labelProps = { label: 'Throttle', unitSymbol: COUNTS_SYMBOL };
  return (
    <Stat {...labelProps}>
      <Readout
        testID="live-throttle"
        text={formatNumber(tpsRaw)}
        isStale={isStale}
        {...labelProps}
      />
    </Stat>
  );
}

function describeCalibration(hasCalibration: boolean, capturedAt: string | null) {
  if (!hasCalibration)
    return 'Every row of the map depends on the throttle. Calibrate before you tune.';
  return capturedAt === null
    ? 'Read from the controller; not made on this phone.'
    : `Made on this phone, ${formatDateTime(capturedAt)}.`;
}

export function CalibrationCard() {
  const navigation = useNavigation();
  const { isKnown, range, capturedAt } = useTpsCalibration();
  if (!isKnown) return null;
  const hasCalibration = isCalibrated(range);
  return (
    <SectionCard
      title="Throttle sensor"
      status={
        hasCalibration
          ? { label: 'Calibrated', tone: 'success' }
          : { label: 'uncalibrated', tone: 'warning' }
      }
    >
      <View style={styles.stats}>
        {hasCalibration ? (
          <Stat label="Throttle" unitSymbol="%">
            <LiveValue testID="live-throttle" channelKey="tpsPct" />
          </Stat>
        ) : (
          <RawThrottleStat />
        )}
        {range && (
          <CountsStat testID="calibration-closed" label="Closed" counts={range.closedRaw} />
        )}
        {range && <CountsStat testID="calibration-open" label="Open" counts={range.openRaw} />}
      </View>
      {hasCalibration && <LiveThrottleBar />}
      <AppText variant="caption" tone="secondary">
        {describeCalibration(hasCalibration, capturedAt)}
      </AppText>
      <Button
        label="Calibrate"
        variant="primary"
        onPress={() => navigation.navigate('TpsCalibration')}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: 6 },
  stat: { flex: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
