import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { reportFailure } from '@/components/ui/tasks';
import { onChange, onChangeLater, type Change } from '@/services/changes';
import { isSame } from '@/utils/basics/collections';

type Result<T> = { asked: unknown; version: number; data?: T; error?: unknown; failed: boolean };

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
 * Calls `read` with `args`, which are plain data, and again when they or one of `kinds` change. What
 * a form starts from has no `kinds`, so that nothing changes under the owner's hands. The last data
 * stays while the next is read, and also, with a message, if reading the same thing again fails.
 */
export function useQuery<Args extends unknown[], T>(
  read: (...args: Args) => Promise<T>,
  args: Args,
  kinds: readonly Change[] = [],
  isInView = true,
) {
  const [asked, setAsked] = useState(args);
  if (!isSame(asked, args)) setAsked(args);
  const [version, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Result<T>>();
  const stale = result?.asked !== asked || result.version !== version;

  const rereading = result?.asked === asked && !result.failed;

  useEffect(() => (isInView ? onChange : onChangeLater)(kinds, retry), [kinds, isInView]);

  useEffect(() => {
    if (!stale) return;
    let wanted = true;
    read(...asked).then(
      (data) => wanted && setResult({ asked, version, data, failed: false }),
      (error: unknown) => {
        if (!wanted) return;
        // The result stays stale, so it is also read again when its screen comes back into view.
        if (rereading) reportOutdated(error, retry);
        else setResult({ asked, version, error, failed: true });
      },
    );
    return () => {
      wanted = false;
    };
  }, [read, asked, version, stale, rereading, isInView]);

  return { data: result?.data, error: result?.error, failed: result?.failed ?? false, retry };
}

/** For a screen. Out of view, it catches up once the tap that made the change has been answered. */
export const useScreenQuery: typeof useQuery = (read, args, kinds) =>
  useQuery(read, args, kinds, useIsFocused());
