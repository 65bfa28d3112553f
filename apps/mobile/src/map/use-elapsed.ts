import { useDeferredValue, useEffect, useState } from 'react';

/** Whether this long has passed since the component, and whatever its screen had put off, was drawn. */
export function useElapsed(ms: number): boolean {
  const isDrawn = useDeferredValue(true, false);
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!isDrawn) return;
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [isDrawn, ms]);
  return hasElapsed;
}
