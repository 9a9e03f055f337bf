import type { ChartPoint, Series } from '../../../domain/recording/charts/series';
import type { Position } from '../../../domain/recording/charts/snapping';
import { getFraction, type TimeWindow } from '../../../domain/recording/charts/timeWindow';
import type { Size } from '../../../hooks/useLayoutSize';
import type { ValueRange } from './panels';

/** Keeps a line at either end of the axis inside the plot. */
const PLOT_INSET = 2;
const MIN_BAND_WIDTH = 1.5;

export interface PlotGeometry extends Size {
  window: TimeWindow;
  range: ValueRange;
}

/** A value beyond the axis is drawn at its end. */
export function projectPoint(geometry: PlotGeometry, { t, value }: ChartPoint): Position {
  const { window, range, width, height } = geometry;
  const fraction = Math.min(Math.max((range.max - value) / (range.max - range.min), 0), 1);
  return {
    x: getFraction(window, t) * width,
    y: PLOT_INSET + fraction * (height - 2 * PLOT_INSET),
  };
}

const roundCoordinate = (coordinate: number) => Math.round(coordinate * 10) / 10;

export function buildLinePath(geometry: PlotGeometry, series: Series): string {
  const commands = series.map((point, index) => {
    if (!point) return '';
    const { x, y } = projectPoint(geometry, point);
    const coordinates = `${roundCoordinate(x)} ${roundCoordinate(y)}`;
    // The short first segment draws an isolated sample as a dot.
    return series[index - 1] ? `L${coordinates}` : `M${coordinates}h0.1`;
  });
  return commands.join('');
}

/** Full-height rectangles over those of `bands` that are in view. */
export function buildBandPath({ window, width, height }: PlotGeometry, bands: TimeWindow[]) {
  return bands
    .filter(({ startMs, endMs }) => endMs >= window.startMs && startMs <= window.endMs)
    .map(({ startMs, endMs }) => {
      const left = Math.max(getFraction(window, startMs), 0) * width;
      const right = Math.min(getFraction(window, endMs), 1) * width;
      const bandWidth = roundCoordinate(Math.max(right - left, MIN_BAND_WIDTH));
      return `M${roundCoordinate(left)} 0h${bandWidth}V${height}h${-bandWidth}Z`;
    })
    .join('');
}
