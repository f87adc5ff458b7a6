import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Pending, PendingPage } from '@/components/ui/Pending';
import { GUTTER } from '@/config/theme';
import type { LogEntry, LogFilter } from '@/services/journal/log';
import { entryDay } from '@/utils/agenda/entryText';
import { EntryRow } from './EntryRow';
import { SearchAnswer } from './SearchAnswer';
import { useLog } from './useLog';

type Props = {
  filter: LogFilter;
  search?: string;
  empty: ReactElement;
  /** They scroll above the entries. */
  children?: ReactNode;
  /** Whether `children` are on the screen already, and so must not wait for the entries. */
  continues?: boolean;
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: 16, paddingTop: 8 },
});

export function EntryList({ filter, search = '', empty, children, continues }: Props) {
  const { query, pages, loadMore } = useLog(filter, search);
  const entries = pages?.entries;
  const searched = !!pages?.search;
  const header = searched ? <SearchAnswer tally={pages.tally} /> : children;
  const list = useRef<FlatList<LogEntry>>(null);
  useScrollToTop(list);
  // The list is laid out once, with its first entries. From then on, what is above them stays.
  const isShown = continues || query.data !== undefined || query.failed;
  if (!entries && !(children && isShown)) return <PendingPage query={query} />;
  return (
    <FlatList
      // Other results start again from the top, with one screenful.
      key={JSON.stringify(pages?.tally)}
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
