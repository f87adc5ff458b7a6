import { useSyncExternalStore } from 'react';

/** Holds one value that any code may set and that lasts while a component shows it. */
export function createSlot<T>() {
  let value: T | null = null;
  const listeners = new Set<() => void>();
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) value = null;
    };
  };
  const get = () => value;
  return {
    get,
    set(next: T | null) {
      value = next;
      for (const listener of listeners) listener();
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
