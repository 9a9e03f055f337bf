import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Part of the tappable area, after the text. */
  trailing?: ReactNode;
  /** A control of its own, outside the tappable area. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, leading, trailing, accessory, children, onPress, testID } = props;
  return (
    <Card style={styles.card}>
      <Touchable testID={testID} onPress={onPress} style={styles.content}>
        {leading}
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </Touchable>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    minHeight: 60,
  },
  text: { flex: 1, gap: 2 },
  accessory: { paddingRight: 10 },
});
