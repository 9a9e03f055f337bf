import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { TableReference } from '../../domain/fuelMap/fuelMap';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { InfoRow, type InfoRowProps } from '../list/InfoRow';
import { Icon } from '../text/Icon';
import { CorruptedTablePill } from './CorruptedTablePill';

export interface HistoryRowProps extends Omit<InfoRowProps, 'trailing'> {
  /** Null for a row that has no table, and so cannot be tapped. */
  reference: TableReference | null;
  /** By default, a tap opens the table. */
  onSelect?: (reference: TableReference) => void;
  testID: string;
}

/** A version, or an entry of the write log. */
export function HistoryRow({
  reference,
  onSelect,
  testID,
  children,
  ...rowProps
}: HistoryRowProps) {
  const navigation = useNavigation();
  const content = (
    <InfoRow
      {...rowProps}
      trailing={reference && <Icon name="chevron-right" size={12} tone="secondary" />}
    >
      {children}
      <CorruptedTablePill tableHash={reference?.tableHash ?? null} />
    </InfoRow>
  );
  return reference ? (
    <Touchable
      testID={testID}
      style={styles.row}
      onPress={() =>
        onSelect ? onSelect(reference) : navigation.navigate('StoredTable', reference)
      }
    >
      {content}
    </Touchable>
  ) : (
    <View accessible testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
