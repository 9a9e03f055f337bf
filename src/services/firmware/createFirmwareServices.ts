import type { CoreServices } from '../createCoreServices';

export function createFirmwareServices(services: CoreServices) {
  return {};
}
