import type { ReactNode } from 'react';
import { Button } from './Button';
import { openDialog } from './DialogHost';
import { ProgressBar } from './ProgressBar';
import { dismissToast } from './Toast';

type Question = { title: string; message?: string; cancel?: string };

/** Shows `body`, whose controls give the answer. Resolves to undefined if the dialog is dismissed. */
export function ask<T>(
  { cancel = 'Cancel', ...text }: Question,
  body: (answer: (value: T) => void) => ReactNode,
) {
  dismissToast();
  return new Promise<T | undefined>((resolve) => {
    const answer = (value?: T) => {
      dialog.close();
      resolve(value);
    };
    const dismiss = () => answer();
    const dialog = openDialog({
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

      <Button label={action} onPress={() => answer(true)} />
    </>
  ))) ?? false;

export const tell = (title: string, message: string) =>
  ask({ title, message, cancel: 'OK' }, () => null);

/** Covers the app with a progress bar from now until `work` ends. */
export async function withProgress<T>(
  title: string,
  work: (progress: (share: number) => void) => Promise<T>,
) {
  const bar = (percent: number) => <ProgressBar label={title} percent={percent} />;
  const dialog = openDialog({ title, body: bar(0) });
  let shown = 0;
  const progress = (share: number) => {
    const percent = Math.floor(share * 100);
    if (percent === shown) return;
    shown = percent;
    dialog.redraw(bar(percent));
  };
  try {
    return await work(progress);
  } finally {
    dialog.close();
  }
}
