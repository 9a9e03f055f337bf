/** Moves `value` towards `target` as a first-order system does in `elapsedMs`. */
export function applyLag(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number,
): number {
  return target + (value - target) * Math.exp(-elapsedMs / timeConstantMs);
}
