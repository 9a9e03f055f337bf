import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ReadOnlyGrid } from '../../components/fuelMap/ReadOnlyGrid';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { CORRUPTED_TABLE_MESSAGE, UNREADABLE_TABLE_MESSAGE } from '../../constants/mapMessages';
import { useIsCorruptedTable } from '../../hooks/useMapHistory';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { TableDetailsCard } from './TableDetailsCard';

/** A version of a map, or a table from the write log. */
export function StoredTableScreen({ route, navigation }: RouteProps<'StoredTable'>) {
  const { name, tableHash, versionId } = route.params;
  const { mapHistory } = useServices();
  const isCorrupted = useIsCorruptedTable(tableHash);
  const query = useQuery({
    queryKey: ['fuelMaps', 'trimTables', 'storedTable', tableHash, versionId],
    queryFn: () => mapHistory.loadTable(route.params),
    subscribed: useIsFocused(),
  });

  const footer = query.data?.table && (
    <EqualColumns>
      <Button
        label="Compare"
        icon="exchange-alt"
        onPress={() => navigation.navigate('MapCompare', { to: route.params })}
      />
      <Button
        label="Write"
        icon="upload"
        variant={isCorrupted ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('MapWrite', { source: 'table', tableHash, versionId })}
      />
    </EqualColumns>
  );
  return (
    <Screen title={name} footer={footer}>
      <QueryContent query={query}>
        {({ table, version }) =>
          table ? (
            <SplitLayout
              leading={
                <>
                  {isCorrupted && <Notice tone="danger" {...CORRUPTED_TABLE_MESSAGE} />}
                  <TableDetailsCard name={name} table={table} version={version} />
                </>
              }
            >
              <ReadOnlyGrid table={table} />
            </SplitLayout>
          ) : (
            <EmptyState icon="exclamation-circle" tone="danger" {...UNREADABLE_TABLE_MESSAGE} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
