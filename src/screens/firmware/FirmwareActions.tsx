import { Button } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { isJobCancellable } from '../../domain/firmware/firmwareJob';
import { useAction } from '../../hooks/useAction';
import { useControllerChecks } from '../../hooks/useControllerChecks';
import { useFirmware } from './useFirmware';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { getWarningDialog } from './warningDialog';

export function FirmwareActions() {
  const { dialogs, firmwareUpdater } = useServices();
  const goBack = useGoBack();
  const hasImage = useFirmware(({ selection }) => selection?.image !== undefined);
  const jobState = useFirmware(({ job }) => job?.state);
  const canCancel = useFirmware(({ job }) => isJobCancellable(job));
  const hasChecks = Boolean(useControllerChecks()?.length);
  const hasFailed = jobState === 'failed';

  const chooseFile = useAction(firmwareUpdater.chooseFile);
  const updateFirmware = useAction(async () => {
    const runUpdate = hasFailed ? firmwareUpdater.retryUpdate : firmwareUpdater.startUpdate;
    await runUpdate((warning) => dialogs.confirm(getWarningDialog(warning)));
  });

  if (jobState === 'done') {
    return <Button label="Done" variant={hasChecks ? 'secondary' : 'primary'} onPress={goBack} />;
  }
  if (canCancel) return <Button label="Cancel" onPress={firmwareUpdater.cancelUpdate} />;
  if (jobState && !hasFailed) return null;
  return (
    <EqualColumns>
      <Button
        label="Choose file"
        icon="folder-open"
        variant={hasImage ? 'secondary' : 'primary'}
        isBusy={chooseFile.isPending}
        isDisabled={updateFirmware.isPending}
        onPress={chooseFile.run}
      />
      {hasImage && (
        <Button
          label={hasFailed ? 'Retry' : 'Update'}
          icon={hasFailed ? 'redo' : 'upload'}
          variant="primary"
          isBusy={updateFirmware.isPending}
          onPress={updateFirmware.run}
        />
      )}
    </EqualColumns>
  );
}
