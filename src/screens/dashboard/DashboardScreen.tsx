import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { LiveValue } from '../../components/LiveValue';
import { Screen } from '../../components/Screen';
import { ScreenLinks } from '../../components/ScreenLinks';

export function DashboardScreen() {
  return (
    <Screen title="Dashboard" headerRight={<ConnectionBadge />}>
      <ConnectionNotice />
      <LiveValue testID="value-rpm" channelKey="rpm" />
      <ScreenLinks
        routeNames={[
          'MapLibrary',
          'TpsAndSpoof',
          'Sessions',
          'Diagnostics',
          'Firmware',
          'Settings',
        ]}
      />
    </Screen>
  );
}
