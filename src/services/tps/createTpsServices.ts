import type { CoreServices } from '../createCoreServices';
import { createDiagnostics } from './diagnostics';

export function createTpsServices(services: CoreServices) {
  return { diagnostics: createDiagnostics(services) };
}
