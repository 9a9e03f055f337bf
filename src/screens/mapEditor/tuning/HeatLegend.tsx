import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { TRIM_RULE } from '../../../domain/fuelMap/trimTable';
import { getCoverageShade, getTrimColorScale } from '../../../theme/heat';
import { usePalette } from '../../../theme/paletteContext';
import type { LayerName } from '../layers';

const END_LABELS: Record<LayerName, [start: string, end: string]> = {
  trim: ['Less fuel', 'More fuel'],
  measured: ['Too rich', 'Too lean'],
  coverage: ['Ride more', 'Enough data'],
  change: ['Remove fuel', 'Add fuel'],
};

export function HeatLegend({ layerName }: { layerName: LayerName }) {
  const palette = usePalette();
  const getShade = getTrimColorScale(palette);
  const [startLabel, endLabel] = END_LABELS[layerName];
  return (
    <View style={styles.legend}>
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
        {startLabel}
      </AppText>
      <LinearGradient
        colors={
          layerName === 'coverage'
            ? [getCoverageShade(palette, 0), getCoverageShade(palette, 1)]
            : [getShade(TRIM_RULE.min), getShade(0), getShade(TRIM_RULE.max)]
        }
        start={[0, 0]}
        end={[1, 0]}
        style={styles.gradient}
      />
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
        {endLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  gradient: { flex: 1, height: 6, borderRadius: 3 },
});
