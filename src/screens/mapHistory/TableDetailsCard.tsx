import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { MapThumbnail } from '../../components/fuelMap/MapThumbnail';
import { Card } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { InfoRow } from '../../components/list/InfoRow';
import { parseNoteInput, type MapVersion } from '../../domain/fuelMap/fuelMap';
import { hashTrimTable, formatGridSize, type TrimTable } from '../../domain/fuelMap/trimTable';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../utils/format';
import { usePreferences } from '../../hooks/usePreferences';

interface TableDetailsCardProps {
  name: string;
  table: TrimTable;
  version: (MapVersion & { serial: string | null }) | null;
}

export function TableDetailsCard({ name, table, version }: TableDetailsCardProps) {
  const { dialogs, mapHistory, mapLibrary } = useServices();
  const linkedSerial = usePreferences((preferences) => preferences.linkedSerial);
  const navigation = useNavigation();

  const editCopy = useAction(async () => {
    const serial =
      version?.serial ?? (await mapHistory.findHolderSerial(hashTrimTable(table), linkedSerial));
    const { id } = await mapLibrary.addMap(table, `${name} copy`, `Copy of ${name}`, serial);
    navigation.navigate('MapEditor', { mapId: id });
  });

  const promptForNote = ({ id, versionNumber, note }: MapVersion) =>
    void dialogs.prompt({
      title: `Note for version ${versionNumber}`,
      fieldLabel: 'Note',
      initialText: note,
      confirmLabel: 'Save',
      parseText: parseNoteInput,
      submit: (newNote) => mapHistory.saveNote(id, newNote),
    });

  return (
    <Card>
      <InfoRow
        leading={<MapThumbnail cells={table.cells} />}
        title={`${version ? formatDateTime(version.createdAt) : 'From the write log'} · ${formatGridSize(table)}`}
        subtitle={version?.note === '' ? undefined : version?.note}
      />
      <EqualColumns>
        {version && (
          <Button isCompact icon="pen" label="Edit note" onPress={() => promptForNote(version)} />
        )}
        <Button
          isCompact
          icon="clone"
          label="Edit a copy"
          isBusy={editCopy.isPending}
          onPress={editCopy.run}
        />
      </EqualColumns>
    </Card>
  );
}
