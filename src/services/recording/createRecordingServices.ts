import type { CoreServices } from '../createCoreServices';
import { createRecorder } from './recorder';
import { createSessionFinalizer } from './sessionFinalizer';
import { createSessionLibrary } from './sessionLibrary';

export async function createRecordingServices(services: CoreServices) {
  const finalizer = createSessionFinalizer(services);
  for (const session of await services.repositories.sessions.listUnfinished()) {
    // Full storage must not prevent a launch. The ride still opens, and the next launch retries.
    await finalizer.finalize(session, 'appClosed').catch(() => null);
  }

  const recorder = createRecorder(services, finalizer);
  return { recorder, sessionLibrary: createSessionLibrary(services, recorder, finalizer) };
}
