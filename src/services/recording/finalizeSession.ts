import type { Repositories } from '../../db/createRepositories';
import type { AutomaticStopReason, SessionHeader } from '../../domain/recording/session';

/**
 * Marks a session whose samples are all stored as ended, or deletes it if it has none. `reason` is
 * null if the rider ended it.
 */
export async function finalizeSession(
  { samples, sessions }: Repositories,
  { id, startedAt }: Pick<SessionHeader, 'id' | 'startedAt'>,
  reason: AutomaticStopReason | null,
): Promise<'ended' | 'deleted'> {
  const durationMs = await samples.findLastTimeMs(id);
  if (durationMs === null) {
    await sessions.deleteEmpty(id);
    return 'deleted';
  }
  await sessions.update(id, {
    state: reason === null || reason === 'timeLimit' ? 'complete' : 'interrupted',
    endedAt: new Date(Date.parse(startedAt) + durationMs).toISOString(),
    unseenStopReason: reason,
  });
  return 'ended';
}
