import type { CoreServices } from '../createCoreServices';
import { createCalibrationWizard } from './calibrationWizard';
import { createDiagnostics } from './diagnostics';
import { createSpoofWriter } from './spoofWriter';
import { createThrottleSampler } from './throttleSampler';

export function createTpsServices(services: CoreServices) {
  const diagnostics = createDiagnostics(services);
  const throttleSampler = createThrottleSampler(services, diagnostics);
  return {
    diagnostics,
    throttleSampler,
    calibrationWizard: createCalibrationWizard(services, throttleSampler),
    spoofWriter: createSpoofWriter(services),
  };
}
