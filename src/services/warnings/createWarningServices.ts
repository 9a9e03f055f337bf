import type { EcuServices } from '../ecu/createEcuServices';
import { createAlerts } from './alerts';
import { createWarningMonitor } from './warningMonitor';
import { createWarningSettings } from './warningSettings';

export function createWarningServices(services: EcuServices) {
  const alerts = createAlerts(services);
  const warningSettings = createWarningSettings(services);
  const warningMonitor = createWarningMonitor(services, warningSettings.store, alerts);
  return { alerts, warningSettings, warningMonitor };
}
