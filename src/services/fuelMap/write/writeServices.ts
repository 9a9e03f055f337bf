import type { EcuServices } from '../../ecu/createEcuServices';
import type { ControllerMap } from '../controllerMap';
import type { MapEditor } from '../mapEditor';
import type { MapHistory } from '../mapHistory';
import type { MapLibrary } from '../mapLibrary';

export interface WriteServices extends EcuServices {
  controllerMap: ControllerMap;
  mapHistory: MapHistory;
  mapLibrary: MapLibrary;
  mapEditor: MapEditor;
}
