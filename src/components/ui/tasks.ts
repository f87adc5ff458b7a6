import { useEffect, useRef, useState } from 'react';
import { isDiskFull } from '@/services/device/disk';
import { holdReload } from '@/services/device/timeZone';
import { Refusal } from '@/utils/basics/refusal';
import { toast, type ToastAction } from './Toast';

/** Why something failed, as a sentence for the owner. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull()) return 'The phone is out of space. Free some, then try again.';
  const message = error instanceof Error ? error.message : String(error);
  // Expo puts the name of each native call in front of the cause.
  const cause = message.replace(/^.*(Caused by|has been rejected):/s, '').trim();
  return `Cause: ${cause.replace(/\.$/, '') || 'unknown'}.`;
}

/** Tells the owner of an unexpected error. `what` is a sentence, such as "Couldn’t save." */
export const reportFailure = (what: string, error: unknown, action?: ToastAction) =>
  toast(`${what} ${explain(error)}`, action, true);

export const offerUndo = (done: string, undo: () => Promise<unknown>) =>
  toast(done, {
    label: 'Undo',
    run: () =>
      void undo().then(
        () => toast('Undone'),
        (error: unknown) => reportFailure('Couldn’t undo it.', error),
      ),
  });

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
