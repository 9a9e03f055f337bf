import { MapThumbnail } from '../../components/fuelMap/MapThumbnail';
import { Card } from '../../components/layout/Card';
import { InfoRow } from '../../components/list/InfoRow';
import { ListRow } from '../../components/list/ListRow';
import { IconChip } from '../../components/text/IconChip';
import { formatGridSize } from '../../domain/fuelMap/trimTable';
import type { ParsedTable } from '../../domain/mapCsv/parseTables';
import { formatTrimRange } from './previewMessages';

interface TableOptionsProps {
  tables: ParsedTable[];
  onSelect: (tableIndex: number) => void;
}

export function TableOptions({ tables, onSelect }: TableOptionsProps) {
  return tables.map(({ title, reading }, tableIndex) =>
    reading.isValid ? (
      <ListRow
        key={tableIndex}
        testID="table-row"
        title={title}
        subtitle={`${formatGridSize(reading.value.table)} · ${formatTrimRange(reading.value.table)}`}
        leading={<MapThumbnail cells={reading.value.table.cells} />}
        onPress={() => onSelect(tableIndex)}
      />
    ) : (
      <Card key={tableIndex}>
        <InfoRow
          title={title}
          subtitle={reading.message}
          leading={<IconChip icon="ban" tone="danger" />}
        />
      </Card>
    ),
  );
}
