import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';

const MIN_TALL_WINDOW_HEIGHT = 740;

interface ReadoutCardProps {
  label: string;
  renderReadout: (style: TextStyle) => ReactNode;
  status?: ReactNode;
  /** The bar. */
  children: ReactNode;
}

/** One number, legible at arm's length. On a short window its status sits beside it. */
export function ReadoutCard({ label, renderReadout, status, children }: ReadoutCardProps) {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const styles = isTall ? tallStyles : shortStyles;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.value}>
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          {renderReadout(styles.readout)}
        </View>
        {status}
      </View>
      {children}
    </Card>
  );
}

const tallStyles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingVertical: 22, gap: 14 },
  summary: { alignItems: 'center', gap: 4 },
  value: { alignItems: 'center' },
  readout: { fontSize: 68 },
});

const shortStyles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 4 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { alignItems: 'flex-start' },
  readout: { fontSize: 48 },
});
