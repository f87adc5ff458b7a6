import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { JournalContext, useJournal } from '@/components/shared/journal/JournalProvider';
import { PhotosContext, useAlbum } from '@/components/shared/photos/usePhotos';
import { ENTRY_ROUTES, navigate } from '@/components/shared/routes';
import { ask } from '@/components/ui/dialogs';
import { LazyList } from '@/components/ui/LazyList';
import { Row } from '@/components/ui/Row';
import { layout, RoundIcon } from '@/components/ui/themed';
import { ENTRY_KINDS } from '@/config/choices';
import type { Album } from '@/services/journal/album';
import { choicesOf } from '@/utils/basics/collections';
import type { Dog, EntryKind } from '@/utils/model/records';

const askKind = () =>
  ask<EntryKind>({ title: 'Add to the log' }, (answer) =>
    choicesOf(ENTRY_KINDS).map(({ value, label }) => (
      <Row
        key={value}
        leading={<RoundIcon name={value} />}
        title={label}
        onPress={() => answer(value)}
      />
    )),
  );

// Five rows and a half, so that a longer list shows that it scrolls, and Cancel stays in view.
const styles = StyleSheet.create({ dogs: { maxHeight: 392 } });

// The dialog is drawn outside the journal's providers, so it is handed what they hold.
const askDog = (journal: ReturnType<typeof useJournal>, album?: Album) =>
  ask<Dog>({ title: 'Which dog?' }, (answer) => (
    <JournalContext value={journal}>
      <PhotosContext value={album}>
        <LazyList
          style={styles.dogs}
          contentContainerStyle={layout.stack}
          screenful={7}
          items={journal.shownDogs}
          renderItem={(dog) => (
            <Row
              key={dog.id}
              leading={<DogAvatar dog={dog} />}
              title={dog.name}
              onPress={() => answer(dog)}
            />
          )}
        />
      </PhotosContext>
    </JournalContext>
  ));

/** Opens the form for a new entry, asking only what is not known: its kind, and which dog. */
export function useAddEntry() {
  const journal = useJournal();
  const { shownDogs } = journal;
  const album = useAlbum();
  return async (known?: EntryKind) => {
    const kind = known ?? (await askKind());
    if (!kind) return;
    const dog = shownDogs.length === 1 ? shownDogs[0] : await askDog(journal, album);
    if (dog) navigate([ENTRY_ROUTES[kind], { dogId: dog.id }]);
  };
}
