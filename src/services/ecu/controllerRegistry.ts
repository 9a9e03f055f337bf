import type { TrimTable } from '../../domain/fuelMap/trimTable';
import type { ServiceContext } from '../serviceContext';
import type { WriteLog } from '../writeLog/writeLog';

/** What the write log and the last read say about the map on one controller. */
export interface ControllerMapRecord {
  /** Null from the start of a write until the next read, and if the table read was invalid. */
  lastReadTable: TrimTable | null;
  /** What Restore writes. */
  previousTable: TrimTable | null;
  hasUnverifiedWrite: boolean;
}

/** What is stored about each controller, by serial, as of its last connection. */
export function createControllerRegistry({ repositories }: ServiceContext, writeLog: WriteLog) {
  const { devices, tpsCalibrations, spoofSettings, controllerMaps, trimTables } = repositories;
  return {
    findDevice: devices.find,
    findCalibration: tpsCalibrations.find,
    findSpoofSettings: spoofSettings.find,
    getMapRecord: async (serial: string): Promise<ControllerMapRecord> => {
      const { isUnverified, previousValue } = await writeLog.getStatus({ serial, subject: 'map' });
      return {
        lastReadTable: await controllerMaps.findLastReadTable(serial),
        previousTable: previousValue === null ? null : await trimTables.find(previousValue),
        hasUnverifiedWrite: isUnverified,
      };
    },
  };
}
