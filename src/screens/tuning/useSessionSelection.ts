import { useQuery } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState } from 'react';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import {
  findSessionConflict,
  type ControllerSetup,
  type SessionCandidate,
} from '../../domain/trimSuggestion/sessionConflict';
import { useSpoofSettings, useTpsCalibration } from '../../hooks/useControllerSettings';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';

/** Null without a linked controller, and until its stored calibration has loaded. */
function useLinkedSetup(): ControllerSetup | null {
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  const { isKnown, range: tpsCalibration } = useTpsCalibration();
  const spoofSettings = useSpoofSettings();
  return serial !== null && isKnown ? { serial, tpsCalibration, spoofSettings } : null;
}

/** The rides to tune from. `selectedIds` never holds a ride that has a conflict. */
export function useSessionSelection() {
  const { sessionTuner } = useServices();
  const dialogs = useDialogs();
  const linkedSetup = useLinkedSetup();
  const analyzedIds = useTuning(({ tuning }) => tuning?.sessionIds);
  const [checkedIds, setCheckedIds] = useState(analyzedIds ?? []);
  const query = useQuery({
    queryKey: ['sessions', 'tuningCandidates'],
    queryFn: sessionTuner.listCandidates,
    gcTime: 0,
  });

  // A connection can reveal new settings after a ride was checked.
  const selectedSessions = (query.data ?? []).filter(
    (session) => checkedIds.includes(session.id) && !findSessionConflict(session, linkedSetup),
  );
  const selectedIds = selectedSessions.map(({ id }) => id);
  const findConflict = (session: SessionCandidate) =>
    findSessionConflict(session, linkedSetup, selectedSessions[0]);

  function toggleSession(session: SessionCandidate) {
    const conflict = findConflict(session);
    if (conflict) dialogs.showMessage(SESSION_CONFLICT_MESSAGES[conflict]);
    else setCheckedIds(xor(selectedIds, [session.id]));
  }

  return { query, selectedIds, findConflict, toggleSession };
}
