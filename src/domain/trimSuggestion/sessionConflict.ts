import isEqual from 'lodash/isEqual';
import type { Session } from '../recording/session';
import type { SpoofSettings } from '../tps/spoofSettings';
import { computeMaxShiftPct, isCalibrated, type TpsRange } from '../tps/tpsCalibration';
import { MAX_RECALIBRATION_SHIFT_PCT } from './thresholds';

/** All that decides, apart from the map, how much fuel the engine gets at a throttle reading. */
export type ControllerSetup = Pick<Session, 'serial' | 'tpsCalibration' | 'spoofSettings'>;

type SetupDifference = 'Controller' | 'Calibration' | 'Spoof';

export type SessionConflict =
  | 'recording'
  | 'damaged'
  | 'noTrimTable'
  | 'noSamples'
  | `${'linked' | 'selected'}${SetupDifference}Differs`;

function getShiftPct(first: TpsRange | null, second: TpsRange | null): number {
  if (!isCalibrated(first) && !isCalibrated(second)) return 0;
  return (second && computeMaxShiftPct(first, second)) ?? Infinity;
}

/** The cap and the corrections have no effect while spoofing is off. */
const getActiveSpoof = (settings: SpoofSettings | null) => (settings?.enabled ? settings : null);

function findDifference(
  session: ControllerSetup,
  other: ControllerSetup,
  maxShiftPct: number,
): SetupDifference | null {
  if (session.serial !== other.serial) return 'Controller';
  if (getShiftPct(session.tpsCalibration, other.tpsCalibration) > maxShiftPct) return 'Calibration';
  const isSameSpoof = isEqual(
    getActiveSpoof(session.spoofSettings),
    getActiveSpoof(other.spoofSettings),
  );
  return isSameSpoof ? null : 'Spoof';
}

/** Says what has changed on the controller, whose setup is now `linkedSetup`, since `session`. */
export function findSetupConflict(
  session: ControllerSetup,
  linkedSetup: ControllerSetup | null,
): SessionConflict | null {
  const difference =
    linkedSetup && findDifference(session, linkedSetup, MAX_RECALIBRATION_SHIFT_PCT);
  return difference && `linked${difference}Differs`;
}

/**
 * Says why `session` cannot be tuned from together with `selectedSession`. The result will be written to
 * the linked controller, so a ride that describes another setup than `linkedSetup` conflicts too.
 */
export function findSessionConflict(
  session: Session,
  linkedSetup: ControllerSetup | null,
  selectedSession: ControllerSetup = session,
): SessionConflict | null {
  if (session.state === 'recording') return 'recording';
  if (session.isDamaged) return 'damaged';
  if (!session.trimTable) return 'noTrimTable';
  if (session.sampleCount === 0) return 'noSamples';
  const setupConflict = findSetupConflict(session, linkedSetup);
  if (setupConflict) return setupConflict;
  const selectedDifference = findDifference(session, selectedSession, 0);
  return selectedDifference && `selected${selectedDifference}Differs`;
}
