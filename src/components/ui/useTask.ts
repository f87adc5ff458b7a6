import { useRef, useState } from 'react';
import { explain } from '../../utils/refusal';
import { toastFailure } from './Toast';

export const SAVE_FAILED = 'Couldn’t save. Check that the phone has free space, then try again.';

/** Runs one piece of work at a time, so a double tap does it once, and shows a failure as a toast. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(work: () => Promise<unknown>, failure = SAVE_FAILED) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      toastFailure(explain(error, failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
