import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Block';
import { Pending, PendingPage } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { GUTTER, RADIUS } from '@/config/theme';
import type { LogEntry, LogFilter } from '@/services/journal/log';
import { entryDay } from '@/utils/agenda/entryText';
import { describeDays, type Tally } from '@/utils/agenda/search';
import { formatCount } from '@/utils/basics/text';
import { EntryRow } from './EntryRow';
import { useLog } from './useLog';

const styles = StyleSheet.create({
  answer: { borderRadius: RADIUS.block, paddingVertical: 12, paddingHorizontal: 16 },
});

function countOf(tally?: Tally | null) {
  if (!tally) return 'Nothing found';
  return tally.count === 1 ? '1 entry' : `${formatCount(tally.count)} entries`;
}

/** How often, and since when. */
function SearchAnswer({ tally }: { tally?: Tally | null }) {
  const colors = useColors();
  const count = countOf(tally);
  useEffect(() => AccessibilityInfo.announceForAccessibility(count), [count]);

  if (!tally) {
    return (
      <Notice
        icon="search"
        title={count}
        message="Search looks through names, products, clinics, lots and notes. Try a shorter word."
      />
    );
  }
  return (
    <View accessible role="status" style={[styles.answer, { backgroundColor: colors.accentSoft }]}>
      <Text type="heading" color="accent">
        {count}
      </Text>
      <Text type="detail">{describeDays(tally)}</Text>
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

const entryListStyles = StyleSheet.create({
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
      contentContainerStyle={entryListStyles.list}
      ListHeaderComponent={
        header ? <View style={entryListStyles.header}>{header}</View> : undefined
      }
      ListEmptyComponent={searched ? undefined : entries ? empty : <Pending query={query} />}
    />
  );
}
