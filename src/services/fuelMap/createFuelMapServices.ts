import type { MapWriteSource } from '../../domain/fuelMap/fuelMap';
import type { EcuServices } from '../ecu/createEcuServices';
import { loadControllerMap } from './controllerMap';
import { loadLibraryOverview } from './libraryOverview';
import { createMapEditor } from './mapEditor';
import { createMapFiles } from './mapFiles';
import { createMapHistory } from './mapHistory';
import { createMapImporter } from './mapImporter';
import { createMapLibrary } from './mapLibrary';
import { createMapVersioning } from './mapVersioning';
import { createWriteWorkflow } from './write/writeWorkflow';

export async function createFuelMapServices(services: EcuServices) {
  const versioning = createMapVersioning(services);
  const controllerMap = await loadControllerMap(services, versioning);
  const mapLibrary = createMapLibrary(services, controllerMap, versioning);
  const mapHistory = createMapHistory(services);
  const mapServices = {
    controllerMap,
    mapHistory,
    mapLibrary,
    mapEditor: createMapEditor(services, versioning),
  };
  return {
    ...mapServices,
    mapFiles: createMapFiles(services.files),
    mapImporter: createMapImporter(services, controllerMap),
    loadLibraryOverview: (serial: string | null, signal?: AbortSignal) =>
      loadLibraryOverview(services, mapHistory, serial, signal),
    createWriteWorkflow: (request: MapWriteSource) =>
      createWriteWorkflow({ ...services, ...mapServices }, request),
  };
}
