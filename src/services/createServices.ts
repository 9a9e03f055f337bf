import once from 'lodash/once';
import { createRepositories, createTransactionRunner } from '../db/createRepositories';
import { openDatabase } from '../db/database';
import type { AppDependencies } from '../platform/appDependencies';
import { createEmitter } from '../utils/emitter';
import { createCoreServices } from './createCoreServices';
import { loadFirmwareUpdater } from './firmware/firmwareUpdater';
import { createDiagnosticLog, type DiagnosticLog } from './log/diagnosticLog';
import { createRecordingServices } from './recording/createRecordingServices';
import type { ServiceContext } from './serviceContext';
import { createSettingsService } from './settings/settingsService';
import { createTpsServices } from './tps/createTpsServices';
import { createSessionTuner } from './tuning/sessionTuner';
import { createControllerChecks } from './writeLog/controllerChecks';

export type Services = Awaited<ReturnType<typeof createServices>>;

async function wireServices(context: ServiceContext, log: DiagnosticLog) {
  const coreServices = await createCoreServices(context);
  const recordingServices = await createRecordingServices(coreServices);
  return {
    ...coreServices,
    ...recordingServices,
    sessionTuner: createSessionTuner(coreServices),
    ...createTpsServices(coreServices),
    controllerChecks: createControllerChecks(coreServices),
    firmwareUpdater: await loadFirmwareUpdater(coreServices),
    settings: createSettingsService({ ...coreServices, ...recordingServices }, log),
  };
}

/** Opens the database, wires every service and starts connecting to the linked controller. */
export async function createServices(dependencies: AppDependencies) {
  const database = await openDatabase(await dependencies.openSqlConnection());
  const disposal = createEmitter();
  const repositories = createRepositories(database);
  const log = createDiagnosticLog(dependencies.clock, repositories);
  const backgroundErrors = createEmitter<unknown>();
  backgroundErrors.subscribe((error) => log.logger.logError('background task', error));
  // The system can end a background app without notice.
  disposal.subscribe(dependencies.lifecycle.onForegroundChange(() => void log.flush()));
  const dispose = once(() => {
    disposal.emit();
    return database.close();
  });

  try {
    const context = {
      ...dependencies,
      database,
      repositories,
      runTransaction: createTransactionRunner(database),
      logger: log.logger,
      backgroundErrors,
      onDispose: disposal.subscribe,
    };
    const services = await wireServices(context, log);
    services.operationLock.store.subscribe((operation) => log.setPaused(operation === 'mapWrite'));
    services.connection.reconnect();
    // An exported file would otherwise outlive its deleted ride or map.
    services.files.deleteCachedFiles().catch(services.backgroundErrors.emit);
    return { ...services, dispose };
  } catch (error) {
    await dispose();
    throw error;
  }
}
