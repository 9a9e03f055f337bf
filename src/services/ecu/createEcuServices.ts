import { createGuards } from '../guards/guards';
import { createOperationLock } from '../guards/operationLock';
import type { PreferencesService } from '../preferences/preferencesService';
import type { ServiceContext } from '../serviceContext';
import { createWriteLog } from '../writeLog/writeLog';
import { createBackgroundClock } from './backgroundClock';
import { createConnectionManager } from './connectionManager';
import { createControllerRegistry } from './controllerRegistry';
import { createEcuLink } from './link/ecuLink';
import { startLinkLogging } from './linkLogging';
import { createLiveData } from './liveData';
import { createPoller } from './poller';
import { createScanner } from './scanner';
import { createWidebandMonitor } from './widebandMonitor';

/** The context, the link and the guards: what every feature's services are built on. */
export type EcuServices = ReturnType<typeof createEcuServices>;

export function createEcuServices(context: ServiceContext, preferences: PreferencesService) {
  const link = createEcuLink(context);
  const backgroundClock = createBackgroundClock(context.clock, link);
  const operationLock = createOperationLock();
  const writeLog = createWriteLog(context);
  const connection = createConnectionManager({
    ...context,
    link,
    preferences,
    operationLock,
    writeLog,
  });
  const linkServices = {
    ...context,
    preferences,
    link,
    backgroundClock,
    operationLock,
    connection,
    writeLog,
    controllerRegistry: createControllerRegistry(context, writeLog),
  };

  const scanner = createScanner(linkServices);
  const startPolling = createPoller(linkServices);
  const wideband = createWidebandMonitor({ ...linkServices, startPolling });
  const liveData = createLiveData({ ...linkServices, wideband });
  const guards = createGuards({ connection, liveData, operationLock });
  startLinkLogging(linkServices);

  return { ...linkServices, scanner, startPolling, wideband, liveData, guards };
}
