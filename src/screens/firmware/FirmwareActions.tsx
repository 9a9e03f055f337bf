import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useFirmware } from './useFirmware';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { getJobMessage } from './jobMessage';
import { getWarningDialog } from './warningDialog';

export function FirmwareActions() {
  const { firmwareUpdater } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const hasImage = useFirmware(({ selection }) => selection?.image !== undefined);
  const jobState = useFirmware(({ job }) => job?.state);
  const hasFailed = jobState === 'failed';

  const chooseFile = useAction(firmwareUpdater.chooseFile);
  const updateFirmware = useAction(async () => {
    const runUpdate = hasFailed ? firmwareUpdater.retryUpdate : firmwareUpdater.startUpdate;
    const endedJob = await runUpdate((warning) => dialogs.confirm(getWarningDialog(warning)));
    // The job outlives this screen, and its result has to reach a rider who has left.
    const isResultInView = navigation.getState()?.routes.at(-1)?.name === 'Firmware';
    if (endedJob && !isResultInView) dialogs.showMessage(getJobMessage(endedJob));
  });

  if (jobState === 'done') {
    return <Button label="Done" variant="primary" onPress={goBack} />;
  }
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
