import { useEffect, useState } from 'react';

/** Most work is done sooner than this many milliseconds, and a spinner would only flicker and delay it. */
const PATIENCE = 300;

/** Whether `waiting` has been true for long enough to show it. */
export function useSlow(waiting = true): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return waiting && slow;
}
