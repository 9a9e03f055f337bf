import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import type { CellChange } from '../../domain/fuelMap/tableDiff';
import { formatSigned } from '../../utils/format';

const COLLAPSED_ROW_COUNT = 6;

function CellChangeRow({ rpm, tpsPct, oldValue, newValue }: CellChange) {
  return (
    <View accessible testID="cell-change" style={styles.row}>
      <AppText variant="caption" style={styles.position}>{`${rpm} rpm · ${tpsPct} %`}</AppText>
      <AppText variant="number" tone="secondary">{`${formatSigned(oldValue)} →`}</AppText>
      <AppText
        variant="number"
        tone={newValue > oldValue ? 'accent' : 'lessFuel'}
        style={styles.newValue}
      >
        {formatSigned(newValue)}
      </AppText>
    </View>
  );
}

/** The old and new trim of each changed cell, the largest change first. */
export function CellChangeList({ cellChanges }: { cellChanges: CellChange[] }) {
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  if (cellChanges.length === 0) return null;
  const sortedChanges = sortBy(
    cellChanges,
    ({ oldValue, newValue }) => -Math.abs(newValue - oldValue),
  );
  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="secondary">
        Largest changes first
      </AppText>
      {sortedChanges.slice(0, rowLimit).map((change) => (
        <CellChangeRow key={`${change.rpm} ${change.tpsPct}`} {...change} />
      ))}
      {cellChanges.length > rowLimit && (
        <Button
          isCompact
          label={`Show all ${cellChanges.length}`}
          onPress={() => setRowLimit(cellChanges.length)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  position: { flex: 1 },
  newValue: { minWidth: 28, textAlign: 'right' },
});
