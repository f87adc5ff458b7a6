import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useJournal } from '../journal/JournalProvider';
import { Chip } from '../ui/Chip';
import { Portrait } from './Portrait';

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

export function DogSwitcher() {
  const { dogs, selectedId, select } = useJournal();
  const { width } = useWindowDimensions();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label="Dog" style={styles.chips}>
        <Chip label="All" chosen={selectedId === null} onPress={() => select(null)} />
        {dogs.map((dog) => (
          <View key={dog.id} style={{ maxWidth: width * 0.7 }}>
            <Chip
              label={dog.name}
              leading={<Portrait dog={dog} size={32} />}
              chosen={dog.id === selectedId}
              onPress={() => select(dog.id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
