import { useQuery } from '@tanstack/react-query';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { SectionCard } from '../../components/layout/SectionCard';
import { DELETE_KEYWORD, parseDeleteConfirmation } from '../../domain/input/deleteConfirmation';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useRestartApp } from '../../hooks/useRestartApp';
import { useDetailWithDelayNote } from './useDetailWithDelayNote';

export function DataCard() {
  const { dialogs, settings } = useServices();
  const restartApp = useRestartApp();
  const exportLog = useAction(settings.exportLog);
  const exportOldFiles = useAction(settings.exportQuarantinedFiles);
  // The result changes only with a restart, which discards this query.
  const { data: hasOldFiles } = useQuery({
    queryKey: ['preferences', 'hasQuarantinedFiles'],
    queryFn: settings.hasQuarantinedFiles,
  });
  const detail = useDetailWithDelayNote(
    'Every ride, map and setting in Mainjet is erased for good. The controller keeps its tune.',
  );

  const openDeletePrompt = () =>
    void dialogs.prompt({
      title: 'Delete everything?',
      detail,
      fieldLabel: `Type ${DELETE_KEYWORD} to confirm`,
      autoCapitalize: 'characters',
      confirmLabel: 'Delete',
      isDestructive: true,
      parseText: parseDeleteConfirmation,
      // A failure can also leave the database closed.
      submit: () => settings.deleteAllData().then(restartApp, restartApp),
    });

  return (
    <SectionCard title="Your data">
      <AppText variant="caption" tone="secondary">
        Rides, maps, settings and a log of connections and errors are stored only on this phone.
      </AppText>
      <Button
        isCompact
        label="Export log"
        icon="file-alt"
        isBusy={exportLog.isPending}
        onPress={exportLog.run}
      />
      {hasOldFiles && (
        <Button
          isCompact
          label="Export old data file"
          icon="database"
          isBusy={exportOldFiles.isPending}
          onPress={exportOldFiles.run}
        />
      )}
      <Button
        isCompact
        label="Delete all data"
        icon="trash"
        variant="danger"
        onPress={openDeletePrompt}
      />
    </SectionCard>
  );
}
