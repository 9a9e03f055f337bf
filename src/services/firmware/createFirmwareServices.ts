import type { CoreServices } from '../createCoreServices';
import { createFirmwareUpdater } from './firmwareUpdater';

export function createFirmwareServices(services: CoreServices) {
  return { firmwareUpdater: createFirmwareUpdater(services) };
}
