import compact from 'lodash/compact';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { serializeSetting } from '../../domain/tps/settingValues';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import { getIsoDateTime } from '../../platform/clock';
import type { ServiceContext } from '../serviceContext';
import type { WriteLog } from '../writeLog/writeLog';
import type { ConnectedController } from './connectionStore';

/**
 * Stores what `controller` reported, which settles a pending calibration or spoof write. Resolves to
 * the log entries that it settled or appended.
 */
export function saveController(
  { runTransaction, clock, writeLog }: ServiceContext & { writeLog: WriteLog },
  controller: ConnectedController,
): Promise<WriteLogEntry[]> {
  const { deviceId, name, firmwareVersion, serial, tpsCalibration, spoofSettings } = controller;
  return runTransaction(async (transaction) => {
    await transaction.devices.replacePlaceholderSerial(deviceId, serial);
    await transaction.devices.save({
      id: deviceId,
      name,
      firmwareVersion,
      serial,
      lastConnectedAt: getIsoDateTime(clock),
      tpsCalibrated: isCalibrated(tpsCalibration),
    });
    if (!isFirmwareSupported(firmwareVersion)) return [];

    if (spoofSettings) await transaction.spoofSettings.save(serial, spoofSettings);
    const spoofJson = serializeSetting('spoof', spoofSettings);
    const spoofEntry = await writeLog.recordReading(
      transaction,
      { serial, subject: 'spoof' },
      spoofJson,
    );

    const entry = await writeLog.recordReading(
      transaction,
      { serial, subject: 'calibration' },
      serializeSetting('calibration', tpsCalibration),
    );
    if (tpsCalibration && entry?.outcome === 'verified' && entry.origin !== 'read') {
      await transaction.tpsCalibrations.save({
        serial,
        ...tpsCalibration,
        capturedAt: entry.createdAt,
      });
    } else {
      await transaction.tpsCalibrations.saveReportedRange(serial, tpsCalibration);
    }
    return compact([spoofEntry, entry]);
  });
}
