import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TRIM_RULE } from '../../domain/trimTable';
import { getTrimColorScale } from '../../theme/heat';
import { usePalette } from '../../theme/paletteContext';

export function HeatLegend() {
  const getShade = getTrimColorScale(usePalette());
  return (
    <View style={styles.legend}>
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
        Less fuel
      </AppText>
      <LinearGradient
        colors={[getShade(TRIM_RULE.min), getShade(0), getShade(TRIM_RULE.max)]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.gradient}
      />
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
        More fuel
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  gradient: { flex: 1, height: 6, borderRadius: 3 },
});
