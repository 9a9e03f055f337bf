import { useQuery } from '@tanstack/react-query';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { CellChangeList } from '../../components/fuelMap/CellChangeList';
import { ChangeSummary } from '../../components/fuelMap/ChangeSummary';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { UNREADABLE_TABLE_MESSAGE } from '../../constants/mapMessages';
import type { TableReference } from '../../domain/fuelMap/fuelMap';
import { useServices } from '../../hooks/useServices';

export function Comparison({ from, to }: Record<'from' | 'to', TableReference>) {
  const { mapHistory } = useServices();
  const query = useQuery({
    queryKey: ['trimTables', 'diff', from.tableHash, to.tableHash],
    queryFn: () => mapHistory.compareTables(from.tableHash, to.tableHash),
  });
  return (
    <QueryContent query={query}>
      {(diff) =>
        diff ? (
          <SplitLayout leading={<ChangeSummary diff={diff} equalText="These maps are the same." />}>
            <CellChangeList cellChanges={diff.cellChanges} />
          </SplitLayout>
        ) : (
          <EmptyState
            icon="exclamation-circle"
            tone="danger"
            {...UNREADABLE_TABLE_MESSAGE}
            title="One of these maps is damaged"
          />
        )
      }
    </QueryContent>
  );
}
