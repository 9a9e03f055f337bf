import type { SessionEvent } from '../sessionEvent';
import { containsTime } from './timeWindow';

export interface CursorPosition {
  cursorMs: number;
  /** The event last stepped to, or -1. It distinguishes events that overlap. */
  eventIndex: number;
}

/** The index of the event under the cursor, or -1. */
export function findCurrentEventIndex(events: SessionEvent[], position: CursorPosition): number {
  const { cursorMs, eventIndex } = position;
  const selectedEvent = events[eventIndex];
  if (selectedEvent && containsTime(selectedEvent, cursorMs)) return eventIndex;
  return events.findIndex((event) => containsTime(event, cursorMs));
}

/** The index of the next or previous event, or -1. `events` are in the order of `focusMs`. */
export function findAdjacentEventIndex(
  events: SessionEvent[],
  { cursorMs, eventIndex }: CursorPosition,
  direction: 1 | -1,
): number {
  if (events[eventIndex]?.focusMs === cursorMs) {
    return events[eventIndex + direction] ? eventIndex + direction : -1;
  }
  return direction === 1
    ? events.findIndex(({ focusMs }) => focusMs >= cursorMs)
    : events.findLastIndex(({ focusMs }) => focusMs < cursorMs);
}
