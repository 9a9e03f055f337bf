import { useShallow } from 'zustand/react/shallow';
import { isOnLine, type TableLine } from '../domain/fuelMap/editing/cellSelection';
import { findNearestIndex } from '../domain/fuelMap/interpolation';
import type { CellPosition, TableAxes } from '../domain/fuelMap/trimTable';
import { useTelemetry } from './useTelemetry';
import type { TelemetryState } from '../services/ecu/liveData';
import type { RateLimit } from '../store/rateLimits';

function findLiveCell(axes: TableAxes, { telemetry, isStale }: TelemetryState) {
  if (isStale || !telemetry || telemetry.rpm === null || telemetry.tpsPct === null) return null;
  return {
    rowIndex: findNearestIndex(axes.tpsBreakpoints, telemetry.tpsPct),
    columnIndex: findNearestIndex(axes.rpmBreakpoints, telemetry.rpm),
  };
}

/**
 * The cell nearest to the engine's operating point; null while data is stale or the throttle is
 * uncalibrated. The reference changes only when the cell does.
 */
export function useLiveCell(axes: TableAxes, limitRate?: RateLimit): CellPosition | null {
  return useTelemetry(
    useShallow((state) => findLiveCell(axes, state)),
    limitRate,
  );
}

export function useHasLiveCell(axes: TableAxes): boolean {
  return useTelemetry((state) => findLiveCell(axes, state) !== null);
}

export function useIsLineLive(axes: TableAxes, line: TableLine): boolean {
  return useTelemetry((state) => {
    const liveCell = findLiveCell(axes, state);
    return liveCell !== null && isOnLine(liveCell, line);
  });
}
