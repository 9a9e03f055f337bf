import { isFirmwareSupported } from '../../domain/firmwareVersion';
import { isCalibrated, isSameTpsRange } from '../../domain/tpsCalibration';
import { getIsoDateTime } from '../../platform/clock';
import type { ConnectedController } from '../../store/connectionStore';
import type { ServiceContext } from '../serviceContext';

/** Stores what `controller` reported. The controller, not the database, is the source of truth. */
export async function saveController(
  { repositories, clock }: ServiceContext,
  controller: ConnectedController,
): Promise<void> {
  const { deviceId, name, firmwareVersion, serial, tpsCalibration, spoofSettings } = controller;
  await repositories.devices.save({
    id: deviceId,
    name,
    firmwareVersion,
    serial,
    lastConnectedAt: getIsoDateTime(clock),
    tpsCalibrated: isCalibrated(tpsCalibration),
  });
  if (!isFirmwareSupported(firmwareVersion)) return;

  if (spoofSettings) await repositories.spoofSettings.save(deviceId, spoofSettings);
  if (!tpsCalibration) {
    await repositories.tpsCalibrations.delete(deviceId);
  } else if (!isSameTpsRange(tpsCalibration, await repositories.tpsCalibrations.find(deviceId))) {
    await repositories.tpsCalibrations.save({ deviceId, ...tpsCalibration, capturedAt: null });
  }
}
