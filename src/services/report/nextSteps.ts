import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { chooseNextStep, type NextStep } from '../../domain/report/nextStep';
import { loadControllerSetup } from '../tuning/controllerSetup';
import type { TuningDependencies } from '../tuning/loadSessions';
import { openVerdictCache } from './verdictCache';

/** Derives the linked controller's next step from what is stored, and analyses no ride. */
export function createNextSteps(services: TuningDependencies) {
  const { repositories } = services;
  const { devices, sessions, writeLog } = repositories;
  return {
    /** Null if the rider has dismissed the step, or if the firmware needs an update first. */
    find: async (serial: string): Promise<NextStep | null> => {
      const device = await devices.find(serial);
      const setup = await loadControllerSetup(services, serial);
      if (!device || !setup || !isFirmwareSupported(device.firmwareVersion)) return null;

      const latestSession = await sessions.findLatestRecorded(serial);
      const step = chooseNextStep({
        setup,
        latestSession,
        latestMapChange: await writeLog.findLatestChange({ serial, subject: 'map' }),
        verdictState:
          latestSession &&
          (await openVerdictCache(services, serial, [latestSession.id])).getState(latestSession.id),
      });
      return step.id === device.dismissedNextStep ? null : step;
    },

    dismiss: devices.saveDismissedNextStep,
  };
}
