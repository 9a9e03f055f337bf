import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { Notice } from '../../components/feedback/Notice';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { StepList } from '../../components/list/StepList';
import { ControllerCheckNotice } from '../../components/writeLog/ControllerCheckNotice';
import type { JobStatus } from '../../domain/firmware/firmwareJob';
import { useConnection } from '../../hooks/useConnection';
import { useControllerChecks } from '../../hooks/useControllerChecks';
import { InstalledFirmwareCard } from './InstalledFirmwareCard';
import { getJobMessage } from './jobMessage';
import { getJobSteps } from './jobSteps';
import { TransferCard } from './TransferCard';
import { useFirmware } from './useFirmware';

export function JobProgress({ job }: { job: JobStatus }) {
  const checks = useControllerChecks() ?? [];
  const isFromEarlierLaunch = useFirmware(({ selection }) => selection === null);
  // The reboot and Retry reconnect by themselves, so only a cause that the rider must fix is shown.
  const isConnectionBlocked = useConnection(
    ({ failureCode }) => failureCode !== null && failureCode !== 'connectionFailed',
  );
  const notice = <Notice {...getJobMessage(job, checks)} />;

  if (job.state === 'done' && checks.length > 0) {
    return (
      <SplitLayout leading={notice}>
        {checks.map((check, index) => (
          <ControllerCheckNotice key={check.subject} check={check} isPrimary={index === 0} />
        ))}
      </SplitLayout>
    );
  }
  if (isFromEarlierLaunch) {
    return (
      <SplitLayout leading={notice}>
        <ConnectionNotice />
        <InstalledFirmwareCard />
      </SplitLayout>
    );
  }
  const status = (
    <>
      {notice}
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
