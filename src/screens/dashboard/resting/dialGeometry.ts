import type { Size } from '../../../hooks/useLayoutSize';

const SWEEP_RADIANS = (220 * Math.PI) / 180;
/** The following three are multiples of the radius. The dial is cut off where its sweep ends. */
const STROKE_RATIO = 0.1;
const WIDTH_RATIO = 2 + STROKE_RATIO;
const HEIGHT_RATIO = 1 - Math.cos(SWEEP_RADIANS / 2) + STROKE_RATIO / 2;

export type DialGeometry = ReturnType<typeof fitDial>;

/** In radians, clockwise from the top. Positions run from 0 to 100. */
export const getDialAngle = (positionPct: number) => (positionPct / 100 - 0.5) * SWEEP_RADIANS;

/** The largest dial that fits `bounds`. Its lengths are whole, so that the arc covers the track exactly. */
export function fitDial(bounds: Size) {
  const radius = Math.floor(Math.min(bounds.width / WIDTH_RATIO, bounds.height / HEIGHT_RATIO));
  const strokeWidth = 2 * Math.round((radius * STROKE_RATIO) / 2);
  const size = { width: 2 * radius + strokeWidth, height: Math.round(radius * HEIGHT_RATIO) };
  const center = size.width / 2;

  function getPoint(positionPct: number, radiusRatio: number) {
    const angle = getDialAngle(positionPct);
    const distance = radius * radiusRatio;
    return { x: center + distance * Math.sin(angle), y: center - distance * Math.cos(angle) };
  }

  return { radius, size, strokeWidth, getPoint };
}
