import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { getIsoDateTime } from '../../platform/clock';
import type { ConnectedController } from './connectionStore';
import type { ServiceContext } from '../serviceContext';

/** Stores what `controller` reported. The controller, not the database, is the source of truth. */
export async function saveController(
  { repositories, clock }: ServiceContext,
  controller: ConnectedController,
): Promise<void> {
  const { deviceId, name, firmwareVersion, serial, tpsCalibration, spoofSettings } = controller;
  // The writes are queued together, so that a deletion of the device cannot run between them.
  await Promise.all([
    repositories.devices.save({
      id: deviceId,
      name,
      firmwareVersion,
      serial,
      lastConnectedAt: getIsoDateTime(clock),
      tpsCalibrated: isCalibrated(tpsCalibration),
    }),
    spoofSettings && repositories.spoofSettings.save(deviceId, spoofSettings),
    isFirmwareSupported(firmwareVersion) &&
      repositories.tpsCalibrations.saveReportedRange(deviceId, tpsCalibration),
  ]);
}
