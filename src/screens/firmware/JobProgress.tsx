import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { Notice } from '../../components/feedback/Notice';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { StepList } from '../../components/list/StepList';
import { useConnection } from '../../hooks/useConnection';
import { useJobStatus } from './useFirmware';
import { getJobMessage } from './jobMessage';
import { getJobSteps } from './jobSteps';
import { TransferCard } from './TransferCard';

export function JobProgress() {
  const job = useJobStatus();
  // The reboot and Retry reconnect by themselves, so only a cause that the rider must fix is shown.
  const isConnectionBlocked = useConnection(
    ({ failureCode }) => failureCode !== null && failureCode !== 'connectionFailed',
  );
  if (!job) return null;

  const status = (
    <>
      <Notice {...getJobMessage(job)} />
      {isConnectionBlocked && <ConnectionNotice />}
      <TransferCard />
    </>
  );
  return (
    <SplitLayout leading={status}>
      <StepList steps={getJobSteps(job)} />
    </SplitLayout>
  );
}
