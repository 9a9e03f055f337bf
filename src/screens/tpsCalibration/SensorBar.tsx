import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { inferFullScaleCounts } from '../../domain/tps/throttleCapture';
import { useController } from '../../hooks/useConnection';

interface SensorBarProps {
  tpsRaw: number;
  closedRaw: number | null;
  isStale: boolean;
}

/** The two spacers put the text at `valuePct` of the width without letting it overflow. */
function BarLabel({ text, valuePct }: { text: string; valuePct: number }) {
  return (
    <View aria-hidden style={styles.labelRow}>
      <View style={{ flexGrow: valuePct }} />
      <AppText variant="caption" tone="secondary">
        {text}
      </AppText>
      <View style={{ flexGrow: 100 - valuePct }} />
    </View>
  );
}

/** The sensor's whole scale, filled from the closed capture, if any, to the live reading. */
export function SensorBar({ tpsRaw, closedRaw, isStale }: SensorBarProps) {
  const previousOpenRaw = useController()?.tpsCalibration?.openRaw ?? 0;
  const fullScaleCounts = inferFullScaleCounts(Math.max(tpsRaw, closedRaw ?? 0, previousOpenRaw));
  const convertCountsToPct = (counts: number) => clamp((counts / fullScaleCounts) * 100, 0, 100);
  const livePct = convertCountsToPct(tpsRaw);
  const closedPct = convertCountsToPct(closedRaw ?? 0);
  return (
    <View style={styles.container}>
      {closedRaw !== null && <BarLabel text="Now" valuePct={livePct} />}
      <ProgressBar
        label="Position on the sensor’s scale"
        valuePct={livePct}
        startPct={closedPct}
        tone={isStale ? 'secondary' : 'accentFill'}
        height={16}
      />
      {closedRaw !== null && <BarLabel text="Closed" valuePct={closedPct} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  labelRow: { flexDirection: 'row' },
});
