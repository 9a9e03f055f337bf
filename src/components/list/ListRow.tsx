import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../layout/Card';
import { InfoRow, type InfoRowProps } from './InfoRow';
import { Touchable } from '../controls/Touchable';

interface ListRowProps extends InfoRowProps {
  /** A control of its own, outside the tappable area. */
  accessory?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({ accessory, onPress, style, testID, ...rowProps }: ListRowProps) {
  return (
    <Card style={[styles.card, style]}>
      <Touchable testID={testID} onPress={onPress} style={styles.content}>
        <InfoRow {...rowProps} />
      </Touchable>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  content: { flex: 1, justifyContent: 'center', padding: 12, minHeight: 60 },
  accessory: { paddingRight: 10 },
});
