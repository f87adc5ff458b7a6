import { View } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Hint, Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toast';
import { useTask } from '@/components/ui/useTask';
import { saveDog } from '@/services/journal/household';
import { dotted } from '@/utils/basics/text';
import { breedName, describeAge, describeArchive, describeSex } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';

const Note = ({ label, text }: { label: string; text: string | null }) =>
  text && (
    <View>
      <Text type="label" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );

function ArchiveNotice({ dog }: { dog: Dog }) {
  const task = useTask();
  const bringBack = () =>
    task.run(async () => {
      await saveDog({ ...dog, archivedOn: null });
      toast(`${dog.name} is back on Home`);
    });
  return (
    <Block>
      <Text type="strong">{describeArchive(dog)}</Text>
      <Button kind="soft" label="Bring back" busy={task.busy} onPress={bringBack} />
    </Block>
  );
}

/** Who the dog is, at the top of Dog Detail. */
export function DogProfile({ dog }: { dog: Dog }) {
  const { today } = useJournal();
  const sexAndAge = dotted(describeSex(dog), describeAge(dog, today));
  return (
    <>
      <View style={layout.row}>
        <DogAvatar dog={dog} size={80} />
        <View style={layout.fill}>
          <Text type="title">{dog.name}</Text>
          <Hint>{breedName(dog)}</Hint>
          {sexAndAge !== '' && <Hint>{sexAndAge}</Hint>}
          {dog.microchip && <Hint selectable>Microchip {dog.microchip}</Hint>}
        </View>
      </View>
      {dog.archivedOn && <ArchiveNotice dog={dog} />}
      {(dog.allergies || dog.contacts) && (
        <Block>
          <Note label="Allergies and conditions" text={dog.allergies} />
          <Note label="Contacts and ID" text={dog.contacts} />
        </Block>
      )}
    </>
  );
}
