import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Notice } from '@/components/ui/Block';
import { Pending, PendingPage } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { GUTTER, RADIUS } from '@/config/theme';
import type { LogEntry, LogFilter } from '@/services/journal/log';
import { entryDay } from '@/utils/agenda/entryText';
import { describeDays, type Tally } from '@/utils/agenda/search';
import { dotted, formatCount } from '@/utils/basics/text';
import { EntryRow } from './EntryRow';
import { useLog } from './useLog';

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: 16, paddingTop: 8 },
  answer: { borderRadius: RADIUS.block, paddingVertical: 12, paddingHorizontal: 16, gap: 8 },
});

const countOf = ({ count }: Tally) => (count === 1 ? '1 entry' : `${formatCount(count)} entries`);

/** How often, and since when, for each dog. */
function SearchAnswer({ tallies, namesDogs }: { tallies: Map<string, Tally>; namesDogs: boolean }) {
  const colors = useColors();
  const { dogs } = useJournal();
  const answers = dogs.flatMap(({ id, name }) => {
    const tally = tallies.get(id);
    return tally
      ? { id, tally, count: dotted(namesDogs && dogs.length > 1 && name, countOf(tally)) }
      : [];
  });
  const spoken = answers.map(({ count }) => count).join(', ') || 'Nothing found';
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  if (answers.length === 0) {
    const message =
      'Search looks through names, products, amounts, clinics, lots and notes. Try fewer words.';
    return <Notice icon="search" title={spoken} message={message} />;
  }
  return (
    <View accessible role="status" style={[styles.answer, { backgroundColor: colors.accentSoft }]}>
      {answers.map(({ id, tally, count }) => (
        <View key={id}>
          <Text type="heading" color="accent">
            {count}
          </Text>
          <Text type="detail">{describeDays(tally)}</Text>
        </View>
      ))}
    </View>
  );
}

type Props = {
  filter: LogFilter;
  search?: string;
  empty: ReactElement;
  /** They scroll above the entries. */
  children?: ReactNode;
  /** Whether `children` are on the screen already, and so must not wait for the entries. */
  continues?: boolean;
};

export function EntryList({ filter, search = '', empty, children, continues }: Props) {
  const { query, pages, loadMore } = useLog(filter, search);
  const entries = pages?.entries;
  const searched = !!pages?.search;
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
  return (
    <FlatList
      // Another search starts from the top, with one screenful. A correction keeps its place.
      key={pages?.search ?? ''}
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
      ListEmptyComponent={searched ? undefined : entries ? empty : <Pending query={query} />}
    />
  );
}
