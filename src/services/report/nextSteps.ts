import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { chooseNextStep, type NextStep } from '../../domain/report/nextStep';
import type { CoreServices } from '../createCoreServices';
import { loadControllerSetup } from '../tuning/controllerSetup';
import { openVerdictCache } from './verdictCache';

/** Derives the linked controller's next step from what is stored, and analyses no ride. */
export function createNextSteps(services: CoreServices) {
  const { repositories } = services;
  const { devices, sessions, writeLog } = repositories;
  return {
    /** Null if the rider has dismissed the step, or if the firmware needs an update first. */
    find: async (serial: string): Promise<NextStep | null> => {
      const device = await devices.find(serial);
      const setup = await loadControllerSetup(services, serial);
      if (!device || !setup || !isFirmwareSupported(device.firmwareVersion)) return null;

      const latestSession = await sessions.findLatestRecorded(serial);
      const verdictCache = await openVerdictCache(repositories, serial);
      const step = chooseNextStep({
        setup,
        latestSession,
        latestMapChange: await writeLog.findLatestChange({ serial, subject: 'map' }),
        storedVerdict: latestSession && (await verdictCache.find(latestSession.id)),
      });
      return step.id === device.dismissedNextStep ? null : step;
    },

    dismiss: devices.saveDismissedNextStep,
  };
}
