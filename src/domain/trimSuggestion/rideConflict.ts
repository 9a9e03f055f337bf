import isEqual from 'lodash/isEqual';
import type { Session, SessionHeader } from '../recording/session';
import type { SpoofSettings } from '../tps/spoofSettings';
import { computeMaxShiftPct, isCalibrated, type TpsRange } from '../tps/tpsCalibration';
import { MAX_RECALIBRATION_SHIFT_PCT } from './thresholds';

/** All that decides, apart from the map, how much fuel the engine gets at a throttle reading. */
export type ControllerSetup = Pick<Session, 'deviceId' | 'tpsCalibration' | 'spoofSettings'>;

export interface RideCandidate extends SessionHeader, ControllerSetup {
  hasTrimTable: boolean;
}

type SetupDifference = 'Controller' | 'Calibration' | 'Spoof';

export type RideConflict =
  'recording' | 'noTrimTable' | `${'linked' | 'selected'}${SetupDifference}Differs`;

function getShiftPct(first: TpsRange | null, second: TpsRange | null): number {
  if (!isCalibrated(first) && !isCalibrated(second)) return 0;
  return (second && computeMaxShiftPct(first, second)) ?? Infinity;
}

/** The cap and the corrections have no effect while spoofing is off. */
const getActiveSpoof = (settings: SpoofSettings | null) => (settings?.enabled ? settings : null);

function findDifference(
  ride: ControllerSetup,
  other: ControllerSetup,
  maxShiftPct: number,
): SetupDifference | null {
  if (ride.deviceId !== other.deviceId) return 'Controller';
  if (getShiftPct(ride.tpsCalibration, other.tpsCalibration) > maxShiftPct) return 'Calibration';
  const isSameSpoof = isEqual(
    getActiveSpoof(ride.spoofSettings),
    getActiveSpoof(other.spoofSettings),
  );
  return isSameSpoof ? null : 'Spoof';
}

/**
 * Says why `ride` cannot be tuned from together with `selectedRide`. The result will be written to
 * the linked controller, so a ride that describes another setup than `linkedSetup` conflicts too.
 */
export function findRideConflict(
  ride: RideCandidate,
  linkedSetup: ControllerSetup | null,
  selectedRide: ControllerSetup = ride,
): RideConflict | null {
  if (ride.state === 'recording') return 'recording';
  if (!ride.hasTrimTable) return 'noTrimTable';
  const linkedDifference =
    linkedSetup && findDifference(ride, linkedSetup, MAX_RECALIBRATION_SHIFT_PCT);
  if (linkedDifference) return `linked${linkedDifference}Differs`;
  const selectedDifference = findDifference(ride, selectedRide, 0);
  return selectedDifference && `selected${selectedDifference}Differs`;
}
