import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { isJobActive } from '../../domain/firmwareJob';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { FirmwareState } from '../../store/firmwareStore';
import { getJobMessage } from './jobMessage';
import { getWarningDialog } from './warningDialog';

export function FirmwareActions({ selection, job }: FirmwareState) {
  const { firmwareUpdater } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const hasFailed = job?.state === 'failed';

  const chooseFile = useAction(firmwareUpdater.chooseFile);
  const update = useAction(async () => {
    const runUpdate = hasFailed ? firmwareUpdater.retryUpdate : firmwareUpdater.startUpdate;
    const endedJob = await runUpdate((warning) => dialogs.confirm(getWarningDialog(warning)));
    // The job outlives this screen, and its result has to reach a rider who has left.
    const isResultInView = navigation.getState()?.routes.at(-1)?.name === 'Firmware';
    if (endedJob && !isResultInView) dialogs.showMessage(getJobMessage(endedJob));
  });

  if (isJobActive(job)) return null;
  if (job?.state === 'done') {
    return <Button label="Done" variant="primary" onPress={() => navigation.goBack()} />;
  }
  return (
    <EqualColumns>
      <Button
        label="Choose file"
        icon="folder-open"
        variant={selection?.image ? 'secondary' : 'primary'}
        isBusy={chooseFile.isPending}
        isDisabled={update.isPending}
        onPress={chooseFile.run}
      />
      {selection?.image && (
        <Button
          label={hasFailed ? 'Retry' : 'Update'}
          icon={hasFailed ? 'redo' : 'upload'}
          variant="primary"
          isBusy={update.isPending}
          onPress={update.run}
        />
      )}
    </EqualColumns>
  );
}
