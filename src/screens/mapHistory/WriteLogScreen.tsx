import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/list/PagedList';
import { useDeviceNames } from '../../hooks/useMapHistory';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { LogCard } from './LogCard';

export function WriteLogScreen({ route }: RouteProps<'WriteLog'>) {
  const { serial } = route.params;
  const { mapHistory } = useServices();
  const query = usePagedQuery(['writeLog', 'fuelMaps', 'records', serial], (offset, limit) =>
    mapHistory.listLog(serial, offset, limit),
  );
  return (
    <Screen title="Write log" subtitle={useDeviceNames()?.get(serial)} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <LogCard record={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="Nothing logged yet."
            detail="Every map, calibration and spoof setting that this controller holds will be listed here."
          />
        }
      />
    </Screen>
  );
}
