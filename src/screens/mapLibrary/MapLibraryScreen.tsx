import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { useAction } from '../../hooks/useAction';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useLibraryOverview } from '../../hooks/useMapLibrary';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP } from '../../theme/metrics';
import { MapList } from './MapList';

export function MapLibraryScreen() {
  const { mapLibrary, mapFiles } = useServices();
  const query = useLibraryOverview();
  const [newMap, setNewMap] = useState<FuelMap | null>(null);
  const readMap = useAction(() => mapLibrary.readFromController().then(setNewMap));
  const importFile = useAction(() => mapFiles.importMap().then(setNewMap));

  return (
    <Screen
      title="Maps"
      subtitle={useLinkedDevice()?.name}
      headerRight={<ConnectionBadge />}
      isScrollable={false}
      footer={
        <View style={styles.actions}>
          <Button
            label="Import"
            icon="file-import"
            isBusy={importFile.isPending}
            onPress={importFile.run}
          />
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
        {(overview) => <MapList overview={overview} newMapId={newMap?.id ?? null} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: CARD_GAP },
  mainAction: { flex: 1 },
});
