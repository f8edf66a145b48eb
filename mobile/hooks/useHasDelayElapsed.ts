import { useEffect, useState } from 'react';

/** Returns true from `delayMs` after mounting. */
export function useHasDelayElapsed(delayMs: number): boolean {
  const [hasTimerFired, setHasTimerFired] = useState(false);
  useEffect(() => {
    if (delayMs === 0) return;
    const timer = setTimeout(() => setHasTimerFired(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return delayMs === 0 || hasTimerFired;
}
