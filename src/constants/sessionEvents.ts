import type { SessionEvent } from '../domain/recording/sessionEvent';
import type { Tone } from '../theme/palette';

export const EVENT_KINDS: Record<SessionEvent['kind'], { label: string; tone: Tone }> = {
  pull: { label: 'Full throttle', tone: 'accent' },
  lean: { label: 'Lean under load', tone: 'warning' },
  hot: { label: 'Engine hot', tone: 'danger' },
  marker: { label: 'Your mark', tone: 'live' },
};
