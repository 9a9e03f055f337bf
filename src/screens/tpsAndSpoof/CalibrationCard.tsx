import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { LabeledValue } from '../../components/readout/LabeledValue';
import { LiveBar } from '../../components/readout/LiveBar';
import { LiveValue } from '../../components/readout/LiveValue';
import { Readout } from '../../components/readout/Readout';
import { SectionCard } from '../../components/layout/SectionCard';
import type { StatusPillProps } from '../../components/text/StatusPill';
import { COUNTS_SYMBOL } from '../../domain/tps/diagnostics';
import { THROTTLE_RANGE } from '../../domain/display/gaugeScales';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { useControllerChecks } from '../../hooks/useControllerChecks';
import { useTpsCalibration } from '../../hooks/useControllerSettings';
import { useRawThrottle } from '../../hooks/useRawThrottle';
import { formatDateTime, formatNumber } from '../../utils/format';
import { CHECK_PILLS } from './checkPills';

function CountsStat({ label, counts, testID }: { label: string; counts: number; testID: string }) {
  return (
    <LabeledValue style={styles.stat} label={label} unitSymbol={COUNTS_SYMBOL}>
      <AppText testID={testID} variant="readout" maxFontSizeMultiplier={1.2}>
        {counts}
      </AppText>
    </LabeledValue>
  );
}

function RawThrottleStat() {
  const { tpsRaw, isStale } = useRawThrottle();
  const labelProps = { label: 'Throttle', unitSymbol: COUNTS_SYMBOL };
  return (
    <LabeledValue style={styles.stat} {...labelProps}>
      <Readout
        testID="live-throttle"
        text={formatNumber(tpsRaw)}
        isStale={isStale}
        {...labelProps}
      />
    </LabeledValue>
  );
}

function describeCalibration(hasCalibration: boolean, capturedAt: string | null) {
  if (!hasCalibration)
    return 'Every row of the map depends on the throttle. Calibrate before you tune.';
  return capturedAt === null
    ? 'Read from the controller; not made on this phone.'
    : `Made on this phone, ${formatDateTime(capturedAt)}.`;
}

export function CalibrationCard({ children }: { children: ReactNode }) {
  const { isKnown, range, capturedAt } = useTpsCalibration();
  const checks = useControllerChecks();
  if (!isKnown) return null;
  const hasCalibration = isCalibrated(range);
  const check = checks?.find(({ subject }) => subject === 'calibration');

  function getStatus(): StatusPillProps | undefined {
    if (check?.kind === 'unverified') return CHECK_PILLS.unverified;
    if (!hasCalibration) return { label: 'uncalibrated', tone: 'warning' };
    if (check) return CHECK_PILLS.changed;
    return checks ? { label: 'Calibrated', tone: 'success' } : undefined;
  }

  return (
    <SectionCard title="Throttle sensor" status={getStatus()}>
      <View style={styles.stats}>
        {hasCalibration ? (
          <LabeledValue style={styles.stat} label="Throttle" unitSymbol="%">
            <LiveValue testID="live-throttle" channelKey="tpsPct" />
          </LabeledValue>
        ) : (
          <RawThrottleStat />
        )}
        {range && (
          <View style={styles.range}>
            <CountsStat testID="calibration-closed" label="Closed" counts={range.closedRaw} />
            <CountsStat testID="calibration-open" label="Open" counts={range.openRaw} />
          </View>
        )}
      </View>
      {hasCalibration && <LiveBar channelKey="tpsPct" range={THROTTLE_RANGE} />}
      <AppText variant="caption" tone="secondary">
        {check?.detail ?? describeCalibration(hasCalibration, capturedAt)}
      </AppText>
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  range: { flex: 2, minWidth: 150, flexDirection: 'row', gap: 6 },
  stat: { flex: 1, minWidth: 72 },
});
