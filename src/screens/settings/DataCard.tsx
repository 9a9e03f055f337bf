import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { SectionCard } from '../../components/layout/SectionCard';
import { DELETE_KEYWORD, parseDeleteConfirmation } from '../../domain/input/deleteConfirmation';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useRestartApp } from '../../hooks/useServicesLifecycle';
import { useDetailWithDelayNote } from './useDetailWithDelayNote';

export function DataCard() {
  const { settings } = useServices();
  const dialogs = useDialogs();
  const restartApp = useRestartApp();
  const detail = useDetailWithDelayNote(
    'Every ride, map, backup and setting on this phone is erased for good. The controller keeps its tune.',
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
      submit: () => settings.deleteAllData().then(restartApp),
    });

  return (
    <SectionCard title="Your data">
      <AppText variant="caption" tone="secondary">
        Rides, maps and settings are stored only on this phone.
      </AppText>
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
