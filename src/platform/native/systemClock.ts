import type { Clock } from '../clock';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timerId);
  },
};
