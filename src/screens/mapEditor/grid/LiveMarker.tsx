import { useState } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import type { CellPosition, TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { createThemedStyles } from '../../../theme/paletteContext';
import { CELL_MARGIN, CELL_RADIUS } from './gridMetrics';
import { useLiveCell } from '../../../hooks/useLiveCell';

const TRAIL_LENGTH = 4;
const TRAIL_FADE_MS = 1500;

interface TrailEntry {
  id: number;
  cell: CellPosition;
}

/** The cells that `liveCell` has just left, oldest first. It is empty while `liveCell` is null. */
function useTrail(liveCell: CellPosition | null): TrailEntry[] {
  const [lastCell, setLastCell] = useState(liveCell);
  const [trail, setTrail] = useState<TrailEntry[]>([]);
  if (liveCell !== lastCell) {
    const id = (trail.at(-1)?.id ?? 0) + 1;
    setLastCell(liveCell);
    setTrail(liveCell && lastCell ? [...trail, { id, cell: lastCell }].slice(-TRAIL_LENGTH) : []);
  }
  return trail;
}

/** Drawn over the cells, so that a telemetry frame re-renders none of them. */
export function LiveMarker({ axes, cellPitch }: { axes: TableAxes; cellPitch: Size }) {
  const styles = useStyles();
  const liveCell = useLiveCell(axes);
  const trail = useTrail(liveCell);
  if (!liveCell) return null;

  const getFrame = ({ rowIndex, columnIndex }: CellPosition) => ({
    ...cellPitch,
    left: columnIndex * cellPitch.width,
    top: rowIndex * cellPitch.height,
  });
  return (
    <>
      {trail.map(({ id, cell }) => (
        <Animated.View
          key={id}
          testID="live-trail"
          style={[styles.outline, getFrame(cell), animations.fadeOut]}
        />
      ))}
      <View testID="live-marker" style={[styles.outline, getFrame(liveCell)]} />
    </>
  );
}

const animations = css.create({
  fadeOut: {
    opacity: 0,
    animationName: css.keyframes({ from: { opacity: 0.6 }, to: { opacity: 0 } }),
    animationDuration: TRAIL_FADE_MS,
    animationTimingFunction: 'linear',
  },
});

const useStyles = createThemedStyles((palette) => ({
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: CELL_RADIUS + CELL_MARGIN,
    borderWidth: 3,
    borderColor: palette.live,
  },
}));
