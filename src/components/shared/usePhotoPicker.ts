import { useRef } from 'react';
import { useTask } from '@/components/ui/useTask';
import { pickPhoto, type PhotoChange } from '@/services/journal/photos';

/** Picks one photo at a time for a form, at most `pixels` long. */
export function usePhotoPicker(pixels: number) {
  const task = useTask();
  const arriving = useRef<Promise<unknown>>(null);

  const pick = (unsaved: PhotoChange, take: (base64: string) => void) =>
    task.run(() => {
      arriving.current = pickPhoto(pixels, unsaved)
        .then((base64) => base64 && take(base64))
        .finally(() => (arriving.current = null));
      return arriving.current;
    }, 'No photo was added.');

  /** Waits for a photo on its way. False if that failed: the form stays, with its message. */
  const arrived = () =>
    Promise.resolve(arriving.current).then(
      () => true,
      () => false,
    );

  return { pick, arrived, busy: task.busy };
}
