import { useRef, useState } from 'react';
import { View } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { usePhotoPicker, usePortraitUri } from '@/components/shared/photos/usePhotos';
import { Button } from '@/components/ui/Button';
import { ChoiceField, Choices, PickerField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/Field';
import { LoadingScreen } from '@/components/ui/Pending';
import { layout } from '@/components/ui/themed';
import { useForm, type Form } from '@/components/ui/useForm';
import { BREEDS, MIXED_BREED } from '@/config/breeds';
import { SEXES, YES_OR_NO } from '@/config/choices';
import { newIdentity } from '@/services/device/crypto';
import { saveDog } from '@/services/journal/household';
import { readFirstEntry } from '@/services/journal/log';
import { choicesOf } from '@/utils/basics/collections';
import { checkDog, contactsToOffer, dogDraft } from '@/utils/forms/dog';
import { REMINDER_MOVED } from '@/utils/forms/outcome';
import { breedOf } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { useDogRemoval } from './useDogRemoval';

type Props = { form: Form<ReturnType<typeof dogDraft>, ReturnType<typeof checkDog>> };

const CERTAINTIES = [
  { value: false, label: 'Exact' },
  { value: true, label: 'Estimated' },
];

function BirthFields({ form }: Props) {
  const { today } = useJournal();
  const { birthDate, birthEstimated } = form.draft;
  return (
    <View style={layout.stack}>
      <DateField
        label="Birth date"
        hint={
          birthEstimated
            ? 'Documents give a rough age, and no birthday.'
            : 'Optional, and a guess will do. With it, a puppy’s doses get a puppy’s intervals.'
        }
        max={today}
        onClear={() => form.update({ birthDate: null, birthEstimated: false })}
        {...form.field('birthDate')}
      />
      {birthDate !== null && (
        <Choices
          label="Exact or estimated"
          choices={CERTAINTIES}
          {...form.field('birthEstimated')}
        />
      )}
    </View>
  );
}

const BREED_CHOICES = [
  { value: null, label: MIXED_BREED },
  ...BREEDS.map(({ id, name }) => ({ value: id, label: name })),
];

export function DogEditScreen({ dog }: { dog?: Dog }) {
  const { dogs, today } = useJournal();
  const [identity] = useState(newIdentity);
  const id = dog?.id ?? identity.id;
  const firstEntry = useQuery(readFirstEntry, [id]);
  const form = useForm(dogDraft(dog), (draft) =>
    checkDog(draft, { ...identity, today, stored: dog, firstEntry: firstEntry.data }),
  );
  const { name, photo, contacts } = form.draft;
  const storedUri = usePortraitUri(id);
  const hasPhoto = !!(photo === undefined ? storedUri : photo);
  const picking = usePhotoPicker('portrait');
  const edited = form.edited || picking.busy;
  const removal = useDogRemoval(edited);
  // A Save that waited for a photo needs the one that came.
  const latestPhoto = useRef(photo);

  function setPhoto(next: string | null) {
    latestPhoto.current = next;
    form.update({ photo: next });
  }

  // A portrait has its dog's id, and the new one takes the room of the old.
  const choosePhoto = () => picking.pick({ added: [], removed: [id] }, setPhoto);

  async function save(checked: Dog) {
    if (!(await picking.arrived())) return false;
    return (await saveDog(checked, latestPhoto.current)) ? `Saved. ${REMINDER_MOVED}` : 'Saved';
  }

  if (firstEntry.failed) return <LoadingScreen query={firstEntry} />;
  return (
    <FormScreen
      title={dog ? 'Edit Dog' : 'Add Dog'}
      form={{ ...form, edited: edited && !removal.busy }}
      save={save}
    >
      <View style={layout.row}>
        <DogAvatar dog={{ id, name }} size={72} draft={photo} />
        <View style={[layout.fill, layout.wrap]}>
          <Button
            label={hasPhoto ? 'Change photo' : 'Add photo'}
            busy={picking.busy}
            onPress={choosePhoto}
          />
          {hasPhoto && (
            <Button
              kind="plain"
              label="Remove"
              spokenLabel="Remove photo"
              onPress={() => setPhoto(null)}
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
              label={`Use ${owner.name}’s contacts`}
              onPress={() => form.update({ contacts: text })}
            />
          ))}
      </View>
      {dog && (
        <View style={layout.stack}>
          {!dog.archivedOn && <Button label="Archive" onPress={() => removal.archive(dog)} />}
          <Button label="Delete dog" onPress={() => removal.remove(dog)} />
        </View>
      )}
    </FormScreen>
  );
}
