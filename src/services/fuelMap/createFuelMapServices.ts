import type { MapWriteSource } from '../../domain/fuelMap/fuelMap';
import type { EcuServices } from '../ecu/createEcuServices';
import { loadControllerMap } from './controllerMap';
import { createMapEditor } from './mapEditor';
import { createMapFiles } from './mapFiles';
import { createMapLibrary } from './mapLibrary';
import { createWriteWorkflow } from './write/writeWorkflow';

export async function createFuelMapServices(services: EcuServices) {
  const controllerMap = await loadControllerMap(services);
  const mapLibrary = createMapLibrary(services, controllerMap);
  const mapServices = { controllerMap, mapLibrary, mapEditor: createMapEditor(mapLibrary) };
  return {
    ...mapServices,
    mapFiles: createMapFiles(services.files, mapLibrary),
    createWriteWorkflow: (request: MapWriteSource) =>
      createWriteWorkflow({ ...services, ...mapServices }, request),
  };
}
