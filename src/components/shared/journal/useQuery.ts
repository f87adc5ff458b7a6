import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { reportFailure } from '@/components/ui/failures';
import { onChange, type Change } from '@/services/changes';

type Result<T> = { load: unknown; version: number; data?: T; error?: unknown; failed: boolean };

const outdated = new Set<() => void>();

/** Several reads can fail at once and there is one toast, so its Retry serves them all. */
function reportOutdated(error: unknown, retry: () => void) {
  outdated.add(retry);
  reportFailure('What is shown may be out of date.', error, {
    label: 'Retry',
    run() {
      for (const readAgain of outdated) readAgain();
      outdated.clear();
    },
  });
}

/**
 * Reads with `load`, and again when it or one of `kinds` changes; both must be stable between
 * renders. The last data stays while the next is read, and also, with a message, if reading the
 * same thing again fails. While not `active`, it waits.
 */
export function useQuery<T>(load: () => Promise<T>, kinds: readonly Change[], active = true) {
  const [version, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Result<T>>();
  const stale = result?.load !== load || result.version !== version;
  const rereading = result?.load === load && !result.failed;

  useEffect(() => onChange(kinds, retry), [kinds]);

  useEffect(() => {
    if (!stale || !active) return;
    let wanted = true;
    load().then(
      (data) => wanted && setResult({ load, version, data, failed: false }),
      (error: unknown) => {
        if (!wanted) return;
        // The result stays stale, so it is also read again when its screen comes back into view.
        if (rereading) reportOutdated(error, retry);
        else setResult({ load, version, error, failed: true });
      },
    );
    return () => {
      wanted = false;
    };
  }, [load, version, stale, rereading, active]);

  return { data: result?.data, error: result?.error, failed: result?.failed ?? false, retry };
}

/** A query that reads only while its screen is in view. */
export const useScreenQuery = <T>(load: () => Promise<T>, kinds: readonly Change[]) =>
  useQuery(load, kinds, useIsFocused());

/** For what a form starts from: it is read once, so that nothing changes under the owner's hands. */
export const NEVER = [] as const;
