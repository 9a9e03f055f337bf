import compact from 'lodash/compact';
import { IconButton } from '../../components/controls/IconButton';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import {
  formatSessionSize,
  formatSessionSubtitle,
  type Session,
} from '../../domain/recording/session';
import { useAction } from '../../hooks/useAction';
import { useDeleteSession } from '../../hooks/useDeleteSession';
import { useEntityDialogs } from '../../hooks/useEntityDialogs';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { SessionExport } from './useSessionExport';

interface SessionMenuButtonProps {
  session: Session;
  /** The name and version of the session's map. */
  tableName: string | null;
  onExport: SessionExport['run'];
}

export function SessionMenuButton({ session, tableName, onExport }: SessionMenuButtonProps) {
  const { dialogs, mapFiles } = useServices();
  const { promptForName } = useEntityDialogs('sessions');
  const deleteSession = useDeleteSession(session, useGoBack());
  const exportMap = useAction((table: TrimTable) =>
    mapFiles.exportMap({ ...table, name: tableName ?? session.name }),
  );
  const { trimTable } = session;

  function showMenu() {
    dialogs.showMenu({
      title: session.name,
      detail: compact([formatSessionSubtitle(session), formatSessionSize(session)]).join(' · '),
      items: compact([
        { label: 'Rename', icon: 'pen', onPress: () => void promptForName(session) },
        { label: 'Export as CSV', icon: 'file-csv', onPress: () => onExport('csv') },
        { label: 'Export for a tuner (MSL)', icon: 'chart-line', onPress: () => onExport('msl') },
        trimTable && {
          label: 'Export this ride’s map',
          icon: 'th',
          onPress: () => exportMap.run(trimTable),
        },
        { label: 'Delete', icon: 'trash', isDestructive: true, onPress: deleteSession.run },
      ]),
    });
  }

  return <IconButton icon="ellipsis-v" label="More" onPress={showMenu} />;
}
