import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import { useMatchingHash } from '../../hooks/useMapLibrary';
import type { LibraryOverview } from '../../services/fuelMap/libraryOverview';
import { CARD_GAP } from '../../theme/metrics';
import { LibraryHeader } from './LibraryHeader';
import { MapRow } from './MapRow';

/** With a tag and two lines of details. */
const MAX_ROW_HEIGHT = 130;

/** Scrolls the map `newMapId` into view when it appears. */
export const MapList = memo(function MapList({
  overview,
  newMapId,
}: {
  overview: LibraryOverview;
  newMapId: string | null;
}) {
  const { installedMap, otherMaps, deviceNames } = overview;
  const matchingHash = useMatchingHash(installedMap);
  const listRef = useRef<FlatList<FuelMapHeader>>(null);
  const heightsRef = useRef({ header: 0, viewport: 0 });

  const firstMapId = otherMaps[0]?.id;
  useEffect(() => {
    if (firstMapId !== newMapId) return;
    const { header, viewport } = heightsRef.current;
    listRef.current?.scrollToOffset({ offset: Math.max(0, header + MAX_ROW_HEIGHT - viewport) });
  }, [firstMapId, newMapId]);

  return (
    <FlatList
      ref={listRef}
      data={otherMaps}
      renderItem={({ item }) => (
        <MapRow
          fuelMap={item}
          deviceName={item.serial === null ? undefined : deviceNames.get(item.serial)}
          isMatching={item.tableHash === matchingHash}
        />
      )}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.list}
      onLayout={({ nativeEvent }) => (heightsRef.current.viewport = nativeEvent.layout.height)}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => (heightsRef.current.header = nativeEvent.layout.height)}
        >
          <LibraryHeader {...overview} matchingHash={matchingHash} />
        </View>
      }
      ListEmptyComponent={
        installedMap?.fuelMap ? null : (
          <EmptyState
            icon="th"
            title="No maps saved yet."
            detail="Read the map from your controller to start tuning, or import a CSV file."
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: CARD_GAP },
});
