import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/list/PagedList';
import { useVersions } from '../../hooks/useMapHistory';
import { useControllerMapRecord, useMatchingHash } from '../../hooks/useMapLibrary';
import { usePreferences } from '../../hooks/usePreferences';
import type { RouteProps } from '../../navigation/routes';
import { VersionCard } from './VersionCard';

export function MapHistoryScreen({ route, navigation }: RouteProps<'MapHistory'>) {
  const query = useVersions(route.params.mapId);
  const matchingHash = useMatchingHash(useControllerMapRecord());
  const latestVersion = query.data?.[0];
  const serial = usePreferences(({ linkedSerial }) => latestVersion?.serial ?? linkedSerial);
  return (
    <Screen
      title="History"
      subtitle={latestVersion?.mapName}
      isScrollable={false}
      headerRight={
        serial !== null && (
          <Button
            isCompact
            label="Write log"
            onPress={() => navigation.navigate('WriteLog', { serial })}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <VersionCard version={item} isInstalled={item.tableHash === matchingHash} />
        )}
      />
    </Screen>
  );
}
