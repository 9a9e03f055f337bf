import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { SectionCard } from '../../components/layout/SectionCard';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { BackupState } from '../../services/backup/backupService';
import { formatRecentDate } from '../../utils/format';
import { describeBackup, describeRestore } from './backupMessages';

const STATUS_TEXTS: Partial<Record<BackupState['status'], string>> = {
  backingUp: 'Preparing the backup…',
  checking: 'Checking the file…',
  restoring: 'Restoring…',
};

export function BackupCard() {
  const { backup, clock, dialogs } = useServices();
  const status = useStore(backup.store, (state) => state.status);
  const restoredPct = useStore(backup.store, (state) => state.restoredPct);
  const lastBackupAt = usePreferences((preferences) => preferences.lastBackupAt);
  const shareBackup = useAction(backup.shareBackup);
  const restoreBackup = useAction(async () => {
    const result = await backup.restoreBackup((summary) =>
      dialogs.confirm(describeBackup(summary)),
    );
    if (result) dialogs.showMessage(describeRestore(result));
  });
  // The share sheet does not report whether the file was saved.
  const idleText = lastBackupAt
    ? `Last file made ${formatRecentDate(lastBackupAt, clock.getWallMs())}`
    : 'No backup yet';

  return (
    <SectionCard title="Backup">
      <AppText variant="caption" tone="secondary">
        Your phone’s own backup leaves Mainjet out. Your maps and rides are safe only once you have
        saved a backup file off the phone.
      </AppText>
      <AppText testID="backup-status" variant="strong" aria-live="polite">
        {STATUS_TEXTS[status] ?? idleText}
      </AppText>
      {status === 'restoring' && <ProgressBar label="Restoring" valuePct={restoredPct} />}
      <Button
        isCompact
        label="Back up"
        icon="file-export"
        isBusy={status === 'backingUp'}
        isDisabled={status !== 'idle'}
        onPress={shareBackup.run}
      />
      <Button
        isCompact
        label="Restore backup"
        icon="file-import"
        isBusy={status === 'checking' || status === 'restoring'}
        isDisabled={status !== 'idle'}
        onPress={restoreBackup.run}
      />
    </SectionCard>
  );
}
