import type { ServiceContext } from '../serviceContext';

/** What is stored about each controller, as of its last connection. */
export function createControllerRegistry({ repositories }: ServiceContext) {
  return {
    findDevice: repositories.devices.find,
    findCalibration: repositories.tpsCalibrations.find,
    findSpoofSettings: repositories.spoofSettings.find,
    getMapRecord: repositories.controllerMaps.get,
  };
}
