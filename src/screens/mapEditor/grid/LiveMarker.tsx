import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { useLiveCell } from '../../../hooks/useLiveCell';
import { useStore } from '../../../hooks/useStore';
import { createThemedStyles } from '../../../theme/paletteContext';
import { getCellFrame } from './gridMetrics';
import type { GridViewport } from './gridViewport';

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
export function LiveMarker({ viewport, cellPitch }: { viewport: GridViewport; cellPitch: Size }) {
  const styles = useStyles();
  const liveCell = useLiveCell(viewport.axes);
  const trail = useTrail(liveCell);
  const isFollowing = useStore(viewport.store, (state) => state.isFollowingLiveCell);

  useLayoutEffect(() => {
    if (liveCell && isFollowing) viewport.followCell(liveCell);
  }, [viewport, liveCell, isFollowing]);

  if (!liveCell) return null;
  return (
    <>
      {trail.map(({ id, cell }) => (
        <Animated.View
          key={id}
          testID="live-trail"
          style={[styles.outline, getCellFrame(cell, cellPitch), animations.fadeOut]}
        />
      ))}
      <View testID="live-marker" style={[styles.outline, getCellFrame(liveCell, cellPitch)]} />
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
  outline: { borderWidth: 3, borderColor: palette.live },
}));
