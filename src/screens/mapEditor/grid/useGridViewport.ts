import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import type { CellPosition, TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { AXIS_SIZE, computeCellPitch } from './gridMetrics';

export type GridViewport = ReturnType<typeof useGridViewport>;

/** The geometry and scroll position of a grid. The reference changes only with `gridSize`. */
export function useGridViewport(gridSize: Size, { rpmBreakpoints, tpsBreakpoints }: TableAxes) {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useScrollOffset(horizontalRef);
  const offsetY = useScrollOffset(verticalRef);

  return useMemo(() => {
    const axes = { rpmBreakpoints, tpsBreakpoints };
    const cellPitch = computeCellPitch(gridSize, axes);
    const visibleWidth = gridSize.width - AXIS_SIZE;
    const halfWidth = visibleWidth / 2;
    const halfHeight = (gridSize.height - AXIS_SIZE) / 2;
    // A cell that is cut off on the left would lose its sign, so every scroll ends on a column edge.
    const hiddenColumnCount = Math.ceil(rpmBreakpoints.length - visibleWidth / cellPitch.width);
    const contentSize = {
      width: visibleWidth + Math.max(0, hiddenColumnCount) * cellPitch.width,
      height: tpsBreakpoints.length * cellPitch.height,
    };
    const getCenteringOffset = ({ rowIndex, columnIndex }: CellPosition) => ({
      x: (columnIndex + 0.5) * cellPitch.width - halfWidth,
      y: (rowIndex + 0.5) * cellPitch.height - halfHeight,
    });

    /** Tests whether a cell's centre is now in view, or at most `marginCells` outside it. */
    function createVisibilityTest(marginCells: number) {
      const [currentX, currentY] = [offsetX.get(), offsetY.get()];
      return (position: CellPosition) => {
        const { x, y } = getCenteringOffset(position);
        return (
          Math.abs(x - currentX) <= halfWidth + marginCells * cellPitch.width &&
          Math.abs(y - currentY) <= halfHeight + marginCells * cellPitch.height
        );
      };
    }

    /** Scrolls to the middle one of `positions`, unless one of them is wholly in view. */
    function revealCells(positions: CellPosition[]) {
      const middlePosition = positions[Math.floor(positions.length / 2)];
      if (!middlePosition || positions.some(createVisibilityTest(-0.5))) return;
      const { x, y } = getCenteringOffset(middlePosition);
      horizontalRef.current?.scrollTo({ x: Math.round(x / cellPitch.width) * cellPitch.width });
      verticalRef.current?.scrollTo({ y });
    }

    return {
      axes,
      cellPitch,
      contentSize,
      horizontalRef,
      verticalRef,
      offsetY,
      createVisibilityTest,
      revealCells,
    };
  }, [gridSize, rpmBreakpoints, tpsBreakpoints, horizontalRef, verticalRef, offsetX, offsetY]);
}
