import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Chip } from '@/components/ui/Chip';
import { LazyList } from '@/components/ui/LazyList';
import { GUTTER } from '@/config/theme';
import { DogAvatar } from './DogAvatar';

/** How much shows of what comes before the chosen chip. */
const LEAD_IN = 80;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
});

/** Home and the Log share the choice, so each brings the chosen chip into view. */
export function DogSwitcher() {
  const { activeDogs, selectedId, select } = useJournal();
  const focused = useIsFocused();
  const strip = useRef<ScrollViewInstance>(null);
  const chosenChip = useRef<ViewInstance>(null);
  const chosenIndex = activeDogs.findIndex(({ id }) => id === selectedId);
  // A chosen chip in a new strip shows itself once it is laid out.
  const shownIndex = useRef(chosenIndex);

  const showChosen = useCallback(() => {
    const chips = strip.current?.getInnerViewRef();
    const scrollTo = (x: number) => strip.current?.scrollTo({ x: Math.max(0, x - LEAD_IN) });
    if (chips && chosenChip.current) chosenChip.current.measureLayout(chips, scrollTo);
    else scrollTo(0);
  }, []);

  useEffect(() => {
    if (!focused || chosenIndex === shownIndex.current) return;
    shownIndex.current = chosenIndex;
    showChosen();
  }, [focused, chosenIndex, showChosen]);

  return (
    <LazyList
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Dog"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
      screenful={6}
      through={chosenIndex}
      items={activeDogs}
      header={<Chip label="All" chosen={selectedId === null} onPress={() => select(null)} />}
      renderItem={(dog) => {
        const chosen = dog.id === selectedId;
        return (
          <View
            key={dog.id}
            collapsable={false}
            ref={chosen ? chosenChip : undefined}
            onLayout={chosen ? showChosen : undefined}
          >
            <Chip
              label={dog.name}
              leading={<DogAvatar dog={dog} size={32} />}
              chosen={chosen}
              onPress={() => select(dog.id)}
            />
          </View>
        );
      }}
    />
  );
}
