import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { Card } from '../layout/Card';
import { IconChip } from '../text/IconChip';
import { InfoRow } from './InfoRow';

export interface Step {
  title: string;
  detail?: string;
  status: 'waiting' | 'running' | 'done' | 'skipped' | 'failed';
}

const STATUS_CHIPS = {
  waiting: { icon: 'ellipsis-h', tone: 'secondary' },
  done: { icon: 'check', tone: 'success' },
  skipped: { icon: 'minus', tone: 'secondary' },
  failed: { icon: 'times', tone: 'danger' },
} as const;

const StepRow = memo(function StepRow({ title, detail, status }: Step) {
  const palette = usePalette();
  const indicator = (
    <View accessible role="img" aria-label={status} style={styles.indicator}>
      {status === 'running' ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <IconChip {...STATUS_CHIPS[status]} />
      )}
    </View>
  );
  return (
    <InfoRow
      leading={indicator}
      title={title}
      titleTone={status === 'waiting' ? 'secondary' : 'text'}
      subtitle={detail}
    />
  );
});

/** The progress of a write or update, one row per check. A step keeps its index as its text changes. */
export function StepList({ steps }: { steps: Step[] }) {
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <StepRow key={index} {...step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  indicator: { width: 34, height: 34, justifyContent: 'center' },
});
