import type { CoreServices } from '../createCoreServices';

export async function createRecordingServices(services: CoreServices) {
  return {};
}
