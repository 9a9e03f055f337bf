import type { SpoofSettings } from '../domain/tps/spoofSettings';
import { isSameTpsRange, type TpsRange } from '../domain/tps/tpsCalibration';
import { useController } from './useConnection';
import { useLinkedDeviceQuery } from './useLinkedDeviceQuery';
import { useServices } from './useServices';

interface CurrentCalibration {
  /** False while disconnected, until the stored calibration has loaded. */
  isKnown: boolean;
  range: TpsRange | null;
  capturedAt: string | null;
}

/** The connected controller's calibration, or else the linked one's as of its last connection. */
export function useTpsCalibration(): CurrentCalibration {
  const { findCalibration } = useServices().controllerRegistry;
  const controller = useController();
  const { data: stored = null, isSuccess } = useLinkedDeviceQuery(
    ['tpsCalibrations'],
    findCalibration,
  );
  const range = controller ? controller.tpsCalibration : stored;
  return {
    isKnown: controller !== null || isSuccess,
    range,
    capturedAt: stored && isSameTpsRange(stored, range) ? stored.capturedAt : null,
  };
}

/** The connected controller's spoof settings, or else the linked one's as of its last connection. */
export function useSpoofSettings(): SpoofSettings | null {
  const { findSpoofSettings } = useServices().controllerRegistry;
  const controller = useController();
  const { data: stored = null } = useLinkedDeviceQuery(['spoofSettings'], findSpoofSettings);
  return controller ? controller.spoofSettings : stored;
}
