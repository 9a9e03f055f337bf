import { StyleSheet, View } from 'react-native';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEngineWarnings } from '../../hooks/useTelemetry';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { useDeviceSummary } from './useDeviceSummary';
import { WarningBanner } from './WarningBanner';

/** A warning replaces the controller's name, so that no instrument moves when it appears. */
export function DashboardHeader() {
  const device = useDeviceSummary();
  const warnings = useEngineWarnings();
  if (warnings.length > 0) {
    return (
      <View style={styles.warningRow}>
        <WarningBanner warnings={warnings} />
        <ConnectionBadge />
      </View>
    );
  }
  return (
    <ScreenHeader
      title={device?.name ?? 'Dashboard'}
      subtitle={device ? `Firmware ${device.firmwareVersion}` : undefined}
      headerRight={<ConnectionBadge />}
    />
  );
}

const styles = StyleSheet.create({
  warningRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 5,
  },
});
