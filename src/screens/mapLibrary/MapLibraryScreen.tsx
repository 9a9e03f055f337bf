import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useLibraryOverview } from '../../hooks/useMapLibrary';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { CARD_GAP } from '../../theme/metrics';
import { MapList } from './MapList';
import { useImportActions } from './useImportActions';

export function MapLibraryScreen({ route, navigation }: RouteProps<'MapLibrary'>) {
  const { mapLibrary } = useServices();
  const query = useLibraryOverview();
  const { importFile, promptForTable } = useImportActions();
  const readMap = useAction(async () =>
    navigation.setParams({ newMapId: (await mapLibrary.readFromController()).id }),
  );

  return (
    <Screen
      title="Maps"
      subtitle={useLinkedDevice()?.name}
      headerRight={<ConnectionBadge />}
      isScrollable={false}
      footer={
        <View style={styles.actions}>
          <IconButton icon="paste" label="Paste a table" onPress={promptForTable} />
          <Button label="Import" isBusy={importFile.isPending} onPress={importFile.run} />
          <Button
            label="Read from ECU"
            icon="download"
            variant="primary"
            isBusy={readMap.isPending}
            onPress={readMap.run}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <QueryContent query={query}>
        {(overview) => <MapList overview={overview} newMapId={route.params?.newMapId ?? null} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  mainAction: { flex: 1 },
});
