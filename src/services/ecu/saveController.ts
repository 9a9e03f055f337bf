import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { getIsoDateTime } from '../../platform/clock';
import type { ConnectedController } from './connectionStore';
import type { ServiceContext } from '../serviceContext';

/** Stores what `controller` reported. The controller, not the database, is the source of truth. */
export function saveController(
  { runTransaction, clock }: ServiceContext,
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
    if (spoofSettings) await transaction.spoofSettings.save(serial, spoofSettings);
    if (isFirmwareSupported(firmwareVersion)) {
      await transaction.tpsCalibrations.saveReportedRange(serial, tpsCalibration);
    }
  });
}
