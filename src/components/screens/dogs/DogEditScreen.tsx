import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { BREEDS, MIXED_BREED } from '../../../config/breeds';
import { SEXES, YES_OR_NO } from '../../../config/choices';
import { saveDog } from '../../../services/journal/dogs';
import { readFirstEntry } from '../../../services/journal/log';
import { newIdentity } from '../../../services/device/identity';
import { pickPhoto } from '../../../services/device/photoPicker';
import { choicesOf } from '../../../utils/basics/choices';
import { breedOf, photoUri } from '../../../utils/model/dogText';
import { checkDog, contactsToOffer, dogDraft } from '../../../utils/forms/dog';
import type { Dog } from '../../../utils/model/records';
import { useJournal } from '../../shared/JournalProvider';
import { NEVER, useQuery } from '../../shared/useQuery';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { PickerField } from '../../ui/fields/PickerField';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { layout } from '../../ui/layout';
import { LoadingScreen } from '../../ui/LoadingScreen';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { useTask } from '../../ui/useTask';
import { usePhotoUri } from '../../shared/PhotosProvider';
import { Avatar } from '../../shared/DogAvatar';
import { BirthFields } from './BirthFields';
import { useDogRemoval } from './useDogRemoval';

const BREED_CHOICES = [
  { value: null, label: MIXED_BREED },
  ...BREEDS.map(({ id, name }) => ({ value: id, label: name })),
];

export function DogEditScreen({ dog }: { dog?: Dog }) {
  const { dogs, today } = useJournal();
  const [identity] = useState(newIdentity);
  const id = dog?.id ?? identity.id;
  const firstEntry = useQuery(
    useCallback(() => readFirstEntry(id), [id]),
    NEVER,
    !!dog,
  );
  const form = useForm(dogDraft(dog), (draft) =>
    checkDog(draft, { ...identity, today, stored: dog, firstEntry: firstEntry.data }),
  );
  const { name, photo, contacts } = form.draft;
  const storedUri = usePhotoUri(id);
  const uri = photo === undefined ? storedUri : photo && photoUri(photo);
  const picking = useTask();
  const edited = form.edited || picking.busy;
  const removal = useDogRemoval(edited);
  const arriving = useRef<Promise<string | null>>(null);

  const choosePhoto = () =>
    picking.run(async () => {
      arriving.current = pickPhoto().finally(() => (arriving.current = null));
      const picked = await arriving.current;
      if (picked) form.update({ photo: picked });
    }, 'That photo couldn’t be read. Choose another.');

  async function save(checked: Dog) {
    // Save waits for a photo that is on its way. If that fails, the form stays, with its message.
    const picked = await arriving.current?.catch(() => false as const);
    return picked === false ? false : saveDog(checked, picked ?? photo);
  }

  if (firstEntry.failed) return <LoadingScreen query={firstEntry} />;
  return (
    <FormScreen
      heading={
        <Text type="heading" style={layout.fill}>
          {dog ? 'Edit Dog' : 'Add Dog'}
        </Text>
      }
      form={{ ...form, edited: edited && !removal.busy }}
      save={save}
    >
      <View style={layout.row}>
        <Avatar uri={uri} name={name} size={72} />
        <View style={[layout.fill, layout.wrap]}>
          <Button
            kind="soft"
            label={uri ? 'Change photo' : 'Add photo'}
            busy={picking.busy}
            onPress={choosePhoto}
          />
          {uri && (
            <Button
              kind="plain"
              label="Remove"
              spokenLabel="Remove photo"
              onPress={() => form.update({ photo: null })}
            />
          )}
        </View>
      </View>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...form.field('name')} />
      <PickerField label="Breed" choices={BREED_CHOICES} {...form.field('breedId')} />
      {!breedOf(form.draft) && (
        <TextField
          label="Breed name"
          hint="Optional, such as Lurcher or Collie mix."
          autoCapitalize="words"
          {...form.field('breedName')}
        />
      )}
      <ChoiceField label="Sex" choices={choicesOf(SEXES)} {...form.field('sex')} />
      <BirthFields form={form} />
      <ChoiceField label="Neutered" choices={YES_OR_NO} {...form.field('neutered')} />
      <TextField
        label="Microchip number"
        hint="Optional. It is printed on the vaccination card."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('microchip')}
      />
      <TextField
        label="Allergies and conditions"
        hint="Optional. It is printed at the top of both documents."
        multiline
        {...form.field('allergies')}
      />
      <View style={layout.stack}>
        <TextField
          label="Contacts and ID"
          hint="Optional. Your phone, your vet and tag numbers, for both documents."
          multiline
          {...form.field('contacts')}
        />
        {!dog &&
          !contacts &&
          contactsToOffer(dogs).map(([text, owner]) => (
            <Button
              key={owner.id}
              kind="soft"
              label={`Use ${owner.name}’s contacts`}
              onPress={() => form.update({ contacts: text })}
            />
          ))}
      </View>
      {dog && (
        <View style={layout.stack}>
          {!dog.archivedOn && (
            <Button kind="soft" label="Archive" onPress={() => removal.archive(dog)} />
          )}
          <Button kind="soft" label="Delete dog" onPress={() => removal.remove(dog)} />
        </View>
      )}
    </FormScreen>
  );
}
