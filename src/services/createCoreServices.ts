import { createEcuServices } from './ecu/createEcuServices';
import { createFuelMapServices } from './fuelMap/createFuelMapServices';
import { loadPreferencesService } from './preferences/preferencesService';
import type { ServiceContext } from './serviceContext';
import { createWarningServices } from './warnings/createWarningServices';

/** The link, warning and map services, which the other features build on. */
export type CoreServices = Awaited<ReturnType<typeof createCoreServices>>;

export async function createCoreServices(context: ServiceContext) {
  const ecuServices = createEcuServices(context, await loadPreferencesService(context));
  return {
    ...ecuServices,
    ...createWarningServices(ecuServices),
    ...(await createFuelMapServices(ecuServices)),
  };
}
