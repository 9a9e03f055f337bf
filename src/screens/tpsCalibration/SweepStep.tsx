import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { LiveBar } from '../../components/readout/LiveBar';
import { LiveValue } from '../../components/readout/LiveValue';
import { THROTTLE_RANGE } from '../../domain/display/gaugeScales';
import type { TpsRange } from '../../domain/tps/tpsCalibration';
import { CalibrationOutcome } from './CalibrationOutcome';
import { RangeTiles } from './CountsTile';
import { ReadoutCard } from './ReadoutCard';
import { StepLayout } from './StepLayout';

export function SweepStep({ range }: { range: TpsRange }) {
  return (
    <StepLayout
      title="Test sweep"
      instruction="Roll the throttle slowly to its stop and back. The bar should run smoothly from 0 to 100 %."
      notice={<CalibrationOutcome />}
    >
      <ReadoutCard
        label="Throttle"
        renderReadout={(style) => (
          <View style={styles.valueRow}>
            <LiveValue testID="sweep-throttle" channelKey="tpsPct" style={style} />
            <AppText variant="title" tone="secondary">
              %
            </AppText>
          </View>
        )}
      >
        <LiveBar channelKey="tpsPct" range={THROTTLE_RANGE} height={16} />
      </ReadoutCard>
      <RangeTiles range={range} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
