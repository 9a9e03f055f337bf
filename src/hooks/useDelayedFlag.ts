import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** True once `condition` has held for `delayMs` without interruption. */
export function useDelayedFlag(condition: boolean, delayMs: number): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const cancelTimer = clock.startTimer(delayMs, () => setHasElapsed(true));
    return () => {
      cancelTimer();
      setHasElapsed(false);
    };
  }, [clock, condition, delayMs]);
  return condition && hasElapsed;
}
