import { reportFailure } from './failures';
import { toast } from './Toast';

export const offerUndo = (done: string, undo: () => Promise<void>) =>
  toast(done, {
    label: 'Undo',
    run: () =>
      void undo().then(
        () => toast('Undone'),
        (error: unknown) => reportFailure('Couldn’t undo it.', error),
      ),
  });
