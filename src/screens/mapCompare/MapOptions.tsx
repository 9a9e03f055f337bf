import compact from 'lodash/compact';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { CorruptedTablePill } from '../../components/fuelMap/CorruptedTablePill';
import { MapThumbnail } from '../../components/fuelMap/MapThumbnail';
import { ListRow } from '../../components/list/ListRow';
import { getTableReference, hasTrimTable, type TableReference } from '../../domain/fuelMap/fuelMap';
import type { LibraryOverview } from '../../services/fuelMap/libraryOverview';
import { CARD_GAP } from '../../theme/metrics';

interface MapOptionsProps extends LibraryOverview {
  onSelect: (reference: TableReference) => void;
  onShowVersions: (mapId: string) => void;
}

/** The table on the controller, then the latest version of each map. */
export function MapOptions({ installedMap, otherMaps, onSelect, onShowVersions }: MapOptionsProps) {
  const reference = installedMap?.reference;
  return (
    <FlatList
      data={compact([installedMap?.fuelMap, ...otherMaps])}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        reference && (
          <ListRow
            testID="installed-table"
            title="On the bike"
            subtitle={reference.name}
            leading={<MapThumbnail cells={installedMap.lastReadTable?.cells} />}
            onPress={() => onSelect(reference)}
          />
        )
      }
      renderItem={({ item }) => (
        <ListRow
          testID="map-row"
          title={item.name}
          subtitle={`Version ${item.versionNumber}`}
          leading={<MapThumbnail cells={hasTrimTable(item) ? item.cells : undefined} />}
          accessory={
            item.versionNumber > 1 && (
              <Button
                isCompact
                label="Versions"
                aria-label={`Versions of ${item.name}`}
                onPress={() => onShowVersions(item.id)}
              />
            )
          }
          onPress={() => onSelect(getTableReference(item))}
        >
          <CorruptedTablePill tableHash={item.tableHash} />
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
