import { useQuery } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState } from 'react';
import { RIDE_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import {
  findRideConflict,
  type ControllerSetup,
  type RideCandidate,
} from '../../domain/trimSuggestion/rideConflict';
import { useSpoofSettings, useTpsCalibration } from '../../hooks/useControllerSettings';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';

/** Null without a linked controller, and until its stored calibration has loaded. */
function useLinkedSetup(): ControllerSetup | null {
  const deviceId = usePreferences(({ linkedDeviceId }) => linkedDeviceId);
  const { isKnown, range: tpsCalibration } = useTpsCalibration();
  const spoofSettings = useSpoofSettings();
  return deviceId !== null && isKnown ? { deviceId, tpsCalibration, spoofSettings } : null;
}

/** The rides to tune from. `selectedIds` never holds a ride that has a conflict. */
export function useRideSelection() {
  const { rideTuner } = useServices();
  const dialogs = useDialogs();
  const linkedSetup = useLinkedSetup();
  const analyzedIds = useTuning(({ tuning }) => tuning?.sessionIds);
  const [checkedIds, setCheckedIds] = useState(analyzedIds ?? []);
  const query = useQuery({
    queryKey: ['sessions', 'tuningCandidates'],
    queryFn: rideTuner.listCandidates,
    gcTime: 0,
  });

  // A connection can reveal new settings after a ride was checked.
  const selectedRides = (query.data ?? []).filter(
    (ride) => checkedIds.includes(ride.id) && !findRideConflict(ride, linkedSetup),
  );
  const selectedIds = selectedRides.map(({ id }) => id);
  const findConflict = (ride: RideCandidate) =>
    findRideConflict(ride, linkedSetup, selectedRides[0]);

  function toggleRide(ride: RideCandidate) {
    const conflict = findConflict(ride);
    if (conflict) dialogs.showMessage(RIDE_CONFLICT_MESSAGES[conflict]);
    else setCheckedIds(xor(selectedIds, [ride.id]));
  }

  return { query, selectedIds, findConflict, toggleRide };
}
