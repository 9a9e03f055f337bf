import { useIsCorruptedTable } from '../../hooks/useMapHistory';
import { RowTag } from '../list/RowTag';

/** Empty unless the table was read back after a corrupted write. */
export function CorruptedTablePill({ tableHash }: { tableHash: string | null }) {
  return useIsCorruptedTable(tableHash) && <RowTag label="Damaged" tone="danger" />;
}
