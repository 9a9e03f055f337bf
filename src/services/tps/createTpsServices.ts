import type { CoreServices } from '../createCoreServices';

export function createTpsServices(services: CoreServices) {
  return {};
}
