import { Notice } from '../../components/feedback/Notice';
import { CORRUPTED_TABLE_MESSAGE } from '../../constants/mapMessages';
import { useIsCorruptedTable } from '../../hooks/useMapHistory';

/** Empty unless the table was read back after a corrupted write. */
export function CorruptedTableNotice({ tableHash }: { tableHash: string }) {
  return (
    useIsCorruptedTable(tableHash) && <Notice tone="danger" title={CORRUPTED_TABLE_MESSAGE.title} />
  );
}
