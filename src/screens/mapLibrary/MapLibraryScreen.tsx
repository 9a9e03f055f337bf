import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { formatGridSize } from '../../domain/trimTable';
import { useAction } from '../../hooks/useAction';
import { useFuelMaps } from '../../hooks/useMapLibrary';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';

export function MapLibraryScreen({ navigation }: RouteProps<'MapLibrary'>) {
  const { mapLibrary } = useServices();
  const read = useAction(mapLibrary.readFromController);
  return (
    <Screen
      title="Maps"
      footer={
        <Button
          label="Read from ECU"
          variant="primary"
          isBusy={read.isPending}
          onPress={read.run}
        />
      }
    >
      <QueryContent query={useFuelMaps()}>
        {(fuelMaps) =>
          fuelMaps.map((fuelMap) => (
            <ListRow
              key={fuelMap.id}
              testID="map-row"
              title={fuelMap.name}
              subtitle={formatGridSize(fuelMap)}
              onPress={() => navigation.navigate('MapEditor', { mapId: fuelMap.id })}
            />
          ))
        }
      </QueryContent>
    </Screen>
  );
}
