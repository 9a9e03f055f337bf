import type { Session } from '../recording/session';
import { isCalibrated } from '../tps/tpsCalibration';
import { findSetupConflict, type ControllerSetup } from '../trimSuggestion/sessionConflict';
import type { WriteLogEntry } from '../writeLog/writeLogEntry';
import type { VerdictState } from './verdict';

/** `id` is what a dismissal stores. It changes with each new ride or map. */
export type NextStep = { id: string } & (
  | { kind: 'calibrate' | 'recordBaseline' | 'checkMap' | 'checkSettings' }
  | ({ kind: 'seeReport'; sessionId: string } & Partial<VerdictState>)
);

interface NextStepInputs {
  setup: ControllerSetup;
  latestMapChange: WriteLogEntry | null;
  latestSession: Session | null;
  /** That of `latestSession`. */
  verdictState: VerdictState | null;
}

/** Wall time can jump, so it decides only for a ride whose map is unknown. */
function hasMapChanged({ tableHash, startedAt }: Session, change: WriteLogEntry): boolean {
  return tableHash === null ? change.createdAt > startedAt : change.valueAfter !== tableHash;
}

export function chooseNextStep(inputs: NextStepInputs): NextStep {
  const { setup, latestMapChange, latestSession: session, verdictState } = inputs;
  if (!isCalibrated(setup.tpsCalibration)) {
    return { kind: 'calibrate', id: `calibrate:${session?.id ?? ''}` };
  }
  if (!session) return { kind: 'recordBaseline', id: 'recordBaseline' };
  if (latestMapChange && hasMapChanged(session, latestMapChange)) {
    return { kind: 'checkMap', id: `checkMap:${latestMapChange.id}` };
  }
  if (session.trimTable && findSetupConflict(session, setup)) {
    return { kind: 'checkSettings', id: `checkSettings:${session.id}` };
  }
  return {
    kind: 'seeReport',
    id: `seeReport:${session.id}`,
    sessionId: session.id,
    ...verdictState,
  };
}
