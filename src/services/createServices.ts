import once from 'lodash/once';
import { createRepositories, createTransactionRunner } from '../db/createRepositories';
import { openDatabase } from '../db/database';
import type { AppDependencies } from '../platform/appDependencies';
import { createDialogs } from '../store/dialogStore';
import { createEmitter } from '../utils/emitter';
import { createBackupService } from './backup/backupService';
import { createCoreServices } from './createCoreServices';
import { loadFirmwareUpdater } from './firmware/firmwareUpdater';
import { runBackgroundTaskDuringUpdates } from './firmware/updateBackgroundTask';
import { createDiagnosticLog, type DiagnosticLog } from './log/diagnosticLog';
import { createRecordingServices } from './recording/createRecordingServices';
import { createNextSteps } from './report/nextSteps';
import { createSessionReports } from './report/sessionReports';
import type { ServiceContext } from './serviceContext';
import { createSettingsService } from './settings/settingsService';
import { createTpsServices } from './tps/createTpsServices';
import { createSessionSuggester } from './tuning/sessionSuggester';
import { createSessionTuner } from './tuning/sessionTuner';
import { createSuggestionReview } from './tuning/suggestionReview';
import { createControllerChecks } from './writeLog/controllerChecks';

export type Services = Awaited<ReturnType<typeof createServices>>;

async function wireServices(context: ServiceContext, log: DiagnosticLog) {
  const coreServices = await createCoreServices(context);
  coreServices.operationLock.store.subscribe((operation) =>
    log.setPaused(operation === 'mapWrite'),
  );
  runBackgroundTaskDuringUpdates(coreServices);
  const firmwareUpdater = await loadFirmwareUpdater(coreServices);
  const services = { ...coreServices, ...(await createRecordingServices(coreServices)) };
  const sessionSuggester = createSessionSuggester(services);
  return {
    ...services,
    sessionSuggester,
    sessionTuner: createSessionTuner(services),
    ...createTpsServices(coreServices),
    suggestionReview: createSuggestionReview(coreServices, sessionSuggester),
    controllerChecks: createControllerChecks(coreServices),
    sessionReports: createSessionReports({ ...services, sessionSuggester }),
    nextSteps: createNextSteps(services),
    backup: createBackupService(coreServices),
    firmwareUpdater,
    settings: createSettingsService(services, log),
  };
}

/** Opens the database, wires every service and starts connecting to the linked controller. */
export async function createServices(dependencies: AppDependencies) {
  const database = await openDatabase(dependencies.openSqlConnection);
  const disposal = createEmitter();
  const repositories = createRepositories(database);
  const log = createDiagnosticLog(dependencies.clock, repositories);
  const backgroundErrors = createEmitter<unknown>();
  const dialogs = createDialogs();
  backgroundErrors.subscribe(dialogs.showError);
  backgroundErrors.subscribe((error) => log.logger.logError('background task', error));
  disposal.subscribe(
    dependencies.lifecycle.onForegroundChange((isForeground) =>
      log.logger.logEvent(`app entered the ${isForeground ? 'foreground' : 'background'}`),
    ),
  );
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
    services.connection.reconnect();
    // An exported file would otherwise outlive its deleted ride or map.
    services.files.deleteCachedFiles().catch(services.backgroundErrors.emit);
    return { ...services, dialogs, dispose };
  } catch (error) {
    await Promise.allSettled([dispose()]);
    throw error;
  }
}
