import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { IconChip } from '../../components/text/IconChip';
import type { Tone } from '../../theme/palette';

interface VersionCardProps {
  icon: string;
  tone: Tone;
  label: string;
  version: string;
  detail: string;
  testID: string;
}

export function VersionCard({ icon, tone, label, version, detail, testID }: VersionCardProps) {
  return (
    <Card accessible testID={testID} style={styles.card}>
      <IconChip icon={icon} tone={tone} size={44} />
      <View style={styles.text}>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        <AppText variant="readout">{version}</AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={3}>
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
