import { createStore } from 'zustand/vanilla';
import { describeUnverifiedWrite } from '../../domain/writeLog/controllerCheck';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import { getUserMessage, type UserMessage } from '../../utils/appError';
import { GuardError } from '../guards/guardError';

/** The latest write of a calibration or of spoof settings. */
export type SettingWriteState =
  | { status: 'idle' | 'writing' | 'verified'; failure?: undefined }
  | { status: 'failed'; failure: UserMessage };

export const createSettingWriteStore = () =>
  createStore<SettingWriteState>(() => ({ status: 'idle' }));

function describeFailure(entry: WriteLogEntry, sendError: unknown): UserMessage {
  const title = 'Write not verified';
  if (entry.outcome !== 'unchanged') return { title, detail: describeUnverifiedWrite(entry) };
  if (entry.reply === 'ok') return { title, detail: 'The controller still holds its old values.' };
  // A failure stays on screen after its cause has gone, so it must not repeat a guard's request.
  const cause =
    entry.reply === 'engineRunning' || sendError instanceof GuardError
      ? 'The engine started, or its live data stopped'
      : getUserMessage(sendError).title;
  return { title: 'Nothing was changed', detail: `${cause}. The controller kept its old values.` };
}

/** `entry` alone decides the outcome. `sendError` only explains a write that had no effect. */
export function deriveWriteState(entry: WriteLogEntry, sendError: unknown): SettingWriteState {
  return entry.outcome === 'verified'
    ? { status: 'verified' }
    : { status: 'failed', failure: describeFailure(entry, sendError) };
}
