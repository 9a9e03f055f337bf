import { keepPreviousData, useQuery } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState } from 'react';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import { findSessionConflict } from '../../domain/trimSuggestion/sessionConflict';
import { useController } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';
import type { TuningCandidate } from '../../services/tuning/sessionTuner';

/** The rides to tune from. `selectedIds` never holds a ride that has a conflict. */
export function useSessionSelection() {
  const { dialogs, sessionTuner } = useServices();
  const controller = useController();
  const analyzedIds = useTuning(({ tuning }) => tuning?.sessionIds);
  const [checkedIds, setCheckedIds] = useState(analyzedIds ?? []);
  const query = useQuery({
    queryKey: ['sessions', 'tpsCalibrations', 'spoofSettings', 'tuningCandidates', controller],
    placeholderData: keepPreviousData,
    queryFn: sessionTuner.listCandidates,
    gcTime: 0,
  });

  // A connection can reveal new settings after a ride was checked.
  const selectedSessions = (query.data ?? []).filter(
    (session) => checkedIds.includes(session.id) && !session.conflict,
  );
  const selectedIds = selectedSessions.map(({ id }) => id);
  const findConflict = (session: TuningCandidate) =>
    session.conflict ?? findSessionConflict(session, null, selectedSessions[0]);

  function toggleSession(session: TuningCandidate) {
    const conflict = findConflict(session);
    if (conflict) dialogs.showMessage(SESSION_CONFLICT_MESSAGES[conflict]);
    else setCheckedIds(xor(selectedIds, [session.id]));
  }

  return { query, selectedIds, findConflict, toggleSession };
}
