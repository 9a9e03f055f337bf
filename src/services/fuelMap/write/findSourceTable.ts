import {
  formatVersionName,
  getVersionLabel,
  ORIGINAL_COPY_NAME,
  type FuelMap,
  type MapWriteSource,
} from '../../../domain/fuelMap/fuelMap';
import { hashTrimTable, pickTrimTable } from '../../../domain/fuelMap/trimTable';
import { findUnusedName } from '../mapVersioning';
import type { SourceTable } from './mapWriteStore';
import type { WriteServices } from './writeServices';

/** The table that `request` asks to write to the controller `serial`; null if it does not exist. */
export async function findSourceTable(
  services: WriteServices,
  request: MapWriteSource,
  serial: string,
): Promise<SourceTable | null> {
  const { mapEditor, mapLibrary, mapHistory, controllerRegistry, repositories, writeLog } =
    services;

  async function findOtherControllerName(ownerSerial: string | null | undefined) {
    if (!ownerSerial || ownerSerial === serial) return null;
    return (await controllerRegistry.getDeviceNames()).get(ownerSerial) ?? ownerSerial;
  }

  const convertMap = async (fuelMap: FuelMap | null) =>
    fuelMap && {
      table: pickTrimTable(fuelMap),
      tableHash: hashTrimTable(fuelMap),
      mapName: fuelMap.name,
      label: getVersionLabel(fuelMap),
      otherControllerName: await findOtherControllerName(fuelMap.serial),
    };

  /** The write saves an edited Original as a new map, so the review has that map's name. */
  async function convertEditedMap(editedMap: FuelMap) {
    const isCopy = editedMap.isOriginal && hashTrimTable(editedMap) !== editedMap.tableHash;
    const name = isCopy ? await findUnusedName(repositories, ORIGINAL_COPY_NAME) : editedMap.name;
    return convertMap({ ...editedMap, name });
  }

  async function findByHash(tableHash: string | null, versionId?: string | null) {
    if (tableHash === null) return null;
    const reference = await mapHistory.identifyTable(serial, tableHash);
    const { table, version } = await mapHistory.loadTable({
      ...reference,
      versionId: versionId ?? reference.versionId,
    });
    const holderSerial = await mapHistory.findHolderSerial(tableHash, serial);
    // Another controller's map can have the same table as one that this controller has held.
    const ownerSerial = versionId
      ? (version?.serial ?? holderSerial)
      : (holderSerial ?? version?.serial);
    return (
      table && {
        table,
        tableHash,
        mapName: version
          ? formatVersionName(version.mapName, version.versionNumber)
          : reference.name,
        label: version && { ...version, versionId: version.id },
        otherControllerName: await findOtherControllerName(ownerSerial),
      }
    );
  }

  switch (request.source) {
    case 'editor':
      return convertEditedMap(mapEditor.getEditedMap());
    case 'library':
      return convertMap(await mapLibrary.find(request.mapId));
    case 'table':
      return findByHash(request.tableHash, request.versionId);
    case 'previous':
      return findByHash((await writeLog.getStatus({ serial, subject: 'map' })).previousValue);
  }
}
