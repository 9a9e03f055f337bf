import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import { isFirmwareSupported, isSameVersion } from '../../domain/firmware/firmwareVersion';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { CommandRejectedError } from '../ecu/link/commandErrors';
import { GuardError } from '../guards/guardError';
import type { GuardScope } from '../guards/guards';
import { sendImage } from './sendImage';
import { waitForReboot } from './waitForReboot';

export interface Installation {
  image: FirmwareImage;
  scope: GuardScope;
  /** Aborted when the services are disposed. */
  signal: AbortSignal;
}

/** Returns false for an invalid map, which cannot be stored and must not block an update. */
async function backUpMap({ controllerMap }: CoreServices, scope: GuardScope) {
  if (!isFirmwareSupported(scope.controller.firmwareVersion)) return false;
  const { violation, commit } = await controllerMap.read();
  if (violation) return false;
  await commit;
  return true;
}

/**
 * Sends `fwEnd`. Rejects if the controller has certainly not accepted the image. Resolves to the
 * error if an attempt may have been executed without a reply, and otherwise to null.
 */
async function endTransfer({ link }: CoreServices, scope: GuardScope) {
  let writtenFragmentCount = 0;
  function assertPrecondition() {
    scope.assertStillAllowed();
    writtenFragmentCount++;
  }

  try {
    await link.send('fwEnd', {}, { assertPrecondition });
    return null;
  } catch (error) {
    if (writtenFragmentCount === 0 || error instanceof CommandRejectedError) throw error;
    return error;
  }
}

/** Resolves once the controller has restarted and reported the version of `image`. */
export async function installImage(
  services: CoreServices,
  { image, scope, signal }: Installation,
  updateJob: (changes: Partial<FirmwareJob>) => void,
): Promise<void> {
  const { connection, clock } = services;
  const isMapBackedUp = await backUpMap(services, scope);

  updateJob({ state: 'transferring', isMapBackedUp });
  const startMs = clock.getMonotonicMs();
  await sendImage(services, scope, image, (bytesSent) =>
    updateJob({ bytesSent, transferDurationMs: clock.getMonotonicMs() - startMs }),
  );

  updateJob({ state: 'verifying' });
  // Requested before `fwEnd`, because the reboot can drop the link ahead of the reply.
  connection.requestGattRefresh();
  const endError = await endTransfer(services, scope);

  // Without a reply, the image counts as verified only once its version has been read.
  if (endError === null) updateJob({ state: 'rebooting' });
  const controller = await waitForReboot(services, scope.controller, signal);
  if (!controller) {
    if (endError instanceof GuardError && endError.reason === 'engineRunning') throw endError;
    throw new AppError('no new connection followed fwEnd before the timeout', {
      title: 'The controller did not restart within a minute',
      detail: 'The new firmware is not confirmed. Turn the ignition off and on, then try again.',
    });
  }
  const { firmwareVersion } = controller;
  if (!isSameVersion(firmwareVersion, image.version)) {
    throw new AppError(`getInfo returned fw ${firmwareVersion}, not ${image.version}`, {
      title: `The controller reports ${firmwareVersion}, not ${image.version}`,
      detail: 'Try again. If it keeps happening, ask its maker for a new file.',
    });
  }
}
