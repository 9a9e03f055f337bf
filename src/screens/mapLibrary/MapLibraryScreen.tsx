import { useRef } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import type { FuelMap, FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import { useAction } from '../../hooks/useAction';
import { useControllerMapRecord, useFuelMaps } from '../../hooks/useMapLibrary';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP } from '../../theme/metrics';
import { formatCount } from '../../utils/format';
import { MapRow } from './MapRow';
import { PreviousMapCard } from './PreviousMapCard';

const renderMapRow: ListRenderItem<FuelMapHeader> = ({ item }) => <MapRow fuelMap={item} />;

export function MapLibraryScreen() {
  const { mapLibrary, mapFiles } = useServices();
  const query = useFuelMaps();
  const record = useControllerMapRecord();
  const listRef = useRef<FlatList<FuelMapHeader>>(null);

  function revealNewMap(newMap: FuelMap | null) {
    if (newMap) listRef.current?.scrollToOffset({ offset: 0 });
  }
  const readMap = useAction(() => mapLibrary.readFromController().then(revealNewMap));
  const importFile = useAction(() => mapFiles.importMap().then(revealNewMap));

  const mapCount = query.data?.length ?? 0;
  const hasWriteHistory = record && (record.previousTable !== null || record.hasUnverifiedWrite);
  return (
    <Screen
      title="Maps"
      subtitle={mapCount > 0 ? `${formatCount(mapCount, 'map')} on this phone` : undefined}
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
        {(fuelMaps) => (
          <FlatList
            ref={listRef}
            data={fuelMaps}
            renderItem={renderMapRow}
            initialNumToRender={8}
            windowSize={5}
            contentContainerStyle={styles.list}
            ListHeaderComponent={hasWriteHistory ? <PreviousMapCard {...record} /> : null}
            ListEmptyComponent={
              <EmptyState
                icon="th"
                title="No maps saved yet."
                detail="Read the map from your controller to start tuning, or import a CSV file."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: CARD_GAP },
  actions: { flexDirection: 'row', gap: CARD_GAP },
  mainAction: { flex: 1 },
});
