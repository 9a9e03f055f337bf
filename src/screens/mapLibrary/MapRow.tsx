import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { CorruptedTablePill } from '../../components/fuelMap/CorruptedTablePill';
import { MapThumbnail } from '../../components/fuelMap/MapThumbnail';
import { ListRow } from '../../components/list/ListRow';
import { RowTag } from '../../components/list/RowTag';
import { hasTrimTable, type FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import { formatGridSize } from '../../domain/fuelMap/trimTable';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { formatRecentDate } from '../../utils/format';
import { useMapActions } from './useMapActions';

interface MapRowProps {
  fuelMap: FuelMapHeader;
  /** The name of the controller that the map belongs to. */
  deviceName: string | undefined;
  isMatching: boolean;
  /** True inside the card of the installed map, whose version rows give the details. */
  isInstalled?: boolean;
}

function useMapSummary(fuelMap: FuelMapHeader, deviceName: string, isInstalled = false) {
  const nowMs = useServices().clock.getWallMs();
  const { updatedAt, versionNumber, isOriginal, serial } = fuelMap;
  const isForeign = usePreferences(
    ({ linkedSerial }) => serial !== null && linkedSerial !== null && serial !== linkedSerial,
  );
  const facts = [
    upperFirst(formatRecentDate(updatedAt, nowMs)),
    hasTrimTable(fuelMap) ? formatGridSize(fuelMap) : 'cannot be read',
  ];
  const details = [
    versionNumber > 1 && `version ${versionNumber}`,
    isOriginal ? `first read from ${deviceName}` : isForeign && `for ${deviceName}`,
  ];
  return [...facts, ...(isInstalled ? [] : details.filter(Boolean))].join(' · ');
}

export const MapRow = memo(function MapRow(props: MapRowProps) {
  const { fuelMap, deviceName = 'the controller', isMatching, isInstalled } = props;
  const { openMap, showActions } = useMapActions(fuelMap, deviceName);
  const cells = hasTrimTable(fuelMap) ? fuelMap.cells : undefined;
  return (
    <ListRow
      testID="map-row"
      style={isInstalled && styles.installed}
      title={fuelMap.name}
      subtitle={useMapSummary(fuelMap, deviceName, isInstalled)}
      leading={<MapThumbnail cells={cells} isLarge={isInstalled} />}
      accessory={
        <IconButton
          testID="map-actions"
          icon="ellipsis-v"
          label={`Actions for ${fuelMap.name}`}
          onPress={showActions}
        />
      }
      onPress={openMap}
    >
      {cells ? (
        <CorruptedTablePill tableHash={fuelMap.tableHash} />
      ) : (
        <RowTag label="Damaged" tone="danger" />
      )}
      {isMatching && <RowTag label="matches ECU" tone="success" />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  installed: { borderWidth: 0 },
});
