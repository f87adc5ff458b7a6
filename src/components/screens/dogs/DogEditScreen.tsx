import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { BREEDS, MIXED_BREED } from '../../../config/breeds';
import { SEXES } from '../../../config/choices';
import { deleteDog, saveDog } from '../../../services/journal/dogs';
import { newIdentity } from '../../../services/device/identity';
import { pickPhoto } from '../../../services/device/photoPicker';
import { choicesOf } from '../../../utils/choices';
import { photoUri } from '../../../utils/dogs';
import { checkDog, dogDraft } from '../../../utils/forms/dog';
import type { Dog } from '../../../utils/records';
import { useJournal } from '../../shared/JournalProvider';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DateField } from '../../ui/fields/DateField';
import { PickerField } from '../../ui/fields/PickerField';
import { TextField } from '../../ui/fields/TextField';
import { deletion, FormScreen } from '../../ui/FormScreen';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { useTask } from '../../ui/useTask';
import { usePhotos } from '../../shared/PhotosProvider';
import { Avatar } from '../../shared/DogAvatar';

const BREED_CHOICES = [
  { value: null, label: MIXED_BREED },
  ...BREEDS.map(({ id, name }) => ({ value: id, label: name })),
];

const NEUTERED = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function DogEditScreen({ dog }: { dog?: Dog }) {
  const { today } = useJournal();
  const [identity] = useState(newIdentity);
  const form = useForm(dogDraft(dog), (draft) =>
    checkDog(draft, { ...identity, today, stored: dog }),
  );
  const { name, photo } = form.draft;
  const storedUri = usePhotos()?.get(dog?.id ?? identity.id);
  const uri = photo === undefined ? storedUri : photo && photoUri(photo);
  const picking = useTask();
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

  return (
    <FormScreen
      heading={
        <Text type="heading" style={layout.fill}>
          {dog ? 'Edit Dog' : 'Add Dog'}
        </Text>
      }
      form={form}
      save={save}
      confirmedAction={
        dog && {
          ...deletion('dog', () => deleteDog(dog.id)),
          title: `Delete ${dog.name}?`,
          message: 'All of this dog’s records and reminders go too. This can’t be undone.',
          leave: StackActions.popToTop(),
        }
      }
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
      <ChoiceField label="Sex" choices={choicesOf(SEXES)} {...form.field('sex')} />
      <DateField
        label="Birth date"
        hint="Optional. With it, a puppy gets a puppy’s schedule."
        max={today}
        onClear={() => form.update({ birthDate: null })}
        {...form.field('birthDate')}
      />
      <ChoiceField label="Neutered" choices={NEUTERED} {...form.field('neutered')} />
      <TextField
        label="Microchip number"
        hint="Optional. It is printed on the vaccination card."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('microchip')}
      />
    </FormScreen>
  );
}
