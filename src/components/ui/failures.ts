import { isDiskFull } from '@/services/device/disk';
import { Refusal } from '@/utils/basics/refusal';
import { toast, toastFailure, type ToastAction } from './Toast';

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
  toastFailure(`${what} ${explain(error)}`, action);

export const offerUndo = (done: string, undo: () => Promise<unknown>) =>
  toast(done, {
    label: 'Undo',
    run: () =>
      void undo().then(
        () => toast('Undone'),
        (error: unknown) => reportFailure('Couldn’t undo it.', error),
      ),
  });
