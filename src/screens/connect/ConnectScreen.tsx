import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenLinks } from '../../components/ScreenLinks';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import type { Advertisement } from '../../platform/ecuTransport';

export function ConnectScreen({ navigation }: RouteProps<'Connect'>) {
  const { link, connection } = useServices();
  const { showError } = useDialogs();
  const [advertisement, setAdvertisement] = useState<Advertisement>();
  const connect = useAction(async (deviceId: string) => {
    if (await connection.connect(deviceId)) navigation.replace('Dashboard');
  });
  const startScan = () => link.scan({ onAdvertisement: setAdvertisement, onError: showError });
  return (
    <Screen title="Mainjet" footer={<Button label="Scan" variant="primary" onPress={startScan} />}>
      {advertisement && (
        <ListRow
          testID="device-row"
          title={advertisement.name ?? 'Controller'}
          onPress={() => connect.run(advertisement.deviceId)}
        />
      )}
      <ScreenLinks routeNames={['MapLibrary', 'Sessions', 'Settings']} />
    </Screen>
  );
}
