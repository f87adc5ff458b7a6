import type { EntryKind } from '@/utils/model/records';

/** `clock` is sent at midnight and on a return to the foreground. */
export type Change =
  EntryKind | 'dogs' | 'photos' | 'settings' | 'permission' | 'reminders' | 'clock';

const listeners = new Set<(changes: readonly Change[]) => void>();

export function announce(changes: readonly Change[]): void {
  for (const listener of [...listeners]) listener(changes);
}

/** Calls `react` once for each announcement that names any of `kinds`. Returns the way to stop. */
export function onChange(kinds: readonly Change[], react: () => void): () => void {
  const listener = (changes: readonly Change[]) => {
    if (changes.some((change) => kinds.includes(change))) react();
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** In milliseconds: longer than a tap takes to answer. */
const PAUSE = 250;

/** Like `onChange`, but it calls `react` after a pause, or on being stopped if that comes sooner. */
export function onChangeLater(kinds: readonly Change[], react: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function catchUp() {
    clearTimeout(timer);
    if (timer) react();
    timer = undefined;
  }
  const stop = onChange(kinds, () => (timer ??= setTimeout(catchUp, PAUSE)));
  return () => {
    stop();
    catchUp();
  };
}
