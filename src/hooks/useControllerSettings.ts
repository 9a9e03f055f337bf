import { useQuery } from '@tanstack/react-query';
import type { SpoofSettings } from '../domain/spoofSettings';
import { isSameTpsRange, type TpsRange } from '../domain/tpsCalibration';
import { useController } from './useConnection';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

interface CurrentCalibration {
  /** False while disconnected, until the stored calibration has loaded. */
  isKnown: boolean;
  range: TpsRange | null;
  capturedAt: string | null;
}

/** The connected controller's calibration, or else the linked one's as of its last connection. */
export function useTpsCalibration(): CurrentCalibration {
  const { tpsCalibrations } = useServices().repositories;
  const deviceId = usePreferences(({ linkedDeviceId }) => linkedDeviceId);
  const controller = useController();
  const { data: stored = null, isSuccess } = useQuery({
    queryKey: ['tpsCalibrations', deviceId],
    queryFn: () => (deviceId === null ? null : tpsCalibrations.find(deviceId)),
  });
  const range = controller ? controller.tpsCalibration : stored;
  return {
    isKnown: controller !== null || isSuccess,
    range,
    capturedAt: stored && isSameTpsRange(stored, range) ? stored.capturedAt : null,
  };
}

/** The connected controller's spoof settings, or else the linked one's as of its last connection. */
export function useSpoofSettings(): SpoofSettings | null {
  const { spoofSettings } = useServices().repositories;
  const deviceId = usePreferences(({ linkedDeviceId }) => linkedDeviceId);
  const controller = useController();
  const { data: stored = null } = useQuery({
    queryKey: ['spoofSettings', deviceId],
    queryFn: () => (deviceId === null ? null : spoofSettings.find(deviceId)),
  });
  return controller ? controller.spoofSettings : stored;
}
