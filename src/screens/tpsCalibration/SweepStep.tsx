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

const SWEEP_TEXT = {
  title: 'Test sweep',
  instruction:
    'Roll the throttle slowly to its stop and back. The bar should run smoothly from 0 to 100\u00A0%.',
};

const FINISHED_TEXT = { title: 'All done', instruction: 'You can let go of the throttle.' };

/** It asks for throttle only if `canSweep`, since the engine may be running otherwise. */
export function SweepStep({ range, canSweep }: { range: TpsRange; canSweep: boolean }) {
  return (
    <StepLayout {...(canSweep ? SWEEP_TEXT : FINISHED_TEXT)} notice={<CalibrationOutcome />}>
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
