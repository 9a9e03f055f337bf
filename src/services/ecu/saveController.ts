import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { serializeSetting } from '../../domain/tps/settingValues';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { getIsoDateTime } from '../../platform/clock';
import type { ServiceContext } from '../serviceContext';
import type { WriteLog } from '../writeLog/writeLog';
import type { ConnectedController } from './connectionStore';

/** Stores what `controller` reported, which settles a pending calibration or spoof write. */
export function saveController(
  { runTransaction, clock, writeLog }: ServiceContext & { writeLog: WriteLog },
  controller: ConnectedController,
): Promise<void> {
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
    if (!isFirmwareSupported(firmwareVersion)) return;

    if (spoofSettings) await transaction.spoofSettings.save(serial, spoofSettings);
    const spoofJson = serializeSetting('spoof', spoofSettings);
    await writeLog.recordReading(transaction, { serial, subject: 'spoof' }, spoofJson);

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
  });
}
