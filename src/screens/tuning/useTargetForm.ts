import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { getDefaultTarget, type RowTarget } from '../../domain/trimSuggestion/rowTargets';
import {
  createTargetDraft,
  parseTargetDraft,
  type TargetDraft,
} from '../../domain/trimSuggestion/targetDraft';
import { AppError } from '../../utils/appError';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

/** Edits `savedTargets` in the rider's unit, and leaves the screen once they are saved. */
export function useTargetForm(savedTargets: RowTarget[]) {
  const { dialogs, sessionTuner } = useServices();
  const goBack = useGoBack();
  const unit = useChannelUnit('afr');
  const [drafts, setDrafts] = useState(() =>
    savedTargets.map((target) => createTargetDraft(target, unit)),
  );
  const [isSaved, setIsSaved] = useState(false);
  const parsedTargets = drafts.map((draft) => parseTargetDraft(draft, unit).value);

  /** The invalid row may be scrolled out of view, so the error names it. */
  function getValidTarget(draft: TargetDraft) {
    const { isValid, value, message } = parseTargetDraft(draft, unit);
    if (isValid) return value;
    throw new AppError(`target "${draft.text}" at tpsPct ${draft.tpsPct} is invalid`, {
      title: `Check the target at ${draft.tpsPct} % throttle`,
      detail: message,
    });
  }

  const saveTargets = useAction(async () => {
    await sessionTuner.saveTargets(drafts.map(getValidTarget));
    setIsSaved(true);
  });

  function editDraft(tpsPct: number, changes: Partial<TargetDraft>) {
    setDrafts((rows) => rows.map((row) => (row.tpsPct === tpsPct ? { ...row, ...changes } : row)));
  }

  function resetDrafts() {
    setDrafts(
      drafts.map((row) => createTargetDraft({ ...row, ...getDefaultTarget(row.tpsPct) }, unit)),
    );
  }

  useLeaveGuard(!isSaved && !saveTargets.isPending && !isEqual(parsedTargets, savedTargets), () =>
    dialogs.confirmDiscard('Your new targets have not been saved.'),
  );
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  return { unit, drafts, editDraft, resetDrafts, saveTargets };
}
