import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';

const CHECKS = [
  { icon: 'key', title: 'Turn the ignition on', detail: 'The engine can stay off.' },
  { icon: 'motorcycle', title: 'Stay in range', detail: 'Within a few metres of the bike.' },
  { icon: 'mobile-alt', title: 'One phone at a time', detail: 'Disconnect any other first.' },
];

/** What a controller needs in order to be found. */
export function ScanChecklist() {
  return (
    <Card>
      {CHECKS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconChip icon={icon} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
