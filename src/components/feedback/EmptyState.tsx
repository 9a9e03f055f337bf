import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/palette';
import type { UserMessage } from '../../utils/appError';
import { AppText } from '../text/AppText';
import { IconChip } from '../text/IconChip';

interface EmptyStateProps extends UserMessage {
  icon: string;
  tone?: Tone;
  /** The action button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, detail, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconChip icon={icon} tone={tone} size={64} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 16 },
  text: { textAlign: 'center', maxWidth: 360 },
});
