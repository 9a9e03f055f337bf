import type { Size } from '../../hooks/useLayoutSize';

const SWEEP_RADIANS = (220 * Math.PI) / 180;
/** The following three are multiples of the radius. */
const STROKE_RATIO = 0.1;
const WIDTH_RATIO = 2 + STROKE_RATIO;
const HEIGHT_RATIO = 1 - Math.cos(SWEEP_RADIANS / 2) + STROKE_RATIO;

export type DialGeometry = ReturnType<typeof fitDial>;

/** The largest dial that fits `bounds`. Positions run from 0 to 100, clockwise. */
export function fitDial(bounds: Size) {
  const radius = Math.min(bounds.width / WIDTH_RATIO, bounds.height / HEIGHT_RATIO);
  const size = {
    width: Math.round(radius * WIDTH_RATIO),
    height: Math.round(radius * HEIGHT_RATIO),
  };
  const center = size.width / 2;

  function getPoint(positionPct: number, radiusRatio = 1) {
    const angle = (positionPct / 100 - 0.5) * SWEEP_RADIANS;
    const distance = radius * radiusRatio;
    return { x: center + distance * Math.sin(angle), y: center - distance * Math.cos(angle) };
  }

  /** SVG path data from the start of the dial to `positionPct`. */
  function getArcPath(positionPct: number) {
    const start = getPoint(0);
    const end = getPoint(positionPct);
    const largeArcFlag = Number((positionPct / 100) * SWEEP_RADIANS > Math.PI);
    return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
  }

  return { radius, size, strokeWidth: radius * STROKE_RATIO, getPoint, getArcPath };
}
