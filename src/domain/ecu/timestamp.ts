/** One instant on both clocks. Monotonic time stops while the phone sleeps; wall time can jump. */
export interface Timestamp {
  monotonicMs: number;
  wallMs: number;
}

/** The larger of the two differences, so that neither sleep nor a clock change hides elapsed time. */
export function getElapsedMs(start: Timestamp, end: Timestamp): number {
  return Math.max(end.monotonicMs - start.monotonicMs, end.wallMs - start.wallMs);
}
