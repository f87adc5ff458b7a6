import { useEffect, useRef, useState } from 'react';
import { holdReload } from '@/services/device/timeZone';
import { reportFailure } from './failures';

/** Runs one piece of work at a time, so a double tap does it once, and reports a failure as `what`. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(work: () => Promise<unknown>, what = 'Couldn’t save.') {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    const release = holdReload();
    try {
      await work();
    } catch (error) {
      reportFailure(what, error);
    }
    release();
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}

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
