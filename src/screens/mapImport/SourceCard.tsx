import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { TableReading } from '../../domain/mapCsv/table/readTable';
import { formatAxis, formatTrimRange } from './previewMessages';

/** The table as it was understood, before any conversion. */
export function SourceCard({ table, interpretations }: TableReading) {
  const facts = {
    RPM: formatAxis(table.rpmBreakpoints, 'rpm'),
    Throttle: formatAxis(table.tpsBreakpoints, '%'),
    Trims: formatTrimRange(table),
  };
  return (
    <Card testID="import-source" style={styles.card}>
      <AppText role="heading" variant="label" tone="secondary">
        Read as
      </AppText>
      {Object.entries(facts).map(([label, text]) => (
        <View key={label} accessible style={styles.fact}>
          <AppText tone="secondary">{label}</AppText>
          <AppText variant="strong">{text}</AppText>
        </View>
      ))}
      {interpretations.length > 0 && (
        <AppText variant="caption">{interpretations.join(' ')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
