import type { CoreServices } from '../createCoreServices';
import { startDataLossAlert } from '../warnings/dataLossAlert';
import { finalizeSession } from './finalizeSession';
import { createRecorder } from './recorder';
import { createSessionCache } from './sessionCache';
import { createSessionCharts } from './sessionCharts';
import { createSessionLibrary } from './sessionLibrary';

export async function createRecordingServices(services: CoreServices) {
  const { repositories } = services;
  for (const session of await repositories.sessions.listUnfinished()) {
    // Full storage must not prevent a launch. The ride still opens, and the next launch retries.
    await finalizeSession(repositories, session, 'appClosed').catch(() => null);
  }

  const sessionCache = createSessionCache(services);
  const recorder = createRecorder(services, sessionCache);
  startDataLossAlert(services, recorder);
  const sessionLibrary = createSessionLibrary(services, recorder, sessionCache);
  const sessionCharts = createSessionCharts(services, sessionCache);
  return { recorder, sessionCache, sessionCharts, sessionLibrary };
}
