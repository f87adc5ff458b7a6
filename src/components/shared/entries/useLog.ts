import { useCallback, useMemo, useRef, useState } from 'react';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { reportFailure } from '@/components/ui/failures';
import { PAGE_SIZE } from '@/config/limits';
import { readLog, searchLog, type LogEntry, type LogFilter } from '@/services/journal/log';
import type { Tally } from '@/utils/agenda/search';

type Question = { filter: LogFilter; search: string };
type Pages = Question & { entries: LogEntry[]; tallies?: Map<string, Tally>; ended: boolean };

async function readPages({ filter, search }: Question, size: number, before?: string) {
  const read = search
    ? await searchLog(filter.dogId, search, before, size)
    : { entries: await readLog(filter, before, size) };
  return { ...read, filter, search, ended: read.entries.length < size };
}

/**
 * The entries that match a stable `filter` and any `search`, a page at a time. The last search's
 * pages stay while the next is read.
 */
export function useLog(filter: LogFilter, search: string) {
  // A change reads again as many as were asked for, which leaves room for a new last entry.
  const asked = useRef<Question & { size: number }>(undefined);

  const load = useCallback((): Promise<Pages> => {
    const before = asked.current;
    const same = before?.filter === filter && before.search === search;
    return readPages({ filter, search }, same ? before.size : PAGE_SIZE);
  }, [filter, search]);
  // Archiving a dog ends its reminders, and so does the clock for a course.
  const changes = useMemo(() => [...filter.kinds, 'dogs', 'clock'] as const, [filter.kinds]);
  const query = useScreenQuery(load, changes);

  // Later pages belong to the read that they continue, and lapse with it.
  const [longer, setLonger] = useState<Pages & { first: Pages }>();
  const first = query.data?.filter === filter ? query.data : undefined;
  const pages = longer && longer.first === first ? longer : first;

  async function loadMore() {
    if (!first || !pages || pages.ended) return;
    const { entries } = pages;
    const before = entries.at(-1)?.position;
    asked.current = { filter, search: pages.search, size: entries.length + PAGE_SIZE };
    try {
      const next = await readPages(pages, PAGE_SIZE, before);
      setLonger({ ...next, first, entries: [...entries, ...next.entries] });
    } catch (error) {
      reportFailure('Older entries couldn’t be read.', error);
    }
  }

  return { query, pages, loadMore };
}
