import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Card } from './Card';
import { StatusPill, type StatusPillProps } from '../text/StatusPill';

interface SectionCardProps {
  title: string;
  status?: StatusPillProps;
  children: ReactNode;
}

export function SectionCard({ title, status, children }: SectionCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {status && <StatusPill {...status} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 26 },
  title: { flexGrow: 1, flexShrink: 1 },
});
