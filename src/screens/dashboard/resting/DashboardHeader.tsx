import { StyleSheet, View } from 'react-native';
import { ConnectionBadge } from '../../../components/connection/ConnectionBadge';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { CARD_GAP, SCREEN_PADDING } from '../../../theme/metrics';
import { useDeviceSummary } from '../useDeviceSummary';
import { MainActions } from './MainActions';
import { useInstalledMapName } from './useInstalledMapName';

function ControllerTitle() {
  const device = useDeviceSummary();
  const mapName = useInstalledMapName();
  if (!device) return <ScreenHeader title="Dashboard" />;
  return (
    <ScreenHeader title={device.name} subtitle={mapName ?? `Firmware ${device.firmwareVersion}`} />
  );
}

/** In landscape it holds Record too, which leaves the whole height to the instruments. */
export function DashboardHeader() {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <ControllerTitle />
      </View>
      <ConnectionBadge />
      {useIsLandscape() && (
        <View style={styles.action}>
          <MainActions />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SCREEN_PADDING },
  title: { flex: 1 },
  action: { marginLeft: CARD_GAP },
});
