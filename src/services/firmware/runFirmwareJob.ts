import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import { getUserMessage } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { installImage, type Installation } from './installImage';

/** Runs `installation` with the screen kept awake. Resolves to the `done` or `failed` job. */
export async function runFirmwareJob(
  services: CoreServices,
  installation: Installation,
  onJobChange: (job: FirmwareJob) => void,
): Promise<FirmwareJob> {
  const { phone, createUuid } = services;
  const { image, scope } = installation;
  let job: FirmwareJob = {
    id: createUuid(),
    deviceId: scope.controller.deviceId,
    fromVersion: scope.controller.firmwareVersion,
    toVersion: image.version,
    fileSize: image.bytes.length,
    bytesSent: 0,
    transferDurationMs: 0,
    state: 'idle',
    isMapBackedUp: false,
    error: null,
  };
  function updateJob(changes: Partial<FirmwareJob>) {
    job = { ...job, ...changes };
    onJobChange(job);
  }

  const allowScreenLock = phone.keepScreenAwake();
  onJobChange(job);
  try {
    await installImage(services, installation, updateJob);
    updateJob({ state: 'done' });
  } catch (error) {
    updateJob({ state: 'failed', error: { ...getUserMessage(error), failedState: job.state } });
  } finally {
    allowScreenLock();
  }
  phone.playHaptic(job.state === 'done' ? 'success' : 'rejection');
  return job;
}
