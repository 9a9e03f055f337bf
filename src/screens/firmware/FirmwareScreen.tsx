import { useEffect } from 'react';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { EngineBadge } from '../../components/connection/EngineBadge';
import { Screen } from '../../components/layout/Screen';
import { useController } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { FileReview } from './FileReview';
import { FirmwareActions } from './FirmwareActions';
import { JobProgress } from './JobProgress';
import { useJobStatus } from './useFirmware';

export function FirmwareScreen() {
  const { store, clearSelection } = useServices().firmwareUpdater;
  const controller = useController();
  const job = useJobStatus();

  // Leaving dismisses a final result. Any other job continues in the banner.
  useEffect(
    () => () => {
      if (store.getState().job?.error?.kind !== 'unconfirmed') clearSelection();
    },
    [store, clearSelection],
  );

  return (
    <Screen
      title="Firmware"
      headerRight={controller ? <EngineBadge /> : <ConnectionBadge />}
      footer={<FirmwareActions />}
    >
      {job ? <JobProgress job={job} /> : <FileReview />}
    </Screen>
  );
}
