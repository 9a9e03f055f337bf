import clamp from 'lodash/clamp';
import type { RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Position } from '../../../domain/recording/charts/snapping';
import { getDurationMs, getFraction, getTimeMs } from '../../../domain/recording/charts/timeWindow';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { VALUE_AXIS_WIDTH } from './panels';
import type { PlotHandle } from './Plot';
import type { Viewport } from './viewport';

/** A touch that moves further than this is a drag. */
const DRAG_THRESHOLD = 8;

interface GestureState {
  /** The window's duration, and the time under the fingers, when the gesture started. */
  anchor: { durationMs: number; timeMs: number };
  dragTarget: 'cursor' | 'window' | null;
}

/**
 * A tap sets the cursor and a pinch zooms. A drag moves the cursor if it starts on it or if the
 * whole ride is in view; otherwise it moves the window.
 */
export function createChartGesture(
  viewport: Viewport,
  plotWidth: number,
  plotRefs: RefObject<PlotHandle | null>[],
) {
  // The worklets plugin copies the variables that a gesture callback uses, so `let` would not be shared.
  const state: GestureState = { anchor: { durationMs: 0, timeMs: 0 }, dragTarget: null };

  const getPlotFraction = (x: number) => (x - VALUE_AXIS_WIDTH) / plotWidth;

  function setAnchor(x: number) {
    const { window } = viewport.store.getState();
    state.anchor = {
      durationMs: getDurationMs(window),
      timeMs: getTimeMs(window, getPlotFraction(x)),
    };
  }

  function moveCursor({ x, y }: Position) {
    const fraction = clamp(getPlotFraction(x), 0, 1);
    const plot = plotRefs.find(({ current }) => current && y <= current.bottom)?.current;
    const snapTimeMs = plot?.findSnapTimeMs({ x: fraction * plotWidth, y });
    viewport.moveCursor(snapTimeMs ?? getTimeMs(viewport.store.getState().window, fraction));
  }

  function beginDrag({ x }: Position) {
    const { window, cursorMs } = viewport.store.getState();
    const cursorDistance = Math.abs(getFraction(window, cursorMs) - getPlotFraction(x)) * plotWidth;
    const isZoomed = getDurationMs(window) < getDurationMs(viewport.bounds);
    state.dragTarget = isZoomed && cursorDistance > MIN_TOUCH_SIZE / 2 ? 'window' : 'cursor';
    setAnchor(x);
  }

  function updateDrag(position: Position) {
    if (state.dragTarget === 'cursor') moveCursor(position);
    if (state.dragTarget === 'window') {
      viewport.updateGesture(
        state.anchor.durationMs,
        state.anchor.timeMs,
        getPlotFraction(position.x),
      );
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(beginDrag)
    .onStart(updateDrag)
    .onUpdate(updateDrag)
    .onEnd(viewport.endGesture);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX }) => {
      state.dragTarget = null;
      setAnchor(focalX);
    })
    .onUpdate(({ scale, focalX, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      viewport.updateGesture(
        state.anchor.durationMs / scale,
        state.anchor.timeMs,
        getPlotFraction(focalX),
      );
    })
    .onEnd(viewport.endGesture);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveCursor);
  return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
}
