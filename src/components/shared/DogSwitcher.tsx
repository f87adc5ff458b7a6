import { StyleSheet } from 'react-native';
import { GUTTER } from '../../config/theme';
import { Chip } from '../ui/Chip';
import { LazyList } from '../ui/LazyList';
import { DogAvatar } from './DogAvatar';
import { useJournal } from './JournalProvider';

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
});

export function DogSwitcher() {
  const { activeDogs, selectedId, select } = useJournal();
  return (
    <LazyList
      horizontal
      role="radiogroup"
      aria-label="Dog"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
      screenful={6}
      items={activeDogs}
      header={<Chip label="All" chosen={selectedId === null} onPress={() => select(null)} />}
      renderItem={(dog) => (
        <Chip
          key={dog.id}
          label={dog.name}
          leading={<DogAvatar dog={dog} size={32} />}
          chosen={dog.id === selectedId}
          onPress={() => select(dog.id)}
        />
      )}
    />
  );
}
