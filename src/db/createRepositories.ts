import type { Database } from './database';
import { createControllerMapRepository } from './repositories/controllerMapRepository';
import { createDeviceRepository } from './repositories/deviceRepository';
import { createFuelMapRepository } from './repositories/fuelMapRepository';
import { createPreferencesRepository } from './repositories/preferencesRepository';
import { createRowTargetRepository } from './repositories/rowTargetRepository';
import { createSampleRepository } from './repositories/sampleRepository';
import { createSessionRepository } from './repositories/sessionRepository';
import { createSessionSummaryRepository } from './repositories/sessionSummaryRepository';
import { createSpoofSettingsRepository } from './repositories/spoofSettingsRepository';
import { createTpsCalibrationRepository } from './repositories/tpsCalibrationRepository';

export type Repositories = ReturnType<typeof createRepositories>;

export function createRepositories(database: Database) {
  return {
    controllerMaps: createControllerMapRepository(database),
    devices: createDeviceRepository(database),
    fuelMaps: createFuelMapRepository(database),
    preferences: createPreferencesRepository(database),
    rowTargets: createRowTargetRepository(database),
    samples: createSampleRepository(database),
    sessions: createSessionRepository(database),
    sessionSummaries: createSessionSummaryRepository(database),
    spoofSettings: createSpoofSettingsRepository(database),
    tpsCalibrations: createTpsCalibrationRepository(database),
  };
}
