import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { QueryContent } from '../../components/feedback/QueryContent';
import { VersionRow } from '../../components/fuelMap/VersionRow';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/list/PagedList';
import type { TableReference } from '../../domain/fuelMap/fuelMap';
import { useVersions } from '../../hooks/useMapHistory';
import { useLibraryOverview } from '../../hooks/useMapLibrary';
import { MapOptions } from './MapOptions';

interface TablePickerProps {
  /** The table on the other side of the comparison. */
  other: TableReference;
  onSelect: (reference: TableReference) => void;
  /** If given, Back calls it in place of closing the screen. */
  onCancel?: () => void;
}

function VersionOptions({
  mapId,
  onSelect,
}: { mapId: string } & Pick<TablePickerProps, 'onSelect'>) {
  return (
    <PagedList
      query={useVersions(mapId)}
      renderItem={({ item }) => (
        <Card>
          <VersionRow version={item} dateKind="saved" onSelect={onSelect} />
        </Card>
      )}
    />
  );
}

/** Lists the maps, and then the versions of one. */
export function TablePicker({ other, onSelect, onCancel }: TablePickerProps) {
  const query = useLibraryOverview();
  const [mapId, setMapId] = useState<string | null>(null);
  usePreventRemove(mapId !== null || onCancel !== undefined, () =>
    mapId === null ? onCancel?.() : setMapId(null),
  );
  return (
    <Screen
      title={`Choose a ${mapId === null ? 'map' : 'version'}`}
      subtitle={`to compare with ${other.name}`}
      isScrollable={false}
    >
      {mapId === null ? (
        <QueryContent query={query}>
          {(overview) => <MapOptions {...overview} onSelect={onSelect} onShowVersions={setMapId} />}
        </QueryContent>
      ) : (
        <VersionOptions mapId={mapId} onSelect={onSelect} />
      )}
    </Screen>
  );
}
