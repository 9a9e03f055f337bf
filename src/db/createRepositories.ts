import type { Database, QueryRunner } from './database';
import { createControllerMapRepository } from './repositories/controllerMapRepository';
import { createDeviceRepository } from './repositories/deviceRepository';
import { createFirmwareJobRepository } from './repositories/firmwareJobRepository';
import { createFuelMapRepository } from './repositories/fuelMapRepository';
import { createLogEntryRepository } from './repositories/logEntryRepository';
import { createMapDraftRepository } from './repositories/mapDraftRepository';
import { createMapVersionRepository } from './repositories/mapVersionRepository';
import { createPreferencesRepository } from './repositories/preferencesRepository';
import { createRowTargetRepository } from './repositories/rowTargetRepository';
import { createSampleRepository } from './repositories/sampleRepository';
import { createSessionCacheRepository } from './repositories/sessionCacheRepository';
import { createSessionMarkerRepository } from './repositories/sessionMarkerRepository';
import { createSessionRepository } from './repositories/sessionRepository';
import { createSessionVerdictRepository } from './repositories/sessionVerdictRepository';
import { createSpoofSettingsRepository } from './repositories/spoofSettingsRepository';
import { createTpsCalibrationRepository } from './repositories/tpsCalibrationRepository';
import { createTrimTableRepository } from './repositories/trimTableRepository';
import { createWriteHistoryRepository } from './repositories/writeHistoryRepository';
import { createWriteLogRepository } from './repositories/writeLogRepository';

export type Repositories = ReturnType<typeof createRepositories>;

/** Repositories whose calls all belong to one transaction. */
export interface Transaction extends Repositories {
  /** Registers a function that runs after the commit, before any other query. */
  onCommit: (listener: () => void) => void;
}

/** `task` must use only its `transaction`: any other repository would wait for it forever. */
export type RunTransaction = <Result>(
  task: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

export function createRepositories(runner: QueryRunner) {
  return {
    controllerMaps: createControllerMapRepository(runner),
    devices: createDeviceRepository(runner),
    firmwareJobs: createFirmwareJobRepository(runner),
    fuelMaps: createFuelMapRepository(runner),
    logEntries: createLogEntryRepository(runner),
    mapDrafts: createMapDraftRepository(runner),
    mapVersions: createMapVersionRepository(runner),
    preferences: createPreferencesRepository(runner),
    rowTargets: createRowTargetRepository(runner),
    samples: createSampleRepository(runner),
    sessions: createSessionRepository(runner),
    sessionCaches: createSessionCacheRepository(runner),
    sessionMarkers: createSessionMarkerRepository(runner),
    sessionVerdicts: createSessionVerdictRepository(runner),
    spoofSettings: createSpoofSettingsRepository(runner),
    tpsCalibrations: createTpsCalibrationRepository(runner),
    trimTables: createTrimTableRepository(runner),
    writeHistory: createWriteHistoryRepository(runner),
    writeLog: createWriteLogRepository(runner),
  };
}

export function createTransactionRunner(database: Database): RunTransaction {
  return (task) =>
    database.runTransaction((runner, onCommit) =>
      task({ ...createRepositories(runner), onCommit }),
    );
}
