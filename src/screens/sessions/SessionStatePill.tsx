import type { SessionHeader } from '../../domain/recording/session';
import { StatusPill } from '../../components/text/StatusPill';

/** A complete ride has no label. */
export function SessionStatePill({ session: { state, isDamaged } }: { session: SessionHeader }) {
  if (isDamaged) return <StatusPill label="Damaged" tone="danger" />;
  if (state === 'recording') return <StatusPill label="In progress" tone="danger" />;
  return state === 'interrupted' && <StatusPill label="Interrupted" tone="warning" />;
}
