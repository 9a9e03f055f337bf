import pick from 'lodash/pick';
import type { Services } from './createServices';

export type ScreenServices = ReturnType<typeof pickScreenServices>;

/** What React may use. It has no link, repository or unguarded write, so screens bypass no rule. */
export function pickScreenServices(services: Services) {
  return {
    ...pick(services, [
      'backgroundErrors',
      'bluetooth',
      'calibrationWizard',
      'clock',
      'controllerChecks',
      'controllerRegistry',
      'createWriteWorkflow',
      'diagnostics',
      'firmwareUpdater',
      'lifecycle',
      'liveData',
      'loadLibraryOverview',
      'mapEditor',
      'mapFiles',
      'mapHistory',
      'mapLibrary',
      'phone',
      'preferences',
      'recorder',
      'sessionTuner',
      'scanner',
      'sessionLibrary',
      'settings',
      'spoofWriter',
      'throttleSampler',
      'warningMonitor',
      'wideband',
    ]),
    connection: pick(services.connection, ['store', 'connect', 'reconnect', 'disconnect']),
    controllerMap: pick(services.controllerMap, ['store']),
    guards: pick(services.guards, ['getBlockReason', 'onInputChange']),
    operationLock: pick(services.operationLock, ['store']),
  };
}
