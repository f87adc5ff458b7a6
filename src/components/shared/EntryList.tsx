import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { LogEntry, LogFilter } from '../../services/journal/log';
import { entryDay } from '../../utils/agenda/entryText';
import { Pending } from '../ui/Pending';
import { EntryRow } from './EntryRow';
import { useLog } from './useLog';

/** `children` scroll above the entries. */
type Props = { filter: LogFilter; empty: ReactElement; children?: ReactNode };

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: 16, paddingTop: 8 },
});

export function EntryList({ filter, empty, children }: Props) {
  const { query, entries, loadMore } = useLog(filter);
  const list = useRef<FlatList<LogEntry>>(null);
  useScrollToTop(list);
  // With nothing to show above the entries, there is no list to lay out until they arrive.
  if (!entries && !children) return <Pending query={query} />;
  return (
    <FlatList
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
          />
        );
      }}
      initialNumToRender={children ? 5 : 9}
      windowSize={5}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
      ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : undefined}
      ListEmptyComponent={entries ? empty : <Pending query={query} />}
    />
  );
}
