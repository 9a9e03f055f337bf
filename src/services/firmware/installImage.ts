import isEqual from 'lodash/isEqual';
import { isFirmwareSupported, isSameVersion } from '../../domain/firmware/firmwareVersion';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import type { ConnectedController } from '../ecu/connectionStore';
import { CommandRejectedError } from '../ecu/link/commandErrors';
import { saveController } from '../ecu/saveController';
import type { GuardScope } from '../guards/guards';
import { JobEndedError, type Installation } from './installation';
import { sendImage } from './sendImage';
import { waitForEngineData } from './waitForEngineData';
import { waitForReboot } from './waitForReboot';

const REBOOT_TIMEOUT_MS = 60_000;
const LATE_REBOOT_TIMEOUT_MS = 240_000;

/**
 * Resolves to what `controller` holds, once that is in the write log. Resolves to null for old
 * firmware or an invalid map, neither of which may block an update.
 */
async function recordSettings(services: CoreServices, controller: ConnectedController) {
  const { firmwareVersion, tpsCalibration, spoofSettings } = controller;
  if (!isFirmwareSupported(firmwareVersion)) return null;
  await saveController(services, controller);
  const { hash, violation, commit } = await services.controllerMap.read();
  await commit;
  return violation ? null : { hash, tpsCalibration, spoofSettings };
}

/**
 * Sends `fwEnd`. Rejects if the controller has certainly not accepted the image. Resolves to the
 * error if an attempt may have been executed without a reply, and otherwise to null.
 */
async function endTransfer(services: CoreServices, scope: GuardScope) {
  let writtenFragmentCount = 0;
  function assertPrecondition() {
    scope.assertStillAllowed();
    writtenFragmentCount++;
  }

  await waitForEngineData(services);
  try {
    await services.link.send('fwEnd', {}, { assertPrecondition });
    return null;
  } catch (error) {
    if (writtenFragmentCount === 0 || error instanceof CommandRejectedError) throw error;
    return error as Error;
  }
}

/** Resolves once the controller has restarted and reported the version of the image. */
export async function installImage(
  services: CoreServices,
  installation: Installation,
): Promise<void> {
  const { connection } = services;
  const { image, scope, disposalSignal, updateJob } = installation;
  const oldSettings = await recordSettings(services, scope.controller);

  updateJob({ state: 'transferring', isMapBackedUp: oldSettings !== null });
  await sendImage(services, installation);

  updateJob({ state: 'verifying' });
  // Requested before `fwEnd`, because the reboot can drop the link ahead of the reply.
  connection.requestGattRefresh();
  const endError = await endTransfer(services, scope);

  // Without a reply, the image counts as verified only once its version has been read.
  if (endError === null) updateJob({ state: 'rebooting' });
  const controller = await waitForReboot(
    services,
    scope.controller,
    REBOOT_TIMEOUT_MS,
    disposalSignal,
  );
  if (!controller) {
    const connectionNumber = connection.store.getState().controller?.connectionNumber;
    if (endError && connectionNumber === scope.controller.connectionNumber) throw endError;
    // Keeps reconnecting without the lock. A connection then settles the job.
    void waitForReboot(services, scope.controller, LATE_REBOOT_TIMEOUT_MS, disposalSignal);
    throw new JobEndedError('unconfirmed', {
      title: 'The controller did not come back within a minute',
      detail: 'Leave the ignition on. If it is not back in five minutes, turn it off and on.',
    });
  }
  const { firmwareVersion } = controller;
  if (!isSameVersion(firmwareVersion, image.version)) {
    if (endError) throw endError;
    throw new AppError(`getInfo returned fw ${firmwareVersion}, not ${image.version}`, {
      title: `The controller reports ${firmwareVersion}, not ${image.version}`,
      detail: 'Try again. If it keeps happening, ask its maker for a new file.',
    });
  }

  // The firmware is installed even if this fails. The next connection then reveals any change.
  const newSettings = await recordSettings(services, controller).catch(() => null);
  updateJob({ areSettingsUnchanged: newSettings !== null && isEqual(newSettings, oldSettings) });
}
