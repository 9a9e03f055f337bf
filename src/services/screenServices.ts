import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { createSlot } from '../utils/slot';
import type { Services } from './createServices';

export type ScreenServices = ReturnType<typeof pickScreenServices>;

/** What React may use. It has no link, repository or unguarded write, so screens bypass no rule. */
export function pickScreenServices(services: Services) {
  // A remounted screen has the same route parameters, and so finds its running or finished write.
  const createWriteWorkflow = memoize(services.createWriteWorkflow);
  createWriteWorkflow.cache = new WeakMap();
  return {
    ...pick(services, [
      'alerts',
      'backup',
      'bluetooth',
      'calibrationWizard',
      'clock',
      'controllerChecks',
      'controllerRegistry',
      'diagnostics',
      'dialogs',
      'firmwareUpdater',
      'lifecycle',
      'liveData',
      'logger',
      'loadLibraryOverview',
      'mapEditor',
      'mapFiles',
      'mapHistory',
      'mapImporter',
      'mapLibrary',
      'nextSteps',
      'phone',
      'preferences',
      'recorder',
      'sessionTuner',
      'scanner',
      'sessionCharts',
      'sessionLibrary',
      'sessionReports',
      'settings',
      'spoofWriter',
      'suggestionReview',
      'throttleSampler',
      'warningMonitor',
      'warningSettings',
      'wideband',
    ]),
    createWriteWorkflow,
    savedNavigation: createSlot<unknown>(),
    database: pick(services.database, ['onChange']),
    connection: pick(services.connection, ['store', 'connect', 'reconnect', 'disconnect']),
    controllerMap: pick(services.controllerMap, ['store']),
    guards: pick(services.guards, ['getBlockReason', 'onInputChange']),
    operationLock: pick(services.operationLock, ['store']),
    sessionCache: pick(services.sessionCache, ['progressStore']),
  };
}
