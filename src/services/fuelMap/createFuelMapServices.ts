import type { EcuServices } from '../ecu/createEcuServices';
import { loadControllerMap } from './controllerMap';
import { createMapEditor } from './mapEditor';
import { createMapLibrary } from './mapLibrary';

export async function createFuelMapServices(services: EcuServices) {
  const controllerMap = await loadControllerMap(services);
  const mapLibrary = createMapLibrary(services, controllerMap);
  const mapEditor = createMapEditor(mapLibrary);
  return { controllerMap, mapLibrary, mapEditor };
}
