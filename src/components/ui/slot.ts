import { useSyncExternalStore } from 'react';

/** Holds one value that any code may set and one host component shows. */
export function createSlot<T>() {
  let value: T | null = null;
  let notify: (() => void) | undefined;
  const subscribe = (listener: () => void) => {
    notify = listener;
    return () => {
      notify = undefined;
      value = null;
    };
  };
  const get = () => value;
  return {
    get,
    set(next: T | null) {
      value = next;
      notify?.();
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
