import type { Device } from '../../domain/ecu/device';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import { useController, useLinkedDevice } from '../../hooks/useConnection';

type DeviceSummary = Pick<Device, 'name' | 'firmwareVersion' | 'tpsCalibrated'>;

/** The connected controller or, while there is none, the linked one as of its last connection. */
export function useDeviceSummary(): DeviceSummary | null {
  const controller = useController();
  const linkedDevice = useLinkedDevice();
  if (!controller) return linkedDevice;
  return { ...controller, tpsCalibrated: isCalibrated(controller.tpsCalibration) };
}

/** False on unsupported firmware, which can neither report counts nor be calibrated. */
export function useNeedsCalibration(): boolean {
  const device = useDeviceSummary();
  return device !== null && !device.tpsCalibrated && isFirmwareSupported(device.firmwareVersion);
}
