import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/text/Icon';
import { isCalibrated } from '../../../domain/tps/tpsCalibration';
import type { LeanInput } from '../../../domain/warnings/missingInput';
import { useConnection } from '../../../hooks/useConnection';
import { InstrumentLabel } from './InstrumentTile';

const REASONS: Record<LeanInput | 'calibration', string> = {
  calibration: 'The throttle needs calibrating.',
  tpsPct: 'There is no throttle reading.',
  afr: 'There is no air-fuel reading.',
  rpm: 'There is no engine speed reading.',
};

export function LeanProtectionNotice({ missingInput }: { missingInput: LeanInput }) {
  const hasCalibration = useConnection(({ controller }) =>
    isCalibrated(controller?.tpsCalibration ?? null),
  );
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="exclamation-triangle" tone="warning" size={18} />
      <View style={styles.text}>
        <InstrumentLabel variant="strong" tone="warning">
          Lean protection is off
        </InstrumentLabel>
        <InstrumentLabel variant="caption" tone="text">
          {REASONS[hasCalibration ? missingInput : 'calibration']}
        </InstrumentLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
