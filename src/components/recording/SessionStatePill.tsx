import type { SessionHeader } from '../../domain/recording/session';
import { StatusPill } from '../text/StatusPill';

/** A complete ride has no label. */
export function SessionStatePill({ state }: Pick<SessionHeader, 'state'>) {
  if (state === 'recording') return <StatusPill label="In progress" tone="danger" />;
  return state === 'interrupted' && <StatusPill label="Interrupted" tone="warning" />;
}
