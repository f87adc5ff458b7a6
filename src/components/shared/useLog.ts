import { useCallback, useRef, useState } from 'react';
import { PAGE_SIZE } from '../../config/limits';
import { readLog, type LogEntry, type LogFilter } from '../../services/journal/log';
import { reportFailure } from '../ui/failures';
import { useScreenQuery } from './useQuery';

type Pages = { filter: LogFilter; entries: LogEntry[]; ended: boolean };

/** The entries that match a stable `filter`, a page at a time. A change reads again as many as were shown. */
export function useLog(filter: LogFilter) {
  const shown = useRef<Pages>(undefined);

  const load = useCallback(async (): Promise<Pages> => {
    const size = Math.max(
      PAGE_SIZE,
      shown.current?.filter === filter ? shown.current.entries.length : 0,
    );
    const entries = await readLog(filter, undefined, size);
    return { filter, entries, ended: entries.length < size };
  }, [filter]);
  const query = useScreenQuery(load, filter.kinds);

  // Later pages belong to the read that they continue, and lapse with it.
  const [longer, setLonger] = useState<Pages & { first: Pages }>();
  const first = query.data?.filter === filter ? query.data : undefined;
  const pages = longer && longer.first === first ? longer : first;

  async function loadMore() {
    if (!first || !pages || pages.ended) return;
    const after = pages.entries.at(-1)?.position;
    try {
      const next = await readLog(filter, after);
      const grown = {
        first,
        filter,
        entries: [...pages.entries, ...next],
        ended: next.length < PAGE_SIZE,
      };
      shown.current = grown;
      setLonger(grown);
    } catch (error) {
      reportFailure('Older entries couldn’t be read.', error);
    }
  }

  return { query, entries: pages?.entries, loadMore };
}
