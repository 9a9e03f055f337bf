import type { WarningEpisode } from '../warnings/warningEpisode';
import type { Pull } from './pulls';
import type { Sample } from './session';

interface EventInterval {
  startMs: number;
  endMs: number;
  /** The instant that represents the event, such as its worst sample. The charts open on it. */
  focusMs: number;
}

interface MarkerEvent extends EventInterval {
  kind: 'marker';
  /** Null if the marker lies in a gap. */
  sample: Sample | null;
}

interface PullEvent extends EventInterval, Pull {
  kind: 'pull';
}

export type SessionEvent = WarningEpisode | MarkerEvent | PullEvent;
