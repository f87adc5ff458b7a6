import { useRef, useState } from 'react';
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
