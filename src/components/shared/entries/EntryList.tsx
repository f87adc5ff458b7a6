import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { Notice } from '@/components/ui/Block';
import { Pending, PendingPage } from '@/components/ui/Pending';
import { reportFailure } from '@/components/ui/tasks';
import { Box, Text } from '@/components/ui/themed';
import { PAGE_SIZE } from '@/config/limits';
import { GUTTER, RADIUS } from '@/config/theme';
import { readLog, searchLog, type LogEntry, type LogFilter } from '@/services/journal/log';
import { entryDay } from '@/utils/agenda/entryText';
import { describeDays, type Tally } from '@/utils/agenda/search';
import { isSame } from '@/utils/basics/collections';
import { dotted, formatCount } from '@/utils/basics/text';
import { EntryRow } from './EntryRow';

type Question = { filter: LogFilter; search: string };
type Pages = { asked: Question; entries: LogEntry[]; tallies?: Map<string, Tally>; ended: boolean };

async function readPages(asked: Question, size = PAGE_SIZE, before?: string): Promise<Pages> {
  const { filter, search } = asked;
  const read = search
    ? await searchLog(filter.dogId, search, before, size)
    : { entries: await readLog(filter, before, size) };
  return { ...read, asked, ended: read.entries.length < size };
}

/** The entries that match, a page at a time. The last search's pages stay while the next is read. */
function useLog(filter: LogFilter, search: string) {
  // A change reads again as many as were asked for, which leaves room for a new last entry.
  const [sizes] = useState(() => new WeakMap<Question, number>());
  const load = useCallback((asked: Question) => readPages(asked, sizes.get(asked)), [sizes]);
  // Archiving a dog ends its reminders, and so does the clock for a course.
  const query = useScreenQuery(load, [{ filter, search }], [...filter.kinds, 'dogs', 'clock']);

  // Later pages belong to the read that they continue, and lapse with it.
  const [longer, setLonger] = useState<Pages & { first: Pages }>();
  const first = isSame(query.data?.asked.filter, filter) ? query.data : undefined;
  const pages = longer && longer.first === first ? longer : first;

  async function loadMore() {
    if (!first || !pages || pages.ended) return;
    const { asked, entries } = pages;
    const before = entries.at(-1)?.position;
    sizes.set(asked, entries.length + PAGE_SIZE);
    try {
      const next = await readPages(asked, PAGE_SIZE, before);
      setLonger({ ...next, first, entries: [...entries, ...next.entries] });
    } catch (error) {
      reportFailure('Older entries couldn’t be read.', error);
    }
  }

  return { query, pages, loadMore };
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: 16, paddingTop: 8 },
  answer: { borderRadius: RADIUS.block, paddingVertical: 12, paddingHorizontal: 16, gap: 8 },
});

const countOf = ({ count }: Tally) => (count === 1 ? '1 entry' : `${formatCount(count)} entries`);

/** How often, and since when, for each dog. */
function SearchAnswer({ tallies, namesDogs }: { tallies: Map<string, Tally>; namesDogs: boolean }) {
  const { dogs } = useJournal();
  const answers = dogs.flatMap(({ id, name }) => {
    const tally = tallies.get(id);
    return tally
      ? { id, tally, count: dotted(namesDogs && dogs.length > 1 && name, countOf(tally)) }
      : [];
  });
  const answer = answers.map(({ count }) => count).join(', ') || 'Nothing found';
  useEffect(() => AccessibilityInfo.announceForAccessibility(answer), [answer]);

  if (answers.length === 0) {
    const message =
      'Search looks through names, products, amounts, clinics, lots and notes. Try fewer words.';
    return <Notice icon="search" title={answer} message={message} />;
  }
  return (
    <Box accessible role="status" ground="accentSoft" style={styles.answer}>
      {answers.map(({ id, tally, count }) => (
        <View key={id}>
          <Text type="heading" color="accent">
            {count}
          </Text>
          <Text type="detail">{describeDays(tally)}</Text>
        </View>
      ))}
    </Box>
  );
}

type Props = {
  filter: LogFilter;
  search?: string;
  empty: ComponentProps<typeof Notice>;
  /** They scroll above the entries. */
  children?: ReactNode;
  /** Whether `children` are on the screen already, and so must not wait for the entries. */
  continues?: boolean;
};

export function EntryList({ filter, search = '', empty, children, continues }: Props) {
  const { query, pages, loadMore } = useLog(filter, search);
  const entries = pages?.entries;
  const searched = !!pages?.asked.search;
  const header = pages?.tallies ? (
    <SearchAnswer tallies={pages.tallies} namesDogs={!filter.dogId} />
  ) : (
    children
  );
  const list = useRef<FlatList<LogEntry>>(null);
  useScrollToTop(list);
  // The list is laid out once, with its first entries. From then on, what is above them stays.
  const isShown = continues || query.data !== undefined || query.failed;
  if (!entries && !(children && isShown)) return <PendingPage query={query} />;
  const nothing = entries ? <Notice {...empty} /> : <Pending query={query} />;
  return (
    <FlatList
      // Another search starts from the top, with one screenful. A correction keeps its place.
      key={pages?.asked.search ?? ''}
      ref={list}
      data={entries}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item, index }) => {
        const above = entries?.[index - 1];
        return (
          <EntryRow
            entry={item}
            startsDay={!above || entryDay(above) !== entryDay(item)}
            showDog={filter.dogId === null}
            inFull={searched}
          />
        );
      }}
      initialNumToRender={header ? 3 : 5}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={searched ? undefined : nothing}
    />
  );
}
