import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../theme/metrics';

/** Lays out buttons or tiles side by side, at equal widths. */
export function EqualColumns({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  column: { flex: 1 },
});
