import type { CoreServices } from '../createCoreServices';

export function createSettingsServices(services: CoreServices) {
  return {};
}
