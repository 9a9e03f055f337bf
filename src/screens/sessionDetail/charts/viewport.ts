import clamp from 'lodash/clamp';
import { createStore } from 'zustand/vanilla';
import {
  containsTime,
  createWindow,
  getDurationMs,
  getTimeMs,
  type TimeWindow,
} from '../../../domain/recording/charts/timeWindow';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import type { SessionSummary } from '../../../domain/recording/sessionSummary';

/** The time that is shown on each side of an event. */
const EVENT_MARGIN_MS = 4000;
/** A gesture redraws before it ends only if the drawing covers less than this much of the window. */
const MIN_DRAWN_FRACTION = 0.8;

interface ViewportState {
  window: TimeWindow;
  /** The window to load and draw. It trails `window` during a gesture, which moves the drawing. */
  dataWindow: TimeWindow;
  cursorMs: number;
  /** The event last stepped to. It distinguishes events that overlap. */
  eventIndex: number;
}

export type Viewport = ReturnType<typeof createViewport>;

/** The time window and the cursor that all the charts of a session share. */
export function createViewport({ firstSampleMs, durationMs }: SessionSummary) {
  const bounds = { startMs: 0, endMs: Math.max(durationMs, 1) };
  const store = createStore<ViewportState>(() => ({
    window: bounds,
    dataWindow: bounds,
    cursorMs: firstSampleMs,
    eventIndex: -1,
  }));

  const getWindowDurationMs = () => getDurationMs(store.getState().window);
  const clampTime = (timeMs: number) => clamp(Math.round(timeMs), firstSampleMs, durationMs);

  function centerWindow(cursorMs: number, windowDurationMs: number) {
    const window = createWindow(bounds, windowDurationMs, cursorMs);
    store.setState({ window, dataWindow: window, cursorMs });
  }

  return {
    bounds,
    store,

    /** The window follows only if the cursor leaves it. */
    moveCursor: (timeMs: number) => {
      const cursorMs = clampTime(timeMs);
      if (containsTime(store.getState().window, cursorMs)) store.setState({ cursorMs });
      else centerWindow(cursorMs, getWindowDurationMs());
    },

    centerOnTime: (timeMs: number) => centerWindow(clampTime(timeMs), getWindowDurationMs()),

    zoomOnCursor: (scale: number) =>
      centerWindow(store.getState().cursorMs, getWindowDurationMs() / scale),

    showEvent: (event: SessionEvent, eventIndex: number) => {
      const windowDurationMs = getDurationMs(event) + 2 * EVENT_MARGIN_MS;
      const window = createWindow(bounds, windowDurationMs, getTimeMs(event, 0.5));
      store.setState({ window, dataWindow: window, cursorMs: event.focusMs, eventIndex });
    },

    /** One step of a pinch or a drag, which keeps `anchorMs` under the fingers at `fraction`. */
    updateGesture: (windowDurationMs: number, anchorMs: number, fraction: number) => {
      const window = createWindow(bounds, windowDurationMs, anchorMs, fraction);
      const { dataWindow } = store.getState();
      const drawnMs =
        Math.min(window.endMs, dataWindow.endMs) - Math.max(window.startMs, dataWindow.startMs);
      const isDrawn = drawnMs >= MIN_DRAWN_FRACTION * getDurationMs(window);
      store.setState({ window, dataWindow: isDrawn ? dataWindow : window });
    },

    endGesture: () =>
      store.setState(({ window, cursorMs }) => ({
        dataWindow: window,
        cursorMs: containsTime(window, cursorMs) ? cursorMs : clampTime(getTimeMs(window, 0.5)),
      })),
  };
}
