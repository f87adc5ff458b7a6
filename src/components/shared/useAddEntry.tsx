import { useNavigation } from '@react-navigation/native';
import { ENTRY_KINDS } from '../../config/choices';
import { choicesOf } from '../../utils/choices';
import type { Dog, EntryKind } from '../../utils/records';
import { usePhotos } from './PhotosProvider';
import { Avatar } from './DogAvatar';
import { useJournal } from './JournalProvider';
import { ENTRY_ROUTES } from './routes';
import { ask } from '../ui/dialogs';
import { RoundIcon } from '../ui/Icon';
import { Row } from '../ui/Row';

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

// The dialog is drawn outside the journal's providers, so it is handed the photos.
const askDog = (dogs: Dog[], photos: ReturnType<typeof usePhotos>) =>
  ask<Dog>({ title: 'Which dog?' }, (answer) =>
    dogs.map((dog) => (
      <Row
        key={dog.id}
        leading={<Avatar uri={photos?.get(dog.id)} name={dog.name} size={40} />}
        title={dog.name}
        onPress={() => answer(dog)}
      />
    )),
  );

/** Opens the form for a new entry, asking only what is not known: its kind, and which dog. */
export function useAddEntry() {
  const navigation = useNavigation();
  const { shownDogs } = useJournal();
  const photos = usePhotos();
  return async (known?: EntryKind) => {
    const kind = known ?? (await askKind());
    if (!kind) return;
    const dog = shownDogs.length === 1 ? shownDogs[0] : await askDog(shownDogs, photos);
    if (dog) navigation.navigate(ENTRY_ROUTES[kind], { dogId: dog.id });
  };
}
