import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { CorruptedTablePill } from '../../components/fuelMap/CorruptedTablePill';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { TableReference } from '../../domain/fuelMap/fuelMap';
import type { RouteProps } from '../../navigation/routes';
import { CARD_GAP } from '../../theme/metrics';
import { Comparison } from './Comparison';
import { TablePicker } from './TablePicker';

export function MapCompareScreen({ route, navigation }: RouteProps<'MapCompare'>) {
  const { from, to } = route.params;
  const [pickedSide, setPickedSide] = useState<'from' | 'to' | null>(null);

  if (!from || pickedSide) {
    return (
      <TablePicker
        other={pickedSide === 'to' && from ? from : to}
        onCancel={from && (() => setPickedSide(null))}
        onSelect={(reference) => {
          navigation.setParams({ [pickedSide ?? 'from']: reference });
          setPickedSide(null);
        }}
      />
    );
  }

  const renderSide = (side: 'from' | 'to', { name, tableHash }: TableReference) => (
    <Touchable testID={`compare-${side}`} style={styles.side} onPress={() => setPickedSide(side)}>
      <Card style={styles.sideCard}>
        <View style={styles.sideLabel}>
          <AppText variant="label" tone="secondary">
            {side}
          </AppText>
          <Icon name="chevron-down" size={12} tone="secondary" />
        </View>
        <AppText variant="strong">{name}</AppText>
        <CorruptedTablePill tableHash={tableHash} />
      </Card>
    </Touchable>
  );
  const swapSides = () => navigation.setParams({ from: to, to: from });
  return (
    <Screen
      title="Compare"
      headerRight={<IconButton icon="exchange-alt" label="Swap" onPress={swapSides} />}
    >
      <View style={styles.sides}>
        {renderSide('from', from)}
        {renderSide('to', to)}
      </View>
      <Comparison from={from} to={to} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: CARD_GAP },
  side: { flex: 1 },
  sideCard: { flexGrow: 1, paddingVertical: 10, gap: 2 },
  sideLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
