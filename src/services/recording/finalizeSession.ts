import type { Repositories } from '../../db/createRepositories';
import type { AutomaticStopReason, SessionHeader } from '../../domain/recording/session';

/** Marks a session whose samples are all stored as ended. `reason` is null if the rider ended it. */
export async function finalizeSession(
  { samples, sessions }: Repositories,
  { id, startedAt }: Pick<SessionHeader, 'id' | 'startedAt'>,
  reason: AutomaticStopReason | null,
) {
  const durationMs = await samples.getLastTimeMs(id);
  await sessions.update(id, {
    state: reason === null || reason === 'timeLimit' ? 'complete' : 'interrupted',
    endedAt: new Date(Date.parse(startedAt) + durationMs).toISOString(),
    unseenStopReason: reason,
  });
}
