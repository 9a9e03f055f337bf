import countBy from 'lodash/countBy';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { ServiceContext } from '../serviceContext';
import type { WriteLog } from '../writeLog/writeLog';

/** What the write log and the last read say about the map on one controller. */
export interface ControllerMapRecord {
  /** Null from the start of a write until the next read, and if the table read was invalid. */
  lastReadTable: TrimTable | null;
  /** What Restore writes. */
  previousTable: TrimTable | null;
  hasUnverifiedWrite: boolean;
  /** That of the latest entry that has, or may have, changed the map. */
  latestOutcome: WriteLogEntry['outcome'] | null;
}

/** What is stored about each controller, by serial, as of its last connection. */
export function createControllerRegistry({ repositories }: ServiceContext, writeLog: WriteLog) {
  const { devices, tpsCalibrations, spoofSettings, controllerMaps, trimTables } = repositories;
  return {
    findDevice: devices.find,
    findCalibration: tpsCalibrations.find,
    findSpoofSettings: spoofSettings.find,

    /** By serial, most recently connected first. A name that several share includes the serial. */
    getDeviceNames: async (): Promise<Map<string, string>> => {
      const knownDevices = await devices.list();
      const nameCounts = countBy(knownDevices, 'name');
      return new Map(
        knownDevices.map(({ serial, name }) => [
          serial,
          nameCounts[name] === 1 ? name : `${name} (${serial})`,
        ]),
      );
    },

    getMapRecord: async (serial: string): Promise<ControllerMapRecord> => {
      const status = await writeLog.getStatus({ serial, subject: 'map' });
      const { isUnverified, previousValue, latestChange } = status;
      return {
        lastReadTable: await controllerMaps.findLastReadTable(serial),
        previousTable: previousValue === null ? null : await trimTables.find(previousValue),
        hasUnverifiedWrite: isUnverified,
        latestOutcome: latestChange?.outcome ?? null,
      };
    },
  };
}
