import times from 'lodash/times';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { IconChip } from '../../components/text/IconChip';
import { ListRow } from '../../components/list/ListRow';
import { getSignalBarCount, MAX_SIGNAL_BAR_COUNT } from '../../domain/ecu/signalStrength';
import { useConnection } from '../../hooks/useConnection';
import type { Advertisement } from '../../platform/ecuTransport';
import { usePalette } from '../../theme/paletteContext';
import { getElement } from '../../utils/getElement';

/** Indexed by the number of bars. */
const SIGNAL_LABELS = ['Unknown', 'Weak', 'Fair', 'Good', 'Strong'];

function describeSignal(rssiDbm: number | null) {
  const label = `${getElement(SIGNAL_LABELS, getSignalBarCount(rssiDbm))} signal`;
  return rssiDbm === null ? label : `${label} · ${rssiDbm} dBm`;
}

function SignalBars({ barCount }: { barCount: number }) {
  const palette = usePalette();
  const activeColor = barCount > 1 ? palette.success : palette.warning;
  return (
    <View style={styles.bars}>
      {times(MAX_SIGNAL_BAR_COUNT, (index) => {
        const backgroundColor = index < barCount ? activeColor : palette.border;
        return (
          <View key={index} style={[styles.bar, { height: 6 + index * 4, backgroundColor }]} />
        );
      })}
    </View>
  );
}

interface DeviceRowProps extends Advertisement {
  onPress: () => void;
}

export function DeviceRow({ deviceId, name, rssiDbm, onPress }: DeviceRowProps) {
  const { accent } = usePalette();
  const isConnecting = useConnection(
    (state) => state.deviceId === deviceId && state.status !== 'disconnected',
  );
  return (
    <ListRow
      testID="device-row"
      title={name ?? 'Unnamed controller'}
      subtitle={isConnecting ? 'Connecting…' : describeSignal(rssiDbm)}
      leading={<IconChip icon="motorcycle" size={40} />}
      trailing={
        <View style={styles.trailing}>
          {isConnecting ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <SignalBars barCount={getSignalBarCount(rssiDbm)} />
          )}
          <Icon name="chevron-right" tone="secondary" size={13} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    width: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1.5 },
});
