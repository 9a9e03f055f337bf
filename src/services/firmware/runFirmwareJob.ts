import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import { getIsoDateTime } from '../../platform/clock';
import { getUserMessage, type UserMessage } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { CommandRejectedError } from '../ecu/link/commandErrors';
import { GuardError } from '../guards/guardError';
import { JobEndedError, type Installation } from './installation';
import { installImage } from './installImage';

const ENGINE_STARTED_MESSAGE: UserMessage = {
  title: 'The engine started',
  detail: 'Stop the engine with the kill switch, leave the ignition on and try again.',
};

function describeFailure(error: unknown) {
  const hasEngineStarted =
    (error instanceof GuardError && error.reason === 'engineRunning') ||
    (error instanceof CommandRejectedError && error.code === 'engineRunning');
  return hasEngineStarted ? ENGINE_STARTED_MESSAGE : getUserMessage(error);
}

/** Runs `installation` with the screen kept awake. Resolves to the `done` or `failed` job. */
export async function runFirmwareJob(
  services: CoreServices,
  installation: Omit<Installation, 'updateJob'>,
  onJobChange: (job: FirmwareJob) => void,
): Promise<FirmwareJob> {
  const { phone, clock, createUuid } = services;
  const { image, scope } = installation;
  let job: FirmwareJob = {
    id: createUuid(),
    serial: scope.controller.serial,
    fromVersion: scope.controller.firmwareVersion,
    toVersion: image.version,
    fileSize: image.bytes.length,
    startedAt: getIsoDateTime(clock),
    bytesSent: 0,
    transferDurationMs: 0,
    state: 'idle',
    isMapBackedUp: false,
    areSettingsUnchanged: false,
    error: null,
  };
  function updateJob(changes: Partial<FirmwareJob>) {
    job = { ...job, ...changes };
    onJobChange(job);
  }

  const allowScreenLock = phone.keepScreenAwake();
  onJobChange(job);
  try {
    await installImage(services, { ...installation, updateJob });
    updateJob({ state: 'done' });
  } catch (error) {
    const kind = error instanceof JobEndedError ? error.kind : 'failed';
    services.logger.logError('firmware update', error);
    updateJob({
      state: 'failed',
      error: { ...describeFailure(error), kind, failedState: job.state },
    });
  } finally {
    allowScreenLock();
  }
  phone.playHaptic(job.state === 'done' ? 'success' : 'rejection');
  return job;
}
