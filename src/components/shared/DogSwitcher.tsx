import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useJournal } from './JournalProvider';
import { Chip } from '../ui/Chip';
import { DogAvatar } from './DogAvatar';

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
});

export const DogSwitcher = memo(function DogSwitcher() {
  const { dogs, selectedId, select } = useJournal();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label="Dog" style={styles.chips}>
        <Chip label="All" chosen={selectedId === null} onPress={() => select(null)} />
        {dogs.map((dog) => (
          <Chip
            key={dog.id}
            label={dog.name}
            leading={<DogAvatar dog={dog} size={32} />}
            chosen={dog.id === selectedId}
            onPress={() => select(dog.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
});
