import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';

/** About half a fingertip, in points. */
const SNAP_RADIUS = 14;
const X_DISTANCE_WEIGHT = 3;
/** Below 1, so that a touch anywhere along a spike selects its tip. */
const Y_DISTANCE_WEIGHT = 0.75;

export interface Position {
  x: number;
  y: number;
}

/** The drawn vertex that a finger at `touch` points at. Undefined if none is within reach. */
export function findSnapVertex<Vertex extends Position>(vertices: Vertex[], touch: Position) {
  const candidates = vertices.filter(({ x }) => Math.abs(x - touch.x) <= SNAP_RADIUS);
  const baselineY = meanBy(candidates, 'y');
  return minBy(candidates, ({ x, y }) => {
    const prominence = Math.abs(y - baselineY);
    const distance =
      X_DISTANCE_WEIGHT * Math.abs(x - touch.x) + Y_DISTANCE_WEIGHT * Math.abs(y - touch.y);
    return distance - prominence;
  });
}
