import type { ReactNode } from 'react';
import { Button } from './Button';
import { dialogSlot } from './DialogHost';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ProgressBar } from './ProgressBar';

type Question = { title: string; message?: string; cancel?: string };

/** Shows `body`, whose controls give the answer. Resolves to undefined if the dialog is dismissed. */
export function ask<T>(
  { cancel = 'Cancel', ...text }: Question,
  body: (answer: (value: T) => void) => ReactNode,
) {
  dialogSlot.get()?.dismiss?.();
  return new Promise<T | undefined>((resolve) => {
    const answer = (value?: T) => {
      dialogSlot.set(null);
      resolve(value);
    };
    const dismiss = () => answer();
    dialogSlot.set({
      ...text,
      dismiss,
      body: (
        <>
          {body(answer)}
          <Button kind="soft" label={cancel} onPress={dismiss} />
        </>
      ),
    });
  });
}

export const confirm = async (question: Question, action: string, details?: ReactNode) =>
  (await ask<true>(question, (answer) => (
    <>
      {details}
      <DoubleTapGuard>
        <Button label={action} onPress={() => answer(true)} />
      </DoubleTapGuard>
    </>
  ))) ?? false;

export const tell = (title: string, message: string) =>
  ask({ title, message, cancel: 'OK' }, () => null);

/** Covers the app with a progress bar from now until `work` ends. */
export async function withProgress<T>(
  title: string,
  work: (progress: (share: number) => void) => Promise<T>,
) {
  let shown = -1;
  const progress = (share: number) => {
    const percent = Math.floor(share * 100);
    if (percent === shown) return;
    shown = percent;
    dialogSlot.set({ title, body: <ProgressBar label={title} percent={percent} /> });
  };
  progress(0);
  try {
    return await work(progress);
  } finally {
    dialogSlot.set(null);
  }
}
