import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import type { SessionConflict } from '../../domain/trimSuggestion/sessionConflict';
import { AppError } from '../../utils/appError';

export function assertNoConflict(sessionId: string, conflict: SessionConflict | null): void {
  if (conflict === null) return;
  const userMessage = SESSION_CONFLICT_MESSAGES[conflict];
  throw new AppError(`session ${sessionId} has conflict ${conflict}`, userMessage);
}
