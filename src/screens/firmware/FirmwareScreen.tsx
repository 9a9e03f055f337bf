import { useEffect } from 'react';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { EngineBadge } from '../../components/connection/EngineBadge';
import { Screen } from '../../components/layout/Screen';
import { isJobActive } from '../../domain/firmware/firmwareJob';
import { useController } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useFirmware } from './useFirmware';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { FileReview } from './FileReview';
import { FirmwareActions } from './FirmwareActions';
import { JobProgress } from './JobProgress';

export function FirmwareScreen() {
  const { firmwareUpdater } = useServices();
  const dialogs = useDialogs();
  const controller = useController();
  const hasJob = useFirmware(({ job }) => job !== null);
  const isUpdating = useFirmware(({ job }) => isJobActive(job));

  useEffect(() => firmwareUpdater.clearSelection, [firmwareUpdater]);
  useLeaveGuard(isUpdating, async () => {
    const shouldLeave = await dialogs.confirm({
      title: 'Leave during the update?',
      detail:
        'It carries on, and Mainjet tells you how it ended. Keep the ignition on and the app open.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    // If the job ended behind the dialog, the screen stays to show the result.
    return shouldLeave && isJobActive(firmwareUpdater.store.getState().job);
  });

  return (
    <Screen
      title="Firmware"
      headerRight={controller ? <EngineBadge /> : <ConnectionBadge />}
      footer={<FirmwareActions />}
    >
      {hasJob ? <JobProgress /> : <FileReview />}
    </Screen>
  );
}
